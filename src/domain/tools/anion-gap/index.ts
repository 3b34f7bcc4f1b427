import type { Tool } from '@/domain/tool/definition';

import { anionGapDefinition } from './definition';

export const anionGapTool: Tool = {
  id: 'anion-gap',
  title: 'Ânion gap',
  subtitle: 'Com correção pela albumina',
  shortTitle: 'Ânion gap',
  shortSubtitle: 'Ácido-base',
  categories: ['lab', 'emergency', 'renal'],
  synonyms: [
    'AG',
    'hiato aniônico',
    'intervalo aniônico',
    'acidose metabólica',
    'gasometria',
    'ácido-base',
    'eletrólitos',
  ],
  getDefinition: () => anionGapDefinition,
};
