import type { Tool } from '@/domain/tool/definition';

import { snapDefinition } from './definition';

export const snapTool: Tool = {
  id: 'snap-iv',
  title: 'SNAP-IV',
  subtitle: 'Triagem de TDAH e de oposição',
  shortTitle: 'SNAP-IV',
  shortSubtitle: 'TDAH',
  categories: ['scores', 'paediatrics'],
  synonyms: [
    'SNAP-4',
    'SNAP4',
    'MTA-SNAP-IV',
    'déficit de atenção',
    'desatenção',
    'hiperatividade',
    'impulsividade',
    'TOD',
    'transtorno opositor desafiador',
    'questionário',
  ],
  getDefinition: () => snapDefinition,
};
