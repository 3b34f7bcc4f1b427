import type { RiskBand, RiskTable } from '@/domain/tool/risk-table';

/** The rates were measured for the original score only. */
export const MORTALITY: RiskTable<RiskBand> = {
  event: 'Óbito em 3 meses',
  cohort: 'Adultos na lista de transplante dos EUA (Wiesner, 2003)',
  rows: [
    { min: 6, label: 'Baixo risco', severity: 'normal', rangeText: '6 a 9', rateText: '1,9%' },
    {
      min: 10,
      label: 'Risco moderado',
      severity: 'warning',
      rangeText: '10 a 19',
      rateText: '6,0%',
    },
    { min: 20, label: 'Alto risco', severity: 'critical', rangeText: '20 a 29', rateText: '19,6%' },
    {
      min: 30,
      label: 'Risco muito alto',
      severity: 'critical',
      rangeText: '30 a 39',
      rateText: '52,6%',
    },
    { min: 40, label: 'Risco extremo', severity: 'critical', rangeText: '40', rateText: '71,3%' },
  ],
};
