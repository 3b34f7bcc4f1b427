import { abortCount, addTap, advanceCount, calculateRatePerMinute, startCount } from './beat-count';

/** Starts a count at time 0 and applies updateCount every intervalMs up to endMs. */
function runCount({ windowSeconds = 15, intervalMs = 1000, endMs, updateCount = addTap }) {
  let count = startCount(windowSeconds, 0);
  for (let nowMs = intervalMs; nowMs <= endMs; nowMs += intervalMs)
    count = updateCount(count, nowMs);
  return count;
}

test.each([15, 30, 60])('a tap every 750 ms for %d s is 80 per minute', (windowSeconds) => {
  const count = runCount({ windowSeconds, intervalMs: 750, endMs: 61_000 });

  expect(calculateRatePerMinute(count)).toBe(80);
});

test('ignores a tap 1 ms after the window', () => {
  expect(addTap(runCount({ endMs: 15_000 }), 15_001).tapCount).toBe(15);
});

test('has no rate while it runs', () => {
  expect(calculateRatePerMinute(runCount({ endMs: 14_000 }))).toBeNull();
});

test('has no rate, rather than zero, after a window with no tap', () => {
  const count = runCount({ endMs: 16_000, updateCount: advanceCount });

  expect(calculateRatePerMinute(count)).toBeNull();
});

test('has no rate after it is stopped early', () => {
  const count = abortCount(runCount({ endMs: 14_000 }), 'stopped', 14_900);

  expect(calculateRatePerMinute(count)).toBeNull();
});

test('keeps its rate when it is stopped just after the window', () => {
  const count = abortCount(runCount({ endMs: 15_000 }), 'stopped', 15_050);

  expect(calculateRatePerMinute(count)).toBe(60);
});

test.each([
  ['backwards', 4000],
  ['past the end of the window', 20_000],
])('is interrupted when the clock jumps %s', (_direction, nowMs) => {
  expect(advanceCount(runCount({ endMs: 5000 }), nowMs).status).toBe('interrupted');
});
