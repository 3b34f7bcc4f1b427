import { type CodeEvent, isUserEvent } from './code-log';
import { MINUTE_MS, SECOND_MS } from './duration';

export const CYCLE_MS = 2 * MINUTE_MS;
/** A shock this early in a cycle belongs to the rhythm check that opened it. */
const SHOCK_GRACE_MS = 30 * SECOND_MS;

/** What a list of events amounts to. Every time counts from the start of the log. */
export interface CodeStatus {
  cycleNumber: number;
  cycleStartMs: number;
  /** Whether the current cycle began because the previous one ran out. */
  followsCycleEnd: boolean;
  arrestStartMs: number;
  /** Null during an arrest. */
  roscMs: number | null;
  lastAdrenalineMs: number | null;
  lastUserEventMs: number;
  shockCount: number;
  adrenalineCount: number;
  amiodaroneCount: number;
}

export const INITIAL_STATUS: CodeStatus = {
  cycleNumber: 1,
  cycleStartMs: 0,
  followsCycleEnd: false,
  arrestStartMs: 0,
  roscMs: null,
  lastAdrenalineMs: null,
  lastUserEventMs: 0,
  shockCount: 0,
  adrenalineCount: 0,
  amiodaroneCount: 0,
};

function getChanges(status: CodeStatus, { type, elapsedMs }: CodeEvent): Partial<CodeStatus> {
  const sameCycle = { cycleStartMs: elapsedMs, followsCycleEnd: type === 'cycleEnd' };
  const nextCycle = { ...sameCycle, cycleNumber: status.cycleNumber + 1 };
  switch (type) {
    case 'shock': {
      const endsCycle = status.roscMs === null && elapsedMs - status.cycleStartMs > SHOCK_GRACE_MS;
      return { ...(endsCycle ? nextCycle : sameCycle), shockCount: status.shockCount + 1 };
    }
    case 'adrenaline':
      return { lastAdrenalineMs: elapsedMs, adrenalineCount: status.adrenalineCount + 1 };
    case 'amiodarone':
      return { amiodaroneCount: status.amiodaroneCount + 1 };
    case 'rosc':
      return { roscMs: elapsedMs };
    case 'rearrest':
      return { ...nextCycle, roscMs: null, arrestStartMs: elapsedMs };
    case 'cycleEnd':
      return nextCycle;
    case 'note':
    case 'abandoned':
      return {};
  }
}

export function applyEvent(status: CodeStatus, event: CodeEvent): CodeStatus {
  const lastUserEventMs = isUserEvent(event) ? event.elapsedMs : status.lastUserEventMs;
  return { ...status, ...getChanges(status, event), lastUserEventMs };
}

export function deriveStatus(events: readonly CodeEvent[]): CodeStatus {
  return events.reduce(applyEvent, INITIAL_STATUS);
}
