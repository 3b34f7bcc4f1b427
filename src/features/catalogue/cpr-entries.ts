import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import type { CatalogueEntry } from './catalogue-entry';

export const CPR_ID = 'cpr';

export const CPR_ENTRIES: readonly CatalogueEntry[] = [
  {
    id: CPR_ID,
    title: 'Cronômetro de PCR',
    subtitle: 'Ciclos, adrenalina e registro da RCP',
    shortTitle: 'PCR',
    shortSubtitle: 'Cronômetro',
    categories: ['timers', 'emergency'],
    synonyms: [
      'RCP',
      'parada cardiorrespiratória',
      'parada cardíaca',
      'reanimação',
      'ressuscitação',
      'ACLS',
      'PALS',
      'código azul',
      'metrônomo',
    ],
    icon: HeartPulse,
    href: '/cpr',
  },
];
