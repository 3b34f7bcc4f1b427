import type { Tool } from '@/domain/tool/definition';

import { glasgowDefinition } from './definition';

export const glasgowTool: Tool = {
  id: 'glasgow',
  title: 'Escala de Coma de Glasgow',
  subtitle: 'Adulto e lactente, com pupilas',
  shortTitle: 'Glasgow',
  shortSubtitle: 'Consciência',
  categories: ['scores', 'emergency', 'paediatrics'],
  synonyms: [
    'ECG',
    'ECGl',
    'GCS',
    'GCS-P',
    'Glasgow-P',
    'TCE',
    'trauma',
    'traumatismo cranioencefálico',
    'nível de consciência',
    'rebaixamento',
    'pediátrica',
    'neurologia',
    'Glasglow',
  ],
  getDefinition: () => glasgowDefinition,
};
