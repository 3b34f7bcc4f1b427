import type { ToolSummary } from '@/domain/tool/summary';

export const cprSummary: ToolSummary = {
  id: 'cpr',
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
};
