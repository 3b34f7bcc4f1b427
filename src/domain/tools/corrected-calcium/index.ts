import type { Tool } from '@/domain/tool/definition';

import { correctedCalciumDefinition } from './definition';

export const correctedCalciumTool: Tool = {
  id: 'corrected-calcium',
  title: 'Cálcio corrigido',
  subtitle: 'Pela albumina',
  shortTitle: 'Cálcio',
  shortSubtitle: 'Corrigido',
  categories: ['lab'],
  synonyms: [
    'Ca',
    'calcemia',
    'hipocalcemia',
    'hipercalcemia',
    'hipoalbuminemia',
    'Payne',
    'eletrólitos',
  ],
  getDefinition: () => correctedCalciumDefinition,
};
