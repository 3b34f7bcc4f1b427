import type { Tool } from '@/domain/tool/definition';

import { phoenixDefinition } from './definition';

export const phoenixTool: Tool = {
  id: 'phoenix',
  title: 'Escore de Phoenix',
  subtitle: 'Sepse e choque séptico em crianças',
  shortTitle: 'Phoenix',
  shortSubtitle: 'Sepse infantil',
  categories: ['scores', 'paediatrics', 'emergency'],
  synonyms: [
    'sepse pediátrica',
    'critérios de Phoenix',
    'fênix',
    'PSS',
    'disfunção orgânica',
    'infecção',
    'UTI pediátrica',
  ],
  getDefinition: () => phoenixDefinition,
};
