import { defineScore } from '@/domain/tool/define-score';
import type { Inputs } from '@/domain/tool/inputs';
import {
  createRowsByTotal,
  describeRisk,
  listRiskBands,
  type RiskBand,
  type RiskTable,
} from '@/domain/tool/risk-table';

import { CURB_65_GUIDE } from './strings';

const inputs = {
  criteria: {
    kind: 'checklist',
    label: 'Critérios',
    options: [
      {
        value: 'confusion',
        label: 'Confusão mental',
        hint: 'Desorientação nova em pessoa, tempo ou espaço',
        points: 1,
      },
      {
        value: 'ureaOver50',
        label: 'Ureia >\u00A050\u00A0mg/dL',
        hint: 'Ou 8,3\u00A0mmol/L. No estudo original, pontua acima de 42\u00A0mg/dL (7\u00A0mmol/L).',
        points: 1,
      },
      {
        value: 'respiratoryRateAtLeast30',
        label: 'Frequência respiratória ≥\u00A030\u00A0irpm',
        points: 1,
      },
      { value: 'hypotension', label: 'PAS <\u00A090 ou PAD ≤\u00A060\u00A0mmHg', points: 1 },
      { value: 'ageAtLeast65', label: 'Idade ≥\u00A065\u00A0anos', points: 1 },
    ],
  },
} as const satisfies Inputs;

const MORTALITY_BY_BAND: RiskTable<RiskBand> = {
  event: 'Óbito em 30 dias',
  cohort: 'Por faixa, em internados com pneumonia (Lim, 2003)',
  rows: [
    { min: 0, label: 'Baixo risco', severity: 'normal', rangeText: '0 a 1', rateText: '1,5%' },
    { min: 2, label: 'Risco intermediário', severity: 'warning', rangeText: '2', rateText: '9,2%' },
    { min: 3, label: 'Alto risco', severity: 'critical', rangeText: '3 a 5', rateText: '22%' },
  ],
};

const MORTALITY_BY_TOTAL: RiskTable = {
  event: 'Óbito em 30 dias, na validação',
  cohort: 'Por ponto, em atendidos na emergência (Aujesky, 2005)',
  rows: [
    ...createRowsByTotal(['0,6%', '2,7%', '6,8%', '14,0%']),
    { min: 4, rangeText: '4 a 5', rateText: '27,8%' },
  ],
};

export const curb65Definition = defineScore({
  formulaVersion: 1,
  inputs,
  bands: listRiskBands(MORTALITY_BY_BAND),
  guide: CURB_65_GUIDE,
  exampleInputs: { criteria: 'ureaOver50,ageAtLeast65' },
  describeTotal: (tally) => describeRisk(tally, MORTALITY_BY_BAND, MORTALITY_BY_TOTAL),
});
