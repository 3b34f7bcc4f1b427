import type { Tool } from '@/domain/tool/definition';

import { bsaDefinition } from './definition';

export const bsaTool: Tool = {
  id: 'bsa',
  title: 'Superfície corporal',
  subtitle: 'Fórmula de Mosteller',
  shortTitle: 'Superfície',
  shortSubtitle: 'Mosteller',
  categories: ['lab', 'paediatrics'],
  synonyms: [
    'SC',
    'ASC',
    'BSA',
    'área de superfície corporal',
    'superfície corpórea',
    'dose por m²',
    'antropometria',
  ],
  getDefinition: () => bsaDefinition,
};
