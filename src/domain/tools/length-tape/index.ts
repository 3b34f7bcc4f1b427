import type { Tool } from '@/domain/tool/definition';

import { lengthTapeDefinition } from './definition';

export const lengthTapeTool: Tool = {
  id: 'length-tape',
  title: 'Emergência pediátrica',
  subtitle: 'Doses e tubo pela fita de cores',
  shortTitle: 'Emerg. ped.',
  shortSubtitle: 'Fita de cores',
  categories: ['paediatrics', 'emergency'],
  synonyms: [
    'Broselow',
    'fita de Broselow',
    'PALS',
    'PCR pediátrica',
    'criança em parada',
    'peso estimado',
    'dose por peso',
    'adrenalina',
    'epinefrina',
    'amiodarona',
    'desfibrilação',
    'intubação',
    'tubo endotraqueal',
    'anafilaxia',
    'convulsão',
    'Broslow',
    'IOT',
    'TOT',
  ],
  getDefinition: () => lengthTapeDefinition,
};
