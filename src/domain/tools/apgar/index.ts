import type { Tool } from '@/domain/tool/definition';

import { apgarDefinition } from './definition';

export const apgarTool: Tool = {
  id: 'apgar',
  title: 'Índice de Apgar',
  subtitle: 'Vitalidade do recém-nascido',
  shortTitle: 'Apgar',
  shortSubtitle: 'Recém-nascido',
  categories: ['scores', 'paediatrics', 'obstetrics'],
  synonyms: [
    'boletim de Apgar',
    'escore de Apgar',
    'RN',
    'neonato',
    'neonatologia',
    'sala de parto',
    'nascimento',
  ],
  getDefinition: () => apgarDefinition,
};
