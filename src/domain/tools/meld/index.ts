import type { Tool } from '@/domain/tool/definition';

import { meldDefinition } from './definition';

export const meldTool: Tool = {
  id: 'meld',
  title: 'MELD',
  subtitle: 'Cirrose: original, MELD-Na e 3.0',
  shortTitle: 'MELD',
  shortSubtitle: 'Cirrose',
  categories: ['scores', 'lab'],
  synonyms: [
    'MELD-Na',
    'MELDNa',
    'MELD sódio',
    'MELD 3.0',
    'fígado',
    'hepatopatia',
    'doença hepática terminal',
    'insuficiência hepática',
    'transplante hepático',
  ],
  getDefinition: () => meldDefinition,
};
