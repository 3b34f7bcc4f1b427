import type { Tool } from '@/domain/tool/definition';

import { ransonDefinition } from './definition';

export const ransonTool: Tool = {
  id: 'ranson',
  title: 'Critérios de Ranson',
  subtitle: 'Gravidade da pancreatite aguda',
  shortTitle: 'Ranson',
  shortSubtitle: 'Pancreatite',
  categories: ['scores', 'emergency'],
  synonyms: [
    'pancreatite biliar',
    'pancreatite alcoólica',
    'pâncreas',
    'abdome agudo',
    'gastroenterologia',
    'cirurgia',
  ],
  getDefinition: () => ransonDefinition,
};
