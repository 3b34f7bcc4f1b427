import { classifyRate, getNormalRange } from './normal-ranges';

test.each([
  ['neonate', [100, 205], [90, 160], [30, 60]],
  ['infant', [100, 190], [90, 160], [30, 53]],
  ['toddler', [98, 140], [80, 120], [22, 37]],
  ['preschool', [80, 120], [65, 100], [20, 28]],
  ['schoolAge', [75, 118], [58, 90], [18, 25]],
  ['adolescent', [60, 100], [50, 90], [12, 20]],
  ['adult', [60, 100], [60, 100], [12, 20]],
] as const)('%s has %j bpm awake, %j asleep and %j breaths', (ageGroup, ...expected) => {
  expect([
    getNormalRange('heart', ageGroup, false),
    getNormalRange('heart', ageGroup, true),
    getNormalRange('breathing', ageGroup, false),
  ]).toEqual(expected);
});

test.each([
  [59, 'Abaixo do normal'],
  [60, 'Normal'],
  [100, 'Normal'],
  [101, 'Acima do normal'],
])('%d against 60 to 100 is "%s"', (ratePerMinute, expected) => {
  expect(classifyRate(ratePerMinute, [60, 100]).band.label).toBe(expected);
});
