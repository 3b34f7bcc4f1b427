import type { EndedCodeLog } from './code-log';
import { formatDuration } from './duration';
import { CPR_STRINGS } from './strings';

/** What the list shows of an ended log. A time that is corrupt is null. */
export interface CodeLogSummary extends Pick<EndedCodeLog, 'id' | 'note'> {
  startedAtMs: number | null;
  endedAtMs: number | null;
  shockCount: number;
  hasRosc: boolean;
}

/** An ended log as it is read back. */
export interface StoredCodeLog {
  summary: CodeLogSummary;
  /** Null when any part of the row is corrupt. */
  log: EndedCodeLog | null;
}

interface SummaryDescription {
  title: string;
  /** For example "14:20". */
  duration: string;
  /** For example "3 choques · RCE". */
  outcome: string;
}

export function describeCodeLogSummary(summary: CodeLogSummary): SummaryDescription {
  const { startedAtMs, endedAtMs } = summary;
  const circulation = summary.hasRosc ? CPR_STRINGS.rosc : CPR_STRINGS.noRosc;
  return {
    title: CPR_STRINGS.logTitle,
    duration:
      startedAtMs === null || endedAtMs === null ? '—' : formatDuration(endedAtMs - startedAtMs),
    outcome: `${CPR_STRINGS.describeShockCount(summary.shockCount)} · ${circulation}`,
  };
}
