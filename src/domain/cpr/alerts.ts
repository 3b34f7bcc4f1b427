import { MINUTE_MS, SECOND_MS } from './duration';
import { type CodeStatus, CYCLE_MS } from './status';

const ADRENALINE_DUE_MS = 3 * MINUTE_MS;
const ADRENALINE_OVERDUE_MS = 5 * MINUTE_MS;
/** The longest recommended pause in compressions. */
const RHYTHM_CHECK_MS = 10 * SECOND_MS;
const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

export type CodeAlert =
  | { kind: 'cycle'; elapsedMs: number; cycleNumber: number }
  | { kind: 'adrenaline'; elapsedMs: number };

export type AlertKind = CodeAlert['kind'];
type AdrenalineStage = 'waiting' | 'due' | 'overdue' | 'paused';

/** The time since the last dose or, before the first, since the current arrest began. */
export function getAdrenalineWaitMs(status: CodeStatus, elapsedMs: number): number {
  return elapsedMs - (status.lastAdrenalineMs ?? status.arrestStartMs);
}

export function getAdrenalineStage(status: CodeStatus, elapsedMs: number): AdrenalineStage {
  if (status.roscMs !== null) return 'paused';
  const waitMs = getAdrenalineWaitMs(status, elapsedMs);
  if (waitMs >= ADRENALINE_OVERDUE_MS) return 'overdue';
  return waitMs >= ADRENALINE_DUE_MS ? 'due' : 'waiting';
}

/** True while adrenaline is due or overdue. */
export function needsAdrenaline(status: CodeStatus, elapsedMs: number): boolean {
  return ['due', 'overdue'].includes(getAdrenalineStage(status, elapsedMs));
}

export function isRhythmCheckDue(status: CodeStatus, elapsedMs: number): boolean {
  const { roscMs, followsCycleEnd, cycleStartMs } = status;
  return roscMs === null && followsCycleEnd && elapsedMs - cycleStartMs < RHYTHM_CHECK_MS;
}

/** True when the user has logged nothing for so long that the code was probably left open. */
export function isIdle(status: CodeStatus, elapsedMs: number): boolean {
  return elapsedMs - status.lastUserEventMs >= IDLE_TIMEOUT_MS;
}

/** Lists the cycle ends up to untilMs that are not yet in the log. */
export function listCycleAlerts(status: CodeStatus, untilMs: number): CodeAlert[] {
  if (status.roscMs !== null) return [];
  const cycleCount = Math.floor((untilMs - status.cycleStartMs) / CYCLE_MS);
  return Array.from({ length: cycleCount }, (_, index) => ({
    kind: 'cycle',
    elapsedMs: status.cycleStartMs + (index + 1) * CYCLE_MS,
    cycleNumber: status.cycleNumber + index,
  }));
}

function listAdrenalineAlerts({
  roscMs,
  lastAdrenalineMs,
  arrestStartMs,
}: CodeStatus): CodeAlert[] {
  if (roscMs !== null) return [];
  // When both of a dose's alerts fell during ROSC, the new arrest gets alerts of its own.
  const hasRecentDose =
    lastAdrenalineMs !== null && lastAdrenalineMs + ADRENALINE_OVERDUE_MS > arrestStartMs;
  const originMs = hasRecentDose ? lastAdrenalineMs : arrestStartMs;
  return [ADRENALINE_DUE_MS, ADRENALINE_OVERDUE_MS].map((delayMs) => ({
    kind: 'adrenaline',
    elapsedMs: originMs + delayMs,
  }));
}

/** Lists the alerts later than afterMs and no later than untilMs, earliest first. */
export function listAlerts(status: CodeStatus, afterMs: number, untilMs: number): CodeAlert[] {
  return [...listAdrenalineAlerts(status), ...listCycleAlerts(status, untilMs)]
    .filter(({ elapsedMs }) => elapsedMs > afterMs && elapsedMs <= untilMs)
    .sort((first, second) => first.elapsedMs - second.elapsedMs);
}
