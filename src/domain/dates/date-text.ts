import { isExists } from 'date-fns/isExists';

const DATE_PATTERN = /^(\d{1,2})[/.\-\s](\d{1,2})[/.\-\s](\d{4})$/;
const TIME_PATTERN = /^(\d{1,2})\s?[:hH.]\s?(\d{2})$/;
const UNFINISHED_DATE = /^\d{0,2}(\/\d{0,2}(\/\d{0,3})?)?$/;
const UNFINISHED_TIME = /^\d{0,2}(:\d?)?$/;
const MIN_YEAR = 1900;

export const MINUTES_PER_HOUR = 60;

/** `unfinished` text can still become valid; `nonexistent` is well formed, like 31/02/2025. */
type DateTextError = 'unfinished' | 'malformed' | 'nonexistent';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats the local calendar date as dd/mm. */
export function formatDayAndMonth(date: Date): string {
  return `${padTwoDigits(date.getDate())}/${padTwoDigits(date.getMonth() + 1)}`;
}

/** Formats the local calendar date as dd/mm/aaaa. */
export function formatDate(date: Date): string {
  return `${formatDayAndMonth(date)}/${date.getFullYear()}`;
}

/** Formats the local clock time as hh:mm. */
export function formatTime(date: Date): string {
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Inserts the slashes of dd/mm/aaaa into a run of digits. Never removes a character. */
export function applyDateMask(text: string): string {
  return text.replace(/^(\d{2})(\d{1,6})$/, '$1/$2').replace(/^(\d{2}\/\d{2})(\d{1,4})$/, '$1/$2');
}

/** Inserts the colon of hh:mm into a run of digits. Never removes a character. */
export function applyTimeMask(text: string): string {
  return text.replace(/^(\d{2})(\d{1,2})$/, '$1:$2');
}

/** Parses dd/mm/aaaa into the start of that day in the local time zone. */
export function parseDate(text: string): Date | DateTextError {
  const trimmedText = applyDateMask(text.trim());
  const match = DATE_PATTERN.exec(trimmedText);
  if (!match) return UNFINISHED_DATE.test(trimmedText) ? 'unfinished' : 'malformed';
  const [day, monthIndex, year] = [Number(match[1]), Number(match[2]) - 1, Number(match[3])];
  if (year < MIN_YEAR || !isExists(year, monthIndex, day)) return 'nonexistent';
  return new Date(year, monthIndex, day);
}

/** Parses hh:mm into minutes since midnight. */
export function parseTime(text: string): number | DateTextError {
  const trimmedText = applyTimeMask(text.trim());
  const match = TIME_PATTERN.exec(trimmedText);
  if (!match) return UNFINISHED_TIME.test(trimmedText) ? 'unfinished' : 'malformed';
  const [hours, minutes] = [Number(match[1]), Number(match[2])];
  return hours < 24 && minutes < MINUTES_PER_HOUR
    ? hours * MINUTES_PER_HOUR + minutes
    : 'nonexistent';
}
