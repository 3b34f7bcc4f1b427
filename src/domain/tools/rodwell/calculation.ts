import { removeFloatError } from '@/domain/numbers/rounding';

import {
  findReferenceRow,
  findWeightGroup,
  type ReferenceRow,
  type WeightGroup,
} from './reference-table';

export interface RodwellSample {
  ageHours: number;
  birthWeightG: number;
  leukocytesPerMm3: number;
  segmentedPercent: number;
  immaturePercent: number;
  plateletsPerMm3: number;
  hasDegenerativeChanges: boolean;
}

interface NeutrophilIndices {
  neutrophilsPerMm3: number;
  immaturePerMm3: number;
  /** Null when there are no neutrophils. */
  immatureToTotal: number | null;
  /** Null when there are no segmented neutrophils. */
  immatureToMature: number | null;
}

type Criterion =
  | 'leukocytes'
  | 'neutrophils'
  | 'immature'
  | 'immatureToTotal'
  | 'immatureToMature'
  | 'degenerativeChanges'
  | 'platelets';

export interface RodwellScore extends NeutrophilIndices {
  row: ReferenceRow;
  weightGroup: WeightGroup;
  metCriteria: Record<Criterion, boolean>;
  totalPoints: number;
}

/** A value equal to one of these limits scores. */
export const LEUKOPENIA_PER_MM3 = 5000;
export const THROMBOCYTOPENIA_PER_MM3 = 150_000;
export const IMMATURE_TO_MATURE_LIMIT = 0.3;

function calculateRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : removeFloatError(numerator / denominator);
}

function calculateIndices(sample: RodwellSample): NeutrophilIndices {
  const { leukocytesPerMm3, segmentedPercent, immaturePercent } = sample;
  const neutrophilPercent = segmentedPercent + immaturePercent;
  return {
    neutrophilsPerMm3: removeFloatError((leukocytesPerMm3 * neutrophilPercent) / 100),
    immaturePerMm3: removeFloatError((leukocytesPerMm3 * immaturePercent) / 100),
    immatureToTotal: calculateRatio(immaturePercent, neutrophilPercent),
    immatureToMature: calculateRatio(immaturePercent, segmentedPercent),
  };
}

/** Rodwell, 1988, in the 0 to 7 form used in Brazil. */
export function calculateRodwell(sample: RodwellSample): RodwellScore {
  const { leukocytesPerMm3 } = sample;
  const row = findReferenceRow(sample.ageHours);
  const weightGroup = findWeightGroup(sample.birthWeightG);
  const [minPerMm3, maxPerMm3] = row[weightGroup];
  const indices = calculateIndices(sample);
  const { neutrophilsPerMm3, immaturePerMm3, immatureToTotal, immatureToMature } = indices;
  const metCriteria = {
    leukocytes:
      leukocytesPerMm3 <= LEUKOPENIA_PER_MM3 || leukocytesPerMm3 >= row.leukocytosisPerMm3,
    neutrophils: neutrophilsPerMm3 < minPerMm3 || neutrophilsPerMm3 > maxPerMm3,
    immature: immaturePerMm3 > row.maxImmaturePerMm3,
    immatureToTotal: immatureToTotal !== null && immatureToTotal > row.maxImmatureToTotal,
    immatureToMature:
      immatureToMature === null
        ? sample.immaturePercent > 0
        : immatureToMature >= IMMATURE_TO_MATURE_LIMIT,
    degenerativeChanges: sample.hasDegenerativeChanges,
    platelets: sample.plateletsPerMm3 <= THROMBOCYTOPENIA_PER_MM3,
  };
  const totalPoints = Object.values(metCriteria).filter(Boolean).length;
  return { ...indices, row, weightGroup, metCriteria, totalPoints };
}
