import type { CodeEvent } from './code-log';
import { applyEvent, type CodeStatus, INITIAL_STATUS } from './status';
import { CPR_STRINGS } from './strings';

export interface TimelineEntry {
  /** Null in the entry for the start. */
  event: CodeEvent | null;
  elapsedMs: number;
  label: string;
}

/** status is the one before event. */
function describeEvent(event: CodeEvent, status: CodeStatus): string {
  switch (event.type) {
    case 'shock':
      return `${CPR_STRINGS.treatments.shock} ${status.shockCount + 1}`;
    case 'adrenaline':
    case 'amiodarone':
      return `${CPR_STRINGS.treatments[event.type]} · ${CPR_STRINGS.describeDoseNumber(status[`${event.type}Count`] + 1)}`;
    case 'cycleEnd':
      return CPR_STRINGS.describeCycleEnd(status.cycleNumber);
    case 'note':
      return CPR_STRINGS.describeNote(event.text.replace(/\s+/g, ' '));
    default:
      return CPR_STRINGS.events[event.type];
  }
}

/** Lists an entry for each of events, which follow previousStatus. */
export function listEntries(
  events: readonly CodeEvent[],
  previousStatus: CodeStatus,
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  let status = previousStatus;
  for (const event of events) {
    entries.push({ event, elapsedMs: event.elapsedMs, label: describeEvent(event, status) });
    status = applyEvent(status, event);
  }
  return entries;
}

/** Lists the start and then every event, oldest first. */
export function buildTimeline(events: readonly CodeEvent[]): TimelineEntry[] {
  const startEntry = { event: null, elapsedMs: 0, label: CPR_STRINGS.events.start };
  return [startEntry, ...listEntries(events, INITIAL_STATUS)];
}
