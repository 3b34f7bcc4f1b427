import { type CodeEvent, type CodeEventType, UNKNOWN_PATIENT } from '@/domain/cpr/code-log';
import { addEvent, advanceCode, createCode, type RunningCode } from '@/domain/cpr/running-code';

import { TEST_NOW } from './evaluate';

/** 08/01/2027 09:41:00. */
export const START_MS = TEST_NOW.getTime();

export function advanceTo(code: RunningCode, elapsedSeconds: number) {
  return advanceCode(code, START_MS + elapsedSeconds * 1000);
}

/** Starts a code and logs each event at its time. */
export function buildCode(
  ...events: [elapsedSeconds: number, type: CodeEventType, text?: string][]
) {
  return events.reduce(
    (code, [elapsedSeconds, type, text]) => addEvent(advanceTo(code, elapsedSeconds), type, text),
    createCode('code', START_MS, UNKNOWN_PATIENT),
  );
}

/** Formats each event as "type@seconds". */
export function formatEvents(events: readonly CodeEvent[]) {
  return events.map(({ type, elapsedMs }) => `${type}@${elapsedMs / 1000}`);
}
