import { findBand } from '@/domain/tool/bands';

import { calculateAgeDays, type Dating, DAYS_PER_WEEK } from './calculation';

/** ACOG Committee Opinion 700, by menstrual age in days on the day of the scan. */
export const REDATING_LIMITS = [
  { min: 0, rangeText: 'até 8s6d', limitDays: 5 },
  { min: 9 * DAYS_PER_WEEK, rangeText: '9s0d a 15s6d', limitDays: 7 },
  { min: 16 * DAYS_PER_WEEK, rangeText: '16s0d a 21s6d', limitDays: 10 },
  { min: 22 * DAYS_PER_WEEK, rangeText: '22s0d a 27s6d', limitDays: 14 },
  { min: 28 * DAYS_PER_WEEK, rangeText: '28s0d ou mais', limitDays: 21 },
] as const;

export interface DatingComparison {
  lmp: Dating;
  scan: Dating;
  /** On the day of the scan. */
  menstrualAgeDays: number;
  differenceDays: number;
  limit: (typeof REDATING_LIMITS)[number];
  /** scan when differenceDays exceeds the limit, otherwise lmp. */
  adopted: Dating;
}

export function compareDatings(lmp: Dating, scan: Dating): DatingComparison {
  const menstrualAgeDays = calculateAgeDays(lmp, scan.date);
  const differenceDays = Math.abs(menstrualAgeDays - scan.ageDays);
  const limit = findBand(REDATING_LIMITS, menstrualAgeDays);
  const adopted = differenceDays > limit.limitDays ? scan : lmp;
  return { lmp, scan, menstrualAgeDays, differenceDays, limit, adopted };
}
