import { ISCHAEMIA_NOTICE } from '@/domain/cardiology/ischaemia-notice';
import type { RangeBand } from '@/domain/tool/bands';
import { defineScore } from '@/domain/tool/define-score';
import { createRowsByTotal, describeRisk, type RiskTable } from '@/domain/tool/risk-table';

import { timiInputs, VARIANT_LABELS } from './inputs';
import { TIMI_GUIDE } from './strings';

const RISK_TABLES = {
  nstemi: {
    event: 'Óbito, infarto ou revascularização urgente em 14 dias',
    shortEvent: 'Óbito ou evento isquêmico em 14 dias',
    cohort: 'Grupo da heparina não fracionada do TIMI 11B (Antman, 2000)',
    rows: [
      { min: 0, rangeText: '0 a 1', rateText: '4,7%' },
      { min: 2, rangeText: '2', rateText: '8,3%' },
      { min: 3, rangeText: '3', rateText: '13,2%' },
      { min: 4, rangeText: '4', rateText: '19,9%' },
      { min: 5, rangeText: '5', rateText: '26,2%' },
      { min: 6, rangeText: '6 a 7', rateText: '40,9%' },
    ],
  },
  stemi: {
    event: 'Óbito em 30 dias',
    cohort: 'Tratados com fibrinolítico no InTIME II (Morrow, 2000)',
    rows: [
      ...createRowsByTotal([
        '0,8%',
        '1,6%',
        '2,2%',
        '4,4%',
        '7,3%',
        '12,4%',
        '16,1%',
        '23,4%',
        '26,8%',
      ]),
      { min: 9, rangeText: '9 a 14', rateText: '35,9%' },
    ],
  },
} satisfies Record<string, RiskTable>;

const INTERMEDIATE_RISK_POINTS = 3;

const NSTEMI_BANDS: RangeBand[] = [
  { min: 0, label: 'Baixo risco', severity: 'normal', rangeText: '0 a 2' },
  {
    min: INTERMEDIATE_RISK_POINTS,
    label: 'Risco intermediário',
    severity: 'warning',
    rangeText: '3 a 4',
  },
  { min: 5, label: 'Alto risco', severity: 'critical', rangeText: '5 a 7' },
];

/** The STEMI score has no published risk classes, so each mortality rate is its own band. */
const STEMI_BANDS = RISK_TABLES.stemi.rows.map(({ rateText, ...range }): RangeBand => ({
  ...range,
  label: `Mortalidade de ${rateText}`,
  severity: 'neutral',
}));

export const timiDefinition = defineScore({
  formulaVersion: 1,
  inputs: timiInputs,
  bands: NSTEMI_BANDS,
  guide: TIMI_GUIDE,
  exampleInputs: {
    nstemiCriteria: 'ageAtLeast65,aspirinWithin7Days,elevatedCardiacMarkers',
    stemiAge: 'from65',
    stemiCriteria: 'heartRateOver100,anteriorStElevationOrLbbb',
  },
  selectBands: ({ variant }) => (variant === 'stemi' ? STEMI_BANDS : NSTEMI_BANDS),
  describeTotal(tally, { variant, nstemiCriteria = [] }) {
    const hasIschaemia =
      nstemiCriteria.includes('stDeviation') || nstemiCriteria.includes('elevatedCardiacMarkers');
    return {
      variant: VARIANT_LABELS[variant],
      ...describeRisk(tally, RISK_TABLES[variant]),
      ...(variant === 'stemi' && { summary: 'Em 30 dias, em tratados com fibrinolítico' }),
      notices:
        hasIschaemia && tally.totalPoints < INTERMEDIATE_RISK_POINTS ? [ISCHAEMIA_NOTICE] : [],
    };
  },
});
