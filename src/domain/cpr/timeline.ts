import type { CodeEvent } from './code-log';
import { applyEvent, type CodeStatus, INITIAL_STATUS } from './status';
import { STRINGS } from './strings';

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
      return `${STRINGS.treatments.shock} ${status.shockCount + 1}`;
    case 'adrenaline':
    case 'amiodarone':
      return `${STRINGS.treatments[event.type]} · ${STRINGS.describeDoseNumber(status[`${event.type}Count`] + 1)}`;
    case 'cycleEnd':
      return STRINGS.describeCycleEnd(status.cycleNumber);
    case 'note':
      return STRINGS.describeNote(event.text.replace(/\s+/g, ' '));
    default:
      return STRINGS.events[event.type];
  }
}

/** Lists the start and then every event, oldest first. */
export function buildTimeline(events: readonly CodeEvent[]): TimelineEntry[] {
  const entries: TimelineEntry[] = [{ event: null, elapsedMs: 0, label: STRINGS.events.start }];
  let status = INITIAL_STATUS;
  for (const event of events) {
    entries.push({ event, elapsedMs: event.elapsedMs, label: describeEvent(event, status) });
    status = applyEvent(status, event);
  }
  return entries;
}
