import type { Severity } from '@/domain/tool/bands';

/** A saved calculation or a CPR log, as the list shows it. */
export interface SavedRecord {
  /** The route of the record's page. It is unique. */
  href: string;
  toolId: string;
  title: string;
  valueText: string;
  /** Follows valueText: a band, or the outcome of a code. */
  remark: string;
  severity: Severity;
  note: string;
  /** Null when the stored date is corrupt. */
  createdAtMs: number | null;
}

interface DayHeading {
  /** The start of the day in the local time zone, or null above the records without a date. */
  dayStartMs: number | null;
}

function getSortKey({ createdAtMs }: SavedRecord): number {
  return createdAtMs ?? Number.MAX_SAFE_INTEGER;
}

/** Records without a date come first, where the user can find and delete them. */
export function sortNewestFirst(records: readonly SavedRecord[]): SavedRecord[] {
  return [...records].sort((first, second) => getSortKey(second) - getSortKey(first));
}

export function getDayStartMs(timeMs: number): number {
  return new Date(timeMs).setHours(0, 0, 0, 0);
}

/** Inserts a heading before the first of each day's sortedRecords. */
export function groupByDay(sortedRecords: readonly SavedRecord[]): (DayHeading | SavedRecord)[] {
  const items: (DayHeading | SavedRecord)[] = [];
  let heading: DayHeading | undefined;
  for (const record of sortedRecords) {
    const dayStartMs = record.createdAtMs === null ? null : getDayStartMs(record.createdAtMs);
    if (dayStartMs !== heading?.dayStartMs) {
      heading = { dayStartMs };
      items.push(heading);
    }
    items.push(record);
  }
  return items;
}
