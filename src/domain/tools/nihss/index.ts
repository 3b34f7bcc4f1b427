import type { Tool } from '@/domain/tool/definition';

import { nihssDefinition } from './definition';

export const nihssTool: Tool = {
  id: 'nihss',
  title: 'NIHSS',
  subtitle: 'Gravidade do déficit no AVC',
  shortTitle: 'NIHSS',
  shortSubtitle: 'Escala de AVC',
  categories: ['scores', 'emergency'],
  synonyms: [
    'AVC',
    'AVE',
    'AVCi',
    'escala do NIH',
    'acidente vascular cerebral',
    'derrame',
    'stroke',
    'trombólise',
    'neurologia',
  ],
  getDefinition: () => nihssDefinition,
};
