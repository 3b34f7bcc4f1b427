import { advanceTo, buildCode, START_MS } from '@test/cpr-codes';

import { getAdrenalineStage, isIdle } from './alerts';
import { describeAdrenaline, planNotifications } from './notifications';

function listAlertSeconds({ status, elapsedMs }, expectedKind: string) {
  return planNotifications(START_MS, status, elapsedMs)
    .filter(({ kind }) => kind === expectedKind)
    .map(({ atMs }) => (atMs - START_MS) / 1000);
}

test.each([
  [179, 'waiting'],
  [180, 'due'],
  [299, 'due'],
  [300, 'overdue'],
])('%i s after the last dose, adrenaline is %s', (waitSeconds, expectedStage) => {
  const { status } = buildCode([10, 'adrenaline'], [100, 'adrenaline']);

  expect(getAdrenalineStage(status, (100 + waitSeconds) * 1000)).toBe(expectedStage);
});

test('before the first dose, the reminder shows the elapsed time', () => {
  expect(describeAdrenaline(buildCode().status, 75_000).body).toBe('Nenhuma dose · 1:15');
});

test('a new arrest keeps the pending alerts of a recent dose', () => {
  const code = buildCode([10, 'adrenaline'], [30, 'rosc'], [60, 'rearrest']);

  expect(listAlertSeconds(code, 'adrenaline')).toEqual([190, 310]);
});

test('a new arrest long after the last dose gets adrenaline alerts of its own', () => {
  const code = buildCode([10, 'adrenaline'], [30, 'rosc'], [1000, 'rearrest']);

  expect(listAlertSeconds(code, 'adrenaline')).toEqual([1180, 1300]);
});

test('plans no notification that iOS could find already past', () => {
  expect(listAlertSeconds(advanceTo(buildCode(), 119), 'cycle')[0]).toBe(240);
});

test.each([
  [1859, false],
  [1860, true],
])('at %i s, a code with its last user event at 60 s is idle: %s', (elapsedSeconds, expected) => {
  const { status, elapsedMs } = advanceTo(buildCode([60, 'note', 'IOT']), elapsedSeconds);

  expect(isIdle(status, elapsedMs)).toBe(expected);
});
