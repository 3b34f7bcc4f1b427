/** Each divides a minute, so a rate is always a whole number. */
export const WINDOWS_SECONDS = [15, 30, 60] as const;

/** `stopped`: the user ended the count early. `interrupted`: part of its window was not observed. */
export type AbortedStatus = 'stopped' | 'interrupted';

/** Taps, one for each heartbeat or breath, over a fixed window. */
export interface BeatCount {
  /** `empty` is a window that ended with no tap. */
  status: 'idle' | 'counting' | 'finished' | 'empty' | AbortedStatus;
  windowSeconds: number;
  startedAtMs: number;
  elapsedMs: number;
  tapCount: number;
}

/** A longer gap between two clock readings means that the app was frozen or the clock was set. */
const MAX_CLOCK_STEP_MS = 3000;

export function createIdleCount(windowSeconds: number): BeatCount {
  return { status: 'idle', windowSeconds, startedAtMs: 0, elapsedMs: 0, tapCount: 0 };
}

export function startCount(windowSeconds: number, nowMs: number): BeatCount {
  return { ...createIdleCount(windowSeconds), status: 'counting', startedAtMs: nowMs };
}

/** Moves a running count to nowMs, and ends it if its window has passed. */
export function advanceCount(count: BeatCount, nowMs: number): BeatCount {
  if (count.status !== 'counting') return count;
  const elapsedMs = nowMs - count.startedAtMs;
  const stepMs = elapsedMs - count.elapsedMs;
  if (stepMs < 0 || stepMs > MAX_CLOCK_STEP_MS) return { ...count, status: 'interrupted' };
  const windowMs = count.windowSeconds * 1000;
  if (elapsedMs <= windowMs) return { ...count, elapsedMs };
  return { ...count, status: count.tapCount > 0 ? 'finished' : 'empty', elapsedMs: windowMs };
}

/** Counts a tap at nowMs, unless it falls outside the window. */
export function addTap(count: BeatCount, nowMs: number): BeatCount {
  const current = advanceCount(count, nowMs);
  return current.status === 'counting' ? { ...current, tapCount: current.tapCount + 1 } : current;
}

/** Ends a count without a rate, unless its window had already passed at nowMs. */
export function abortCount(count: BeatCount, status: AbortedStatus, nowMs: number): BeatCount {
  const current = advanceCount(count, nowMs);
  return current.status === 'counting' ? { ...current, status } : current;
}

/** Returns null for any count but a finished one: a partial window is never extrapolated. */
export function calculateRatePerMinute({
  status,
  tapCount,
  windowSeconds,
}: BeatCount): number | null {
  return status === 'finished' ? (tapCount * 60) / windowSeconds : null;
}

export function getRemainingSeconds({ windowSeconds, elapsedMs }: BeatCount): number {
  return windowSeconds - elapsedMs / 1000;
}
