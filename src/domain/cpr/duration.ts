import { MINUTES_PER_HOUR, padTwoDigits } from '@/domain/dates/date-text';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;

/** Formats whole seconds as m:ss, or as h:mm:ss from one hour on. */
export function formatShortDuration(durationMs: number): string {
  const totalMinutes = Math.floor(durationMs / MINUTE_MS);
  const seconds = padTwoDigits(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  if (totalMinutes < MINUTES_PER_HOUR) return `${totalMinutes}:${seconds}`;
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  return `${hours}:${padTwoDigits(totalMinutes % MINUTES_PER_HOUR)}:${seconds}`;
}

/** Formats whole seconds as mm:ss, or as h:mm:ss from one hour on. */
export function formatDuration(durationMs: number): string {
  return formatShortDuration(durationMs).padStart('mm:ss'.length, '0');
}
