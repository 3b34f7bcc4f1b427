import type { Tool } from '@/domain/tool/definition';

import { correctedSodiumDefinition } from './definition';

export const correctedSodiumTool: Tool = {
  id: 'corrected-sodium',
  title: 'Sódio corrigido',
  subtitle: 'Pela glicose: Katz e Hillier',
  shortTitle: 'Sódio',
  shortSubtitle: 'Corrigido',
  categories: ['lab', 'emergency'],
  synonyms: [
    'Na',
    'natremia',
    'hiponatremia',
    'hipernatremia',
    'glicose',
    'glicemia',
    'cetoacidose',
    'CAD',
    'estado hiperosmolar',
    'eletrólitos',
    'hiperglicemia',
  ],
  getDefinition: () => correctedSodiumDefinition,
};
