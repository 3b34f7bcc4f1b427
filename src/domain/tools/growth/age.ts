import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { DAYS_PER_WEEK, DUE_AGE_DAYS } from '@/domain/tools/gestational-age/calculation';

import { DAYS_PER_MONTH } from './calculation';
import type { GrowthValues } from './inputs';

export interface Age {
  chronologicalDays: number;
  /** The days short of 40 weeks, or 0 when the age is not corrected. */
  correctionDays: number;
  /** The age that enters the tables. Negative before the due date. */
  days: number;
}

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_YEAR = MONTHS_PER_YEAR * DAYS_PER_MONTH;

const EXTREME_PREMATURITY_WEEKS = 28;

function getChronologicalDays(values: Partial<GrowthValues>): number | undefined {
  const { birthDate, measurementDate, ageYears = 0, ageMonths, ageDays = 0 } = values;
  if (birthDate && measurementDate) return differenceInCalendarDays(measurementDate, birthDate);
  if (ageMonths === undefined) return undefined;
  return ageYears * DAYS_PER_YEAR + ageMonths * DAYS_PER_MONTH + ageDays;
}

/** The Caderneta da Criança corrects up to 2 years, or up to 3 after a birth before 28 weeks. */
function getCorrectionDays(
  { gestationalWeeks, gestationalDays = 0 }: Partial<GrowthValues>,
  chronologicalDays: number,
): number {
  if (gestationalWeeks === undefined) return 0;
  const limitYears = gestationalWeeks < EXTREME_PREMATURITY_WEEKS ? 3 : 2;
  if (chronologicalDays > Math.round(limitYears * DAYS_PER_YEAR)) return 0;
  return DUE_AGE_DAYS - (gestationalWeeks * DAYS_PER_WEEK + gestationalDays);
}

export function calculateAge(values: Partial<GrowthValues>): Age | undefined {
  const chronologicalDays = getChronologicalDays(values);
  if (chronologicalDays === undefined) return undefined;
  const correctionDays = getCorrectionDays(values, chronologicalDays);
  return { chronologicalDays, correctionDays, days: chronologicalDays - correctionDays };
}

/** Infants grow too fast for whole months: a 58-day-old entered as 1 month scores 1.7 z too high. */
export function requiresAgeDays({ ageSource }: Partial<GrowthValues>, age: Age): boolean {
  return ageSource === 'typed' && age.days < DAYS_PER_YEAR;
}

export function lacksAgeDays(values: Partial<GrowthValues>, age: Age): boolean {
  return requiresAgeDays(values, age) && values.ageDays === undefined;
}
