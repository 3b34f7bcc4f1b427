import { listCycleAlerts } from './alerts';
import {
  type CodeEvent,
  type CodeEventType,
  type CodeLog,
  type EndedCodeLog,
  isUserEvent,
  type Patient,
} from './code-log';
import { SECOND_MS } from './duration';
import { applyEvent, type CodeStatus, deriveStatus } from './status';
import { buildTimeline, listEntries, type TimelineEntry } from './timeline';

/** A log at one moment. Only log is stored: the rest derives from it and from the clock. */
export interface RunningCode {
  log: CodeLog;
  status: CodeStatus;
  timeline: readonly TimelineEntry[];
  /** A whole number of seconds, so that every clock on the screen turns at once. */
  elapsedMs: number;
}

/** Returns the code as it stood at the last event of log. */
export function restoreCode(log: CodeLog): RunningCode {
  return {
    log,
    status: deriveStatus(log.events),
    timeline: buildTimeline(log.events),
    elapsedMs: log.events.at(-1)?.elapsedMs ?? 0,
  };
}

export function createCode(id: string, startedAtMs: number, patient: Patient): RunningCode {
  return restoreCode({ id, startedAtMs, endedAtMs: null, patient, events: [], note: '' });
}

function appendEvents(code: RunningCode, events: readonly CodeEvent[]): RunningCode {
  if (events.length === 0) return code;
  return {
    ...code,
    log: { ...code.log, events: code.log.events.concat(events) },
    status: events.reduce(applyEvent, code.status),
    timeline: code.timeline.concat(listEntries(events, code.status)),
  };
}

function logCycleEnds(code: RunningCode): RunningCode {
  const alerts = listCycleAlerts(code.status, code.elapsedMs);
  return appendEvents(
    code,
    alerts.map(({ elapsedMs }) => ({ type: 'cycleEnd', elapsedMs, text: '' })),
  );
}

/**
 * Moves code to nowMs and logs each cycle that ended meanwhile, at its own time. When the clock was
 * set back, the start moves back with it, so that the timer neither rewinds nor stalls.
 */
export function advanceCode(code: RunningCode, nowMs: number): RunningCode {
  const elapsedMs = Math.floor((nowMs - code.log.startedAtMs) / SECOND_MS) * SECOND_MS;
  return elapsedMs < code.elapsedMs
    ? { ...code, log: { ...code.log, startedAtMs: nowMs - code.elapsedMs } }
    : logCycleEnds({ ...code, elapsedMs });
}

export function addEvent(code: RunningCode, type: CodeEventType, text = ''): RunningCode {
  return appendEvents(code, [{ type, elapsedMs: code.elapsedMs, text }]);
}

/** Removes the user's last event, and logs any cycle end that the event had prevented. */
export function removeLastUserEvent(code: RunningCode): RunningCode {
  const removedIndex = code.log.events.findLastIndex(isUserEvent);
  const events = code.log.events.filter((_, index) => index !== removedIndex);
  return logCycleEnds({ ...restoreCode({ ...code.log, events }), elapsedMs: code.elapsedMs });
}

export function closeLog({ log, elapsedMs }: RunningCode): EndedCodeLog {
  return { ...log, endedAtMs: log.startedAtMs + elapsedMs };
}

/** Closes a code that was left open at the user's last event: its true end is unknown. */
export function closeAbandonedLog({ log }: RunningCode): EndedCodeLog {
  const events = log.events.slice(0, log.events.findLastIndex(isUserEvent) + 1);
  return closeLog(addEvent(restoreCode({ ...log, events }), 'abandoned'));
}
