import { formatTrimmed, NO_BREAK_SPACE } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';
import { TOOL_STRINGS } from '@/domain/tool/strings';

import {
  IMMATURE_TO_MATURE_LIMIT,
  LEUKOPENIA_PER_MM3,
  type RodwellSample,
  type RodwellScore,
  THROMBOCYTOPENIA_PER_MM3,
} from './calculation';
import { CELL_COUNT_UNIT } from './strings';

interface Measurement {
  valueText: string;
  unit?: string;
  /** States the limits at which the criterion scores. */
  caption: string;
}

export interface CriterionDescription extends Measurement {
  label: string;
  isMet: boolean;
}

/** The limits of one criterion, by comparison sign. */
type Limits = Partial<Record<'<' | '≤' | '>' | '≥', number>>;

const DECIMALS_NEAR_LIMIT = 4;

function describeMeasurement(value: number | null, decimals: number, limits: Limits): Measurement {
  const conditions = Object.entries(limits).map(
    ([sign, limit]) => `${sign}${NO_BREAK_SPACE}${formatTrimmed(limit)}`,
  );
  const caption = `Pontua se ${conditions.join(' ou ')}`;
  if (value === null) return { valueText: '—', caption };
  // 0.1605 exceeds a limit of 0.16, so it must not be displayed as "0,16".
  const roundsToLimit = Object.values(limits).includes(roundTo(value, decimals));
  return {
    valueText: formatTrimmed(value, roundsToLimit ? DECIMALS_NEAR_LIMIT : decimals),
    caption,
  };
}

function describeCount(countPerMm3: number, limits: Limits): Measurement {
  return { ...describeMeasurement(countPerMm3, 0, limits), unit: CELL_COUNT_UNIT };
}

export function describeCriteria(
  sample: RodwellSample,
  score: RodwellScore,
): CriterionDescription[] {
  const { row, metCriteria } = score;
  const [minPerMm3, maxPerMm3] = row[score.weightGroup];
  return [
    {
      label: 'Leucócitos',
      isMet: metCriteria.leukocytes,
      ...describeCount(sample.leukocytesPerMm3, {
        '≤': LEUKOPENIA_PER_MM3,
        '≥': row.leukocytosisPerMm3,
      }),
    },
    {
      label: 'Neutrófilos totais',
      isMet: metCriteria.neutrophils,
      ...describeCount(score.neutrophilsPerMm3, { '<': minPerMm3, '>': maxPerMm3 }),
    },
    {
      label: 'Neutrófilos imaturos',
      isMet: metCriteria.immature,
      ...describeCount(score.immaturePerMm3, { '>': row.maxImmaturePerMm3 }),
    },
    {
      label: 'Relação I/T',
      isMet: metCriteria.immatureToTotal,
      ...describeMeasurement(score.immatureToTotal, 2, { '>': row.maxImmatureToTotal }),
    },
    {
      label: 'Relação I/M',
      isMet: metCriteria.immatureToMature,
      ...describeMeasurement(score.immatureToMature, 2, { '≥': IMMATURE_TO_MATURE_LIMIT }),
    },
    {
      label: 'Alterações degenerativas',
      isMet: metCriteria.degenerativeChanges,
      valueText: sample.hasDegenerativeChanges ? TOOL_STRINGS.yes : TOOL_STRINGS.no,
      caption: 'Pontua se presentes',
    },
    {
      label: 'Plaquetas',
      isMet: metCriteria.platelets,
      ...describeCount(sample.plateletsPerMm3, { '≤': THROMBOCYTOPENIA_PER_MM3 }),
    },
  ];
}
