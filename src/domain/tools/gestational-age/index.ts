import type { Tool } from '@/domain/tool/definition';

import { gestationalAgeDefinition } from './definition';

export const gestationalAgeTool: Tool = {
  id: 'gestational-age',
  title: 'Idade gestacional',
  subtitle: 'IG e DPP pela DUM ou ultrassom',
  shortTitle: 'IG e DPP',
  shortSubtitle: 'Gestação',
  categories: ['obstetrics'],
  synonyms: [
    'IG',
    'DUM',
    'DPP',
    'data provável do parto',
    'data da última menstruação',
    'Naegele',
    'gravidez',
    'gestação',
    'gestante',
    'gestograma',
    'pré-natal',
    'USG',
    'ultrassonografia',
  ],
  getDefinition: () => gestationalAgeDefinition,
};
