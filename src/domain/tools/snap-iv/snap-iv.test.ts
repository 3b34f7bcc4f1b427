import { getEvaluation, getOutcome, getResult } from '@test/evaluate';

import { calculateSnap } from './calculation';
import { snapDefinition } from './definition';

/** Rates the items from firstNumber on with the digits of ratings, and every other item 0. */
function createPoints(firstNumber: number, ratings: string) {
  return [...`${'0'.repeat(firstNumber - 1)}${ratings}`.padEnd(26, '0')].map(Number);
}

function createEntries(firstNumber: number, ratings: string) {
  return Object.fromEntries(
    createPoints(firstNumber, ratings).map((points, index) => [`item${index + 1}`, String(points)]),
  );
}

test('has no result until all 26 items are answered', () => {
  expect(getOutcome(snapDefinition, { ...createEntries(1, ''), item26: '' })).toEqual({
    status: 'incomplete',
    missingKeys: ['item26'],
  });
});

test.each([
  ['inattention', 1, '333331111', false],
  ['inattention', 1, '222000222', true],
  ['hyperactivity', 10, '333331111', false],
  ['hyperactivity', 10, '222000222', true],
  ['combined', 1, '333333333222220000', false],
  ['combined', 1, '222222000222222000', true],
  ['opposition', 19, '33311111', false],
  ['opposition', 19, '22000022', true],
])(
  '%s, rated from item %d as %s, meets the count rule: %s',
  (scale, firstNumber, ratings, expected) => {
    expect(calculateSnap('parent', createPoints(firstNumber, ratings))[scale].meetsCountRule).toBe(
      expected,
    );
  },
);

describe.each([
  ['parent', 'inattention', 1, '222222211', 1.78],
  ['parent', 'hyperactivity', 10, '222211111', 1.44],
  ['parent', 'combined', 1, '222222222222111111', 1.67],
  ['parent', 'opposition', 19, '22222221', 1.875],
  ['teacher', 'inattention', 1, '333333221', 2.56],
  ['teacher', 'hyperactivity', 10, '222222211', 1.78],
  ['teacher', 'combined', 1, '322222222222222221', 2],
  ['teacher', 'opposition', 19, '22211111', 1.375],
])('the %s limit of %s', (rater, scale, firstNumber, ratings, expectedMean) => {
  test(`is ${expectedMean}`, () => {
    expect(calculateSnap(rater, createPoints(1, ''))[scale].limitMeanPoints).toBeCloseTo(
      expectedMean,
      2,
    );
  });

  test('is reached by an equal mean', () => {
    expect(calculateSnap(rater, createPoints(firstNumber, ratings))[scale].reachesLimit).toBe(true);
  });

  test('is not reached with one point less', () => {
    expect(
      calculateSnap(rater, createPoints(firstNumber, ratings.slice(0, -1)))[scale].reachesLimit,
    ).toBe(false);
  });
});

test('divides each sum by the item count of its scale', () => {
  const { output } = getResult(snapDefinition, createEntries(1, '33333333311111111122211111'));

  expect(output.meanRows.map(({ valueText }) => valueText)).toEqual([
    '3,00',
    '1,00',
    '2,00',
    '1,38',
  ]);
});

test.each([
  ['333330000', '0', 'Triagem negativa'],
  ['333331000', '0', 'Média elevada'],
  ['222222000', '1', 'Triagem positiva'],
])('inattention rated %s gives %s positive subscales, "%s"', (ratings, valueText, label) => {
  expect(getResult(snapDefinition, createEntries(1, ratings))).toMatchObject({
    valueText,
    classification: { band: { label } },
  });
});

test('names the positive subscales', () => {
  expect(getResult(snapDefinition, createEntries(13, '2222222222')).summary).toBe(
    'Hiperatividade · Oposição',
  );
});

test('states on an empty form that it gives no diagnosis', () => {
  expect(getEvaluation(snapDefinition, {}).preview.summary).toBe('Não estabelece diagnóstico');
});

test('warns with the result that it gives no diagnosis', () => {
  expect(getResult(snapDefinition, createEntries(1, '')).notices).toEqual([
    { severity: 'warning', text: 'Instrumento de triagem; não estabelece diagnóstico.' },
  ]);
});

test('names the rater', () => {
  expect(getResult(snapDefinition, { ...createEntries(1, ''), rater: 'teacher' }).variant).toBe(
    'Professor',
  );
});

test('the steps add up the ratings of each subscale', () => {
  const { steps } = getResult(snapDefinition, createEntries(9, '312'));

  expect(steps[1].note.split('\n')).toEqual([
    'Desatenção:',
    '0 + 0 + 0 + 0 + 0 + 0 + 0 + 0 + 3 = 3',
    'Hiperatividade:',
    '1 + 2 + 0 + 0 + 0 + 0 + 0 + 0 + 0 = 3',
    'Oposição:',
    '0 + 0 + 0 + 0 + 0 + 0 + 0 + 0 = 0',
  ]);
});
