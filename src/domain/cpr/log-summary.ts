import type { EndedCodeLog } from './code-log';
import { formatDuration } from './duration';
import { CPR_STRINGS } from './strings';

export interface CodeLogSummary extends Pick<
  EndedCodeLog,
  'id' | 'startedAtMs' | 'endedAtMs' | 'note'
> {
  shockCount: number;
  hasRosc: boolean;
}

interface SummaryDescription {
  title: string;
  /** For example "14:20". */
  duration: string;
  /** For example "3 choques · RCE". */
  outcome: string;
}

export function describeCodeLogSummary(summary: CodeLogSummary): SummaryDescription {
  const circulation = summary.hasRosc ? CPR_STRINGS.rosc : CPR_STRINGS.noRosc;
  return {
    title: CPR_STRINGS.logTitle,
    duration: formatDuration(summary.endedAtMs - summary.startedAtMs),
    outcome: `${CPR_STRINGS.describeShockCount(summary.shockCount)} · ${circulation}`,
  };
}
