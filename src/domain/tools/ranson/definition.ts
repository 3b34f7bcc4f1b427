import type { RangeBand } from '@/domain/tool/bands';
import { defineScore } from '@/domain/tool/define-score';
import type { ToolResult } from '@/domain/tool/result';
import { describeRisk, type RiskTable } from '@/domain/tool/risk-table';
import { classifyPoints, type ScoreTally } from '@/domain/tool/score';

import { ransonInputs, VARIANT_LABELS } from './inputs';
import { RANSON_GUIDE } from './strings';

const SEVERE_BAND: RangeBand = {
  min: 3,
  label: 'Pancreatite grave provável',
  severity: 'critical',
  rangeText: '≥ 3',
};

const BANDS: RangeBand[] = [
  { min: 0, label: 'Pancreatite grave improvável', severity: 'normal', rangeText: '0 a 2' },
  SEVERE_BAND,
];

/** The total can only rise by 48 h, so a partial score may show severity but never its absence. */
const PARTIAL_BANDS: RangeBand[] = [
  {
    min: 0,
    label: 'Escore parcial',
    severity: 'neutral',
    rangeText: '0 a 2',
    description: 'Sem os critérios de 48\u00A0h, não afasta pancreatite grave.',
  },
  { ...SEVERE_BAND, label: 'Escore parcial, grave provável' },
];

const MORTALITY_EVENT = 'Óbito na internação (histórico)';
const MORTALITY_TABLES = {
  nonBiliary: {
    event: MORTALITY_EVENT,
    cohort: 'Séries de Ranson; hoje a mortalidade é menor',
    rows: [
      { min: 0, rangeText: '0 a 2', rateText: '≈ 2%' },
      { min: 3, rangeText: '3 a 4', rateText: '15%' },
      { min: 5, rangeText: '5 a 6', rateText: '40%' },
      { min: 7, rangeText: '7 a 11', rateText: '≈ 100%' },
    ],
  },
  biliary: {
    event: MORTALITY_EVENT,
    cohort: 'Séries de Ranson com causa biliar; hoje a mortalidade é menor',
    rows: [
      { min: 0, rangeText: '0 a 2', rateText: '1,8%' },
      { min: 3, rangeText: '3 a 4', rateText: '11%' },
      { min: 5, rangeText: '5 a 6', rateText: '33%' },
      { min: 7, rangeText: '7 a 10', rateText: '≈ 100%' },
    ],
  },
} satisfies Record<string, RiskTable>;

function describePartialScore(tally: ScoreTally): Partial<ToolResult> {
  return {
    title: 'Admissão',
    classification: classifyPoints(PARTIAL_BANDS, tally.totalPoints, tally),
    summary: 'Faltam os critérios de 48 horas',
  };
}

export const ransonDefinition = defineScore({
  formulaVersion: 1,
  inputs: ransonInputs,
  bands: BANDS,
  guide: RANSON_GUIDE,
  exampleInputs: {
    nonBiliaryAdmission: 'age,leukocyte',
    nonBiliaryFollowUp: 'calcium',
    biliaryAdmission: 'age,leukocyte',
    biliaryFollowUp: 'calcium',
  },
  describeTotal: (tally, { variant, nonBiliaryFollowUp, biliaryFollowUp }) => ({
    variant: VARIANT_LABELS[variant],
    ...((nonBiliaryFollowUp ?? biliaryFollowUp)
      ? describeRisk(tally, MORTALITY_TABLES[variant])
      : describePartialScore(tally)),
  }),
});
