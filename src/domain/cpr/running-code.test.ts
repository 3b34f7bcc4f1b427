import fc from 'fast-check';

import { advanceTo, buildCode, formatEvents, START_MS } from '@test/cpr-codes';

import { addEvent, closeAbandonedLog, removeLastUserEvent, restoreCode } from './running-code';

test('logs no cycle end before 2 minutes', () => {
  expect(advanceTo(buildCode(), 119.9).log.events).toEqual([]);
});

test('logs each missed cycle end once, at its own time', () => {
  const code = advanceTo(advanceTo(buildCode(), 400), 401);

  expect(formatEvents(code.log.events)).toEqual(['cycleEnd@120', 'cycleEnd@240', 'cycleEnd@360']);
});

test('a shock starts a new 2-minute cycle', () => {
  const code = advanceTo(buildCode([70, 'shock']), 200);

  expect(formatEvents(code.log.events)).toEqual(['shock@70', 'cycleEnd@190']);
});

test.each([
  { shockSeconds: 130, expectedNumber: 2 },
  { shockSeconds: 230, expectedNumber: 3 },
])('a shock at $shockSeconds s opens cycle $expectedNumber', ({ shockSeconds, expectedNumber }) => {
  expect(buildCode([shockSeconds, 'shock']).status.cycleNumber).toBe(expectedNumber);
});

test('cycles stop at ROSC and count again from a new arrest', () => {
  const code = advanceTo(buildCode([100, 'rosc'], [500, 'rearrest']), 700);

  expect(formatEvents(code.log.events)).toEqual(['rosc@100', 'rearrest@500', 'cycleEnd@620']);
});

test('undoing a shock restores the cycle end that it prevented', () => {
  const code = removeLastUserEvent(advanceTo(buildCode([115, 'shock']), 125));

  expect(formatEvents(code.log.events)).toEqual(['cycleEnd@120']);
});

test('undo removes the last event of the user, not a later cycle end', () => {
  const code = advanceTo(buildCode([10, 'adrenaline'], [20, 'amiodarone']), 125);

  expect(formatEvents(removeLastUserEvent(code).log.events)).toEqual([
    'adrenaline@10',
    'cycleEnd@120',
  ]);
});

test('the timeline reuses the number of an undone shock', () => {
  const code = addEvent(removeLastUserEvent(buildCode([10, 'shock'], [20, 'shock'])), 'shock');

  expect(code.timeline.map(({ label }) => label)).toEqual([
    'Início da RCP',
    'Choque 1',
    'Choque 2',
  ]);
});

test('keeps counting after the clock is set back by an hour', () => {
  const setBackCode = advanceTo(advanceTo(buildCode(), 100), 100 - 3600);

  expect(advanceTo(setBackCode, 105 - 3600).elapsedMs).toBe(105_000);
});

test('a log restored under an earlier clock resumes at its last event', () => {
  const { log } = buildCode([50, 'shock']);

  expect(advanceTo(restoreCode(log), -3600).elapsedMs).toBe(50_000);
});

test('no sequence of clock readings makes the elapsed time decrease', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -5000, max: 5000 })), (readingsSeconds) => {
      let code = buildCode();
      for (const readingSeconds of readingsSeconds) {
        const previousMs = code.elapsedMs;
        code = advanceTo(code, readingSeconds);
        expect(code.elapsedMs).toBeGreaterThanOrEqual(previousMs);
      }
    }),
  );
});

test('an abandoned log ends at the last event of the user', () => {
  const log = closeAbandonedLog(advanceTo(buildCode([130, 'adrenaline']), 86_400));

  expect(log.endedAtMs).toBe(START_MS + 130_000);
  expect(formatEvents(log.events)).toEqual(['cycleEnd@120', 'adrenaline@130', 'abandoned@130']);
});
