import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export const DAYS_PER_WEEK = 7;
export const DUE_AGE_DAYS = 280;

/** A date on which the gestational age is known: 0 days at the last period, or a scan's estimate. */
export interface Dating {
  source: 'lmp' | 'ultrasound';
  date: Date;
  ageDays: number;
}

export function createLmpDating(lmpDate: Date): Dating {
  return { source: 'lmp', date: lmpDate, ageDays: 0 };
}

export function createScanDating(scanDate: Date, weeks: number, days: number): Dating {
  return { source: 'ultrasound', date: scanDate, ageDays: weeks * DAYS_PER_WEEK + days };
}

/** Counts calendar days, so that the time of day and daylight saving have no effect. */
export function calculateAgeDays(dating: Dating, referenceDate: Date): number {
  return dating.ageDays + differenceInCalendarDays(referenceDate, dating.date);
}

export function calculateDateAtAge(dating: Dating, ageDays: number): Date {
  return addDays(dating.date, ageDays - dating.ageDays);
}

export function calculateDueDate(dating: Dating): Date {
  return calculateDateAtAge(dating, DUE_AGE_DAYS);
}

export function splitAge(ageDays: number): { completedWeeks: number; remainderDays: number } {
  return {
    completedWeeks: Math.floor(ageDays / DAYS_PER_WEEK),
    remainderDays: ageDays % DAYS_PER_WEEK,
  };
}
