import { defineScore } from '@/domain/tool/define-score';
import type { Inputs } from '@/domain/tool/inputs';
import {
  describeRisk,
  listRiskBands,
  type RiskBand,
  type RiskTable,
} from '@/domain/tool/risk-table';

import { WELLS_PE_GUIDE } from './strings';

const MAX_UNLIKELY_POINTS = 4;

const inputs = {
  criteria: {
    kind: 'checklist',
    label: 'Critérios',
    options: [
      {
        value: 'dvtSigns',
        label: 'Sinais clínicos de TVP',
        hint: 'Edema da perna e dor à palpação do trajeto venoso',
        points: 3,
      },
      { value: 'peMostLikely', label: 'TEP é o diagnóstico mais provável', points: 3 },
      { value: 'heartRateOver100', label: 'FC >\u00A0100\u00A0bpm', points: 1.5 },
      {
        value: 'immobilizationOrSurgery',
        label: 'Imobilização ou cirurgia',
        hint: 'Imobilização por 3\u00A0dias ou mais, ou cirurgia nas últimas 4\u00A0semanas',
        points: 1.5,
      },
      { value: 'previousDvtOrPe', label: 'TVP ou TEP prévio', points: 1.5 },
      { value: 'hemoptysis', label: 'Hemoptise', points: 1 },
      {
        value: 'malignancy',
        label: 'Câncer ativo',
        hint: 'Tratado nos últimos 6\u00A0meses ou em cuidados paliativos',
        points: 1,
      },
    ],
  },
} as const satisfies Inputs;

const THREE_LEVEL_PREVALENCE: RiskTable<RiskBand> = {
  event: 'Prevalência de TEP',
  cohort: 'Casos suspeitos em emergências canadenses (Wells, 2001)',
  rows: [
    {
      min: 0,
      label: 'Probabilidade baixa',
      severity: 'normal',
      rangeText: '< 2',
      rateText: '1,3%',
    },
    {
      min: 2,
      label: 'Probabilidade moderada',
      shortLabel: 'Prob. moderada',
      severity: 'warning',
      rangeText: '2 a 6',
      rateText: '16,2%',
    },
    {
      min: 6,
      excludesMin: true,
      label: 'Probabilidade alta',
      severity: 'critical',
      rangeText: '> 6',
      rateText: '37,5%',
    },
  ],
};

const TWO_LEVEL_PREVALENCE: RiskTable = {
  event: 'Prevalência em dois níveis',
  cohort: 'Casos suspeitos no estudo Christopher (van Belle, 2006)',
  rows: [
    { min: 0, rangeText: '≤ 4, improvável', rateText: '12,1%' },
    { min: MAX_UNLIKELY_POINTS, excludesMin: true, rangeText: '> 4, provável', rateText: '37,1%' },
  ],
};

export const wellsPeDefinition = defineScore({
  formulaVersion: 1,
  inputs,
  bands: listRiskBands(THREE_LEVEL_PREVALENCE),
  guide: WELLS_PE_GUIDE,
  exampleInputs: { criteria: 'peMostLikely,heartRateOver100' },
  describeTotal: (tally) => ({
    ...describeRisk(tally, THREE_LEVEL_PREVALENCE, TWO_LEVEL_PREVALENCE),
    summary: `Modelo de dois níveis: TEP ${tally.totalPoints > MAX_UNLIKELY_POINTS ? 'provável' : 'improvável'}`,
  }),
});
