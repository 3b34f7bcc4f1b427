import { type FentonMeasure, loadFentonTables } from '@/data/curves/curve-tables';
import { type LmsLookup, type LmsScore, lookUpLms, scoreMeasurement } from '@/domain/curves/lms';
import type { Sex } from '@/domain/tool/common-inputs';
import { DAYS_PER_WEEK } from '@/domain/tools/gestational-age/calculation';

export const FENTON_MEASURES = ['weightG', 'lengthCm', 'headCircumferenceCm'] as const;

export const FIRST_WEEKS: Record<FentonMeasure, number> = {
  weightG: 22,
  lengthCm: 23,
  headCircumferenceCm: 23,
};
export const LAST_WEEK = 50;

/** Without days, a completed week is read at its middle, as the publisher's weekly table is. */
export function calculateAgeWeeks(completedWeeks: number, days: number | undefined): number {
  if (days === undefined) return Math.min(completedWeeks + 0.5, LAST_WEEK);
  return completedWeeks + days / DAYS_PER_WEEK;
}

export function lookUpFentonLms(measure: FentonMeasure, sex: Sex, ageWeeks: number): LmsLookup {
  return lookUpLms(loadFentonTables()[measure][sex], ageWeeks);
}

/** Returns null without a measurement, or when ageWeeks is outside the curves of measure. */
export function scoreFenton(
  measure: FentonMeasure,
  sex: Sex,
  ageWeeks: number,
  measurement: number | undefined,
): LmsScore | null {
  if (measurement === undefined || ageWeeks < FIRST_WEEKS[measure] || ageWeeks > LAST_WEEK)
    return null;
  return scoreMeasurement(lookUpFentonLms(measure, sex, ageWeeks), measurement);
}
