import { defineScore } from '@/domain/tool/define-score';
import type { Inputs } from '@/domain/tool/inputs';
import {
  describeRisk,
  listRiskBands,
  type RiskBand,
  type RiskTable,
} from '@/domain/tool/risk-table';

import { WELLS_DVT_GUIDE } from './strings';

const MAX_UNLIKELY_POINTS = 1;

const inputs = {
  criteria: {
    kind: 'checklist',
    label: 'Critérios',
    options: [
      {
        value: 'activeCancer',
        label: 'Câncer ativo',
        hint: 'Tratado nos últimos 6\u00A0meses ou em cuidados paliativos',
        points: 1,
      },
      { value: 'paralysisOrCast', label: 'Paralisia, paresia ou imobilização da perna', points: 1 },
      {
        value: 'bedriddenOrMajorSurgery',
        label: 'Repouso ou cirurgia recente',
        hint: 'Acamado por 3\u00A0dias ou mais, ou cirurgia de grande porte nas últimas 12\u00A0semanas',
        points: 1,
      },
      {
        value: 'deepVeinTenderness',
        label: 'Dor no trajeto venoso profundo',
        hint: 'À palpação',
        points: 1,
      },
      { value: 'entireLegSwollen', label: 'Edema de toda a perna', points: 1 },
      {
        value: 'calfSwelling',
        label: 'Panturrilha ao menos 3\u00A0cm maior que a outra',
        hint: 'Medida 10\u00A0cm abaixo da tuberosidade da tíbia',
        points: 1,
      },
      { value: 'pittingEdema', label: 'Cacifo só na perna sintomática', points: 1 },
      {
        value: 'collateralVeins',
        label: 'Veias colaterais superficiais',
        hint: 'Não varicosas',
        points: 1,
      },
      { value: 'previousDvt', label: 'TVP prévia documentada', points: 1 },
      {
        value: 'alternativeDiagnosisLikely',
        label: 'Diagnóstico alternativo ao menos tão provável',
        hint: 'Como celulite ou cisto de Baker',
        points: -2,
      },
    ],
  },
} as const satisfies Inputs;

const PREVALENCE: RiskTable<RiskBand> = {
  event: 'Prevalência de TVP',
  cohort: 'Casos suspeitos, em revisão sistemática (Wells, 2006)',
  rows: [
    {
      min: -2,
      label: 'Probabilidade baixa',
      severity: 'normal',
      rangeText: '−2 a 0',
      rateText: '5%',
    },
    {
      min: 1,
      label: 'Probabilidade moderada',
      severity: 'warning',
      rangeText: '1 a 2',
      rateText: '17%',
    },
    {
      min: 3,
      label: 'Probabilidade alta',
      severity: 'critical',
      rangeText: '3 a 9',
      rateText: '53%',
    },
  ],
};

export const wellsDvtDefinition = defineScore({
  formulaVersion: 1,
  inputs,
  bands: listRiskBands(PREVALENCE),
  guide: WELLS_DVT_GUIDE,
  exampleInputs: { criteria: 'bedriddenOrMajorSurgery,calfSwelling,pittingEdema' },
  describeTotal: (tally) => ({
    ...describeRisk(tally, PREVALENCE),
    summary: `Modelo de dois níveis: TVP ${tally.totalPoints > MAX_UNLIKELY_POINTS ? 'provável' : 'improvável'}`,
  }),
});
