import type { Tool } from '@/domain/tool/definition';

import { woodDownesDefinition } from './definition';

export const woodDownesTool: Tool = {
  id: 'wood-downes',
  title: 'Escore de Wood-Downes',
  subtitle: 'Gravidade da asma e da bronquiolite',
  shortTitle: 'Wood-Downes',
  shortSubtitle: 'Sibilância',
  categories: ['scores', 'paediatrics', 'emergency'],
  synonyms: [
    'Wood-Downes-Ferrés',
    'Ferrés',
    'crise asmática',
    'BVA',
    'broncoespasmo',
    'sibilância',
    'desconforto respiratório',
    'insuficiência respiratória',
  ],
  getDefinition: () => woodDownesDefinition,
};
