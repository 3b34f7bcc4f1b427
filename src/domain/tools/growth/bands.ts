import { Z_SCORE_DECIMALS } from '@/domain/curves/strings';
import { roundTo } from '@/domain/numbers/rounding';
import { type Classification, classifyValue, type RangeBand } from '@/domain/tool/bands';

import { type Indicator, isImplausible, usesReference2007 } from './calculation';

const UNDER_MINUS_3 = { min: -Infinity, severity: 'critical', rangeText: 'z < −3' } as const;
const UNDER_MINUS_2 = { min: -3, severity: 'warning', rangeText: '−3 ≤ z < −2' } as const;
const WITHIN_2 = {
  min: -2,
  severity: 'normal',
  rangeText: '−2 ≤ z ≤ +2',
  shortLabel: 'Adequado',
} as const;
const OVER_2 = { min: 2, excludesMin: true, severity: 'warning', rangeText: 'z > +2' } as const;

const WEIGHT_BANDS: RangeBand[] = [
  { ...UNDER_MINUS_3, label: 'Muito baixo peso para a idade', shortLabel: 'Muito baixo' },
  { ...UNDER_MINUS_2, label: 'Baixo peso para a idade', shortLabel: 'Baixo' },
  { ...WITHIN_2, label: 'Peso adequado para a idade' },
  { ...OVER_2, label: 'Peso elevado para a idade', shortLabel: 'Elevado' },
];

const LENGTH_HEIGHT_BANDS: RangeBand[] = [
  { ...UNDER_MINUS_3, label: 'Muito baixa estatura para a idade', shortLabel: 'Muito baixa' },
  { ...UNDER_MINUS_2, label: 'Baixa estatura para a idade', shortLabel: 'Baixa' },
  {
    min: -2,
    severity: 'normal',
    rangeText: 'z ≥ −2',
    label: 'Estatura adequada para a idade',
    shortLabel: 'Adequada',
  },
];

const HEAD_CIRCUMFERENCE_BANDS: RangeBand[] = [
  {
    min: -Infinity,
    severity: 'warning',
    rangeText: 'z < −2',
    label: 'PC abaixo do esperado para a idade',
    shortLabel: 'Abaixo do esperado',
  },
  { ...WITHIN_2, label: 'PC adequado para a idade' },
  { ...OVER_2, label: 'PC acima do esperado para a idade', shortLabel: 'Acima do esperado' },
];

function buildBodyMassBands(over1: string, over2: string, over3: string): RangeBand[] {
  return [
    { ...UNDER_MINUS_3, label: 'Magreza acentuada' },
    { ...UNDER_MINUS_2, label: 'Magreza' },
    { min: -2, severity: 'normal', rangeText: '−2 ≤ z ≤ +1', label: 'Eutrofia' },
    { min: 1, excludesMin: true, severity: 'warning', rangeText: '+1 < z ≤ +2', label: over1 },
    { ...OVER_2, rangeText: '+2 < z ≤ +3', label: over2 },
    { min: 3, excludesMin: true, severity: 'critical', rangeText: 'z > +3', label: over3 },
  ];
}

const UNDER_FIVE_BODY_MASS_BANDS = buildBodyMassBands(
  'Risco de sobrepeso',
  'Sobrepeso',
  'Obesidade',
);
const SCHOOL_AGE_BMI_BANDS = buildBodyMassBands('Sobrepeso', 'Obesidade', 'Obesidade grave');

/** Returns the Ministério da Saúde's classification of indicator at ageDays. */
export function getBands(indicator: Indicator, ageDays: number): RangeBand[] {
  switch (indicator) {
    case 'weightForAge':
      return WEIGHT_BANDS;
    case 'lengthHeightForAge':
      return LENGTH_HEIGHT_BANDS;
    case 'headCircumferenceForAge':
      return HEAD_CIRCUMFERENCE_BANDS;
    case 'bmiForAge':
    case 'weightForLengthHeight':
      return usesReference2007(indicator, ageDays)
        ? SCHOOL_AGE_BMI_BANDS
        : UNDER_FIVE_BODY_MASS_BANDS;
  }
}

/** Returns undefined for an implausible z-score that would otherwise read as adequate. */
export function classifyZScore(
  indicator: Indicator,
  ageDays: number,
  zScore: number,
): Classification | undefined {
  const classification = classifyValue(
    getBands(indicator, ageDays),
    roundTo(zScore, Z_SCORE_DECIMALS),
  );
  const isMisleading =
    classification.band.severity === 'normal' && isImplausible(indicator, zScore);
  return isMisleading ? undefined : classification;
}
