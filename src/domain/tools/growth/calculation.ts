import { WHO_TABLE_LOADERS } from '@/data/curves/curve-tables';
import { calculateBmi } from '@/domain/anthropometry/body-size';
import {
  isWithinTable,
  type LmsLookup,
  type LmsScore,
  lookUpLms,
  scoreMeasurement,
} from '@/domain/curves/lms';
import { Z_SCORE_DECIMALS } from '@/domain/curves/strings';
import { removeFloatError, roundTo } from '@/domain/numbers/rounding';
import type { Sex } from '@/domain/tool/common-inputs';

export const INDICATORS = [
  'weightForAge',
  'lengthHeightForAge',
  'bmiForAge',
  'weightForLengthHeight',
  'headCircumferenceForAge',
] as const;

export type Indicator = (typeof INDICATORS)[number];
export type AgeIndicator = Exclude<Indicator, 'weightForLengthHeight'>;

export interface Child {
  sex: Sex;
  /** Fractional when it was typed in months. */
  ageDays: number;
  weightKg?: number;
  lengthHeightCm?: number;
  measurementPosition?: 'recumbent' | 'standing';
  headCircumferenceCm?: number;
}

export interface IndicatorScore {
  indicator: Indicator;
  score: LmsScore;
}

/** A position in one of the WHO tables, which may lie outside it. */
interface TablePosition {
  tableName: keyof typeof WHO_TABLE_LOADERS;
  position: number;
}

export const DAYS_PER_MONTH = 30.4375;
/** The tables hold recumbent length before this day and standing height from it. */
export const FIRST_STANDING_DAY = 731;
/** 60 months, where the 2007 reference takes over from the 2006 standards. */
export const FIVE_YEARS_DAYS = 60 * DAYS_PER_MONTH;

/** The last row of the 2006 tables. */
export const LAST_STANDARD_DAY = 1856;
/** 229 months, the first age beyond the 2007 reference. */
export const END_OF_REFERENCE_DAYS = 229 * DAYS_PER_MONTH;

const MIN_STANDING_AGE_DAYS = 9 * DAYS_PER_MONTH;
const POSITION_DIFFERENCE_CM = 0.7;

const DAILY_TABLE_NAMES = {
  weightForAge: 'weightByDay',
  lengthHeightForAge: 'lengthHeightByDay',
  bmiForAge: 'bmiByDay',
  headCircumferenceForAge: 'headCircumferenceByDay',
} as const;

export const PLAUSIBLE_Z_SCORES: Record<Indicator, { min: number; max: number }> = {
  weightForAge: { min: -6, max: 5 },
  lengthHeightForAge: { min: -6, max: 6 },
  bmiForAge: { min: -5, max: 5 },
  weightForLengthHeight: { min: -5, max: 5 },
  headCircumferenceForAge: { min: -5, max: 5 },
};

export function usesRecumbentLength(ageDays: number): boolean {
  return Math.round(ageDays) < FIRST_STANDING_DAY;
}

export function hasReference2007(indicator: Indicator): boolean {
  return indicator === 'lengthHeightForAge' || indicator === 'bmiForAge';
}

export function usesReference2007(indicator: Indicator, ageDays: number): boolean {
  return hasReference2007(indicator) && ageDays >= FIVE_YEARS_DAYS;
}

/** WHO treats a standing measurement before 9 months as a recording error. */
export function hasImplausiblePosition({ ageDays, measurementPosition }: Child): boolean {
  return measurementPosition === 'standing' && ageDays < MIN_STANDING_AGE_DAYS;
}

/** Returns what turns the measurement into the position that the tables assume at this age. */
export function getPositionAdjustmentCm(child: Child): number {
  if (!usesRecumbentLength(child.ageDays)) {
    return child.measurementPosition === 'recumbent' ? -POSITION_DIFFERENCE_CM : 0;
  }
  return child.measurementPosition === 'standing' && !hasImplausiblePosition(child)
    ? POSITION_DIFFERENCE_CM
    : 0;
}

export function getAdjustedLengthHeightCm(child: Child): number | undefined {
  if (child.lengthHeightCm === undefined) return undefined;
  return removeFloatError(child.lengthHeightCm + getPositionAdjustmentCm(child));
}

/** WHO reads the 2006 tables at a whole day, and the 2007 tables at the exact age. */
export function getScoredAgeDays(indicator: Indicator, ageDays: number): number {
  return usesReference2007(indicator, ageDays) ? ageDays : Math.round(ageDays);
}

export function locateAge(indicator: AgeIndicator, ageDays: number): TablePosition {
  if (!usesReference2007(indicator, ageDays)) {
    return { tableName: DAILY_TABLE_NAMES[indicator], position: ageDays };
  }
  return {
    tableName: indicator === 'bmiForAge' ? 'bmiByMonth' : 'heightByMonth',
    position: ageDays / DAYS_PER_MONTH,
  };
}

export function locateLengthHeight(lengthHeightCm: number, ageDays: number): TablePosition {
  return {
    tableName: usesRecumbentLength(ageDays) ? 'weightByLength' : 'weightByHeight',
    position: lengthHeightCm,
  };
}

export function lookUpWhoLms(sex: Sex, { tableName, position }: TablePosition): LmsLookup {
  return lookUpLms(WHO_TABLE_LOADERS[tableName]()[sex], position);
}

function scoreInTable(
  sex: Sex,
  location: TablePosition,
  measurement: number | undefined,
): LmsScore | null {
  if (measurement === undefined) return null;
  const lookup = lookUpWhoLms(sex, location);
  return isWithinTable(lookup) ? scoreMeasurement(lookup, measurement) : null;
}

export function coversAge(indicator: Indicator, ageDays: number): boolean {
  if (indicator === 'weightForLengthHeight') return ageDays < FIVE_YEARS_DAYS;
  return hasReference2007(indicator)
    ? ageDays < END_OF_REFERENCE_DAYS
    : Math.round(ageDays) <= LAST_STANDARD_DAY;
}

/** Returns null when child lacks a measurement of indicator or is outside its reference. */
export function scoreIndicator(indicator: Indicator, child: Child): LmsScore | null {
  const { sex, ageDays, weightKg } = child;
  if (!coversAge(indicator, ageDays)) return null;
  const heightCm = getAdjustedLengthHeightCm(child);
  if (indicator === 'weightForLengthHeight') {
    return heightCm ? scoreInTable(sex, locateLengthHeight(heightCm, ageDays), weightKg) : null;
  }
  const measurements = {
    weightForAge: weightKg,
    lengthHeightForAge: heightCm,
    bmiForAge: weightKg && heightCm && calculateBmi({ weightKg, heightCm }),
    headCircumferenceForAge: child.headCircumferenceCm,
  };
  const location = locateAge(indicator, getScoredAgeDays(indicator, ageDays));
  return scoreInTable(sex, location, measurements[indicator]);
}

/** Scores every indicator that the age and the measurements of child allow. */
export function scoreIndicators(child: Child): IndicatorScore[] {
  return INDICATORS.flatMap((indicator) => {
    const score = scoreIndicator(indicator, child);
    return score ? { indicator, score } : [];
  });
}

export function isImplausible(indicator: Indicator, zScore: number): boolean {
  const { min, max } = PLAUSIBLE_Z_SCORES[indicator];
  const displayedZScore = roundTo(zScore, Z_SCORE_DECIMALS);
  return displayedZScore < min || displayedZScore > max;
}
