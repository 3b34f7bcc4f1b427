import { calculateRodwell } from './calculation';

/** With 20,000 leukocytes, one percent is 200 cells. */
const NORMAL_SAMPLE = {
  ageHours: 24,
  birthWeightG: 3000,
  leukocytesPerMm3: 20000,
  segmentedPercent: 50,
  immaturePercent: 0,
  plateletsPerMm3: 250000,
  hasDegenerativeChanges: false,
};

function scoreSample(changes) {
  return calculateRodwell({ ...NORMAL_SAMPLE, ...changes });
}

test.each([
  [5.9, 0],
  [6, 12],
  [17.9, 12],
  [18, 24],
  [29.9, 24],
  [30, 36],
  [41.9, 36],
  [42, 48],
  [53.9, 48],
  [54, 60],
  [65.9, 60],
  [66, 72],
  [95.9, 72],
  [96, 120],
  [672, 120],
])('an age of %d h uses the row of %d h', (ageHours, expected) => {
  expect(scoreSample({ ageHours }).row.ageHours).toBe(expected);
});

test.each([
  [0, 5000, true],
  [0, 5001, false],
  [0, 24999, false],
  [0, 25000, true],
  [12, 29999, false],
  [12, 30000, true],
  [24, 29999, false],
  [24, 30000, true],
  [36, 20999, false],
  [36, 21000, true],
  [672, 20999, false],
  [672, 21000, true],
])('at %d h, %d leukocytes score: %s', (ageHours, leukocytesPerMm3, expected) => {
  expect(scoreSample({ ageHours, leukocytesPerMm3 }).metCriteria.leukocytes).toBe(expected);
});

test.each([
  [0, 1499, 500, 6300],
  [12, 1499, 1800, 12400],
  [24, 1499, 2200, 14000],
  [36, 1499, 1800, 11600],
  [48, 1499, 1100, 9000],
  [60, 1499, 1100, 6000],
  [72, 1499, 1100, 6000],
  [120, 1499, 1100, 6000],
  [0, 1500, 1800, 5400],
  [12, 1500, 7800, 14500],
  [24, 1500, 7000, 12600],
  [36, 1500, 5400, 10600],
  [48, 1500, 3600, 8500],
  [60, 1500, 3000, 7200],
  [72, 1500, 1800, 7000],
  [120, 1500, 1800, 5400],
])(
  'at %d h and %d g, neutrophils score only outside %d to %d',
  (ageHours, birthWeightG, min, max) => {
    const results = [min - 1, min, max, max + 1].map(
      (count) =>
        scoreSample({ ageHours, birthWeightG, segmentedPercent: count / 200 }).metCriteria
          .neutrophils,
    );

    expect(results).toEqual([true, false, false, true]);
  },
);

describe.each([
  [0, 1100, 16],
  [12, 1500, 16],
  [24, 1280, 16],
  [36, 1100, 15],
  [48, 850, 13],
  [60, 600, 13],
  [72, 550, 13],
  [120, 500, 12],
])('at %d h', (ageHours, maxCount, maxPercent) => {
  test(`immature neutrophils score only above ${maxCount}`, () => {
    const results = [maxCount, maxCount + 1].map(
      (count) => scoreSample({ ageHours, immaturePercent: count / 200 }).metCriteria.immature,
    );

    expect(results).toEqual([false, true]);
  });

  test(`I/T scores only above 0.${maxPercent}`, () => {
    const results = [maxPercent, maxPercent + 0.1].map(
      (immaturePercent) =>
        scoreSample({ ageHours, immaturePercent, segmentedPercent: 100 - immaturePercent })
          .metCriteria.immatureToTotal,
    );

    expect(results).toEqual([false, true]);
  });
});

test.each([
  [14.9, 50, false],
  [15, 50, true],
  [5.1, 17, true],
  [4, 0, true],
])('I/M of %d to %d scores: %s', (immaturePercent, segmentedPercent, expected) => {
  expect(scoreSample({ immaturePercent, segmentedPercent }).metCriteria.immatureToMature).toBe(
    expected,
  );
});

test('neither ratio scores without neutrophils', () => {
  expect(scoreSample({ segmentedPercent: 0 }).metCriteria).toMatchObject({
    immatureToTotal: false,
    immatureToMature: false,
  });
});

test.each([
  [150000, 1],
  [150001, 0],
])('%d platelets give %d', (plateletsPerMm3, expected) => {
  expect(scoreSample({ plateletsPerMm3 }).totalPoints).toBe(expected);
});
