import { findBand } from '@/domain/tool/bands';
import { findDetailRow, getOutcome, getResult } from '@test/evaluate';

import { fentonDefinition } from './definition';
import { SIZE_BANDS } from './strings';

const BOY = { sex: 'male', gestationalWeeks: '32', weightG: '1800' };

const evaluateBoy = (entries) => getOutcome(fentonDefinition, { ...BOY, ...entries });
const scoreBoy = (entries) => getResult(fentonDefinition, { ...BOY, ...entries });

test('reads a week without days at its table row', () => {
  expect(scoreBoy({}).summary).toMatch('mediana 1.903');
});

test('reads day 0 halfway between two table rows', () => {
  expect(scoreBoy({ gestationalDays: '0' }).summary).toMatch('mediana 1.792');
});

test.each([
  ['22', '0', '500', 'mediana 495'],
  ['50', '0', '5800', 'mediana 5.838'],
  ['50', '', '5800', 'mediana 5.838'],
])(
  'extends the end segment to %s weeks and "%s" days',
  (gestationalWeeks, gestationalDays, weightG, expected) => {
    expect(scoreBoy({ gestationalWeeks, gestationalDays, weightG }).summary).toMatch(expected);
  },
);

test.each([
  ['22', '0', ['22', '22,5', '23,5']],
  ['22', '', ['22,5', '23,5', '24,5']],
  ['32', '3', ['31,5', '32,43', '32,5']],
  ['50', '0', ['48,5', '49,5', '50']],
])(
  'shows %s weeks and "%s" days among the table rows %j',
  (gestationalWeeks, gestationalDays, expected) => {
    const { rows } = scoreBoy({ gestationalWeeks, gestationalDays }).steps.find(
      ({ kind }) => kind === 'table',
    );

    expect(rows.map(({ label }) => label)).toEqual(expected);
  },
);

test('offers the WHO curves after 50 weeks and 0 days', () => {
  expect(evaluateBoy({ gestationalWeeks: '50', gestationalDays: '1' }).alternative.toolId).toBe(
    'growth',
  );
});

test.each(['2,5', '2.5', '2,500'])('asks for grams when the weight is "%s"', (weightG) => {
  expect(evaluateBoy({ weightG }).errors.weightG).toMatch('Digite o peso em gramas');
});

test('reads "1.903" as 1903 g', () => {
  expect(scoreBoy({ weightG: '1.903' }).value).toBe(50);
});

test.each([
  [9.9, 'PIG'],
  [10, 'AIG'],
  [90, 'AIG'],
  [90.1, 'GIG'],
])('classifies percentile %d as %s', (percentile, expected) => {
  expect(findBand(SIZE_BANDS, percentile).shortLabel).toBe(expected);
});

test('shows an extreme percentile as a bound rather than as zero', () => {
  expect(scoreBoy({ gestationalWeeks: '40', weightG: '1700' }).valueText).toMatch(/^<\s0,1$/);
});

test('states on the result card that a weight is implausible', () => {
  expect(scoreBoy({ weightG: '8100' }).summary).toMatch('improvável');
});

test('gives no score for length at 22 weeks', () => {
  const result = scoreBoy({ gestationalWeeks: '22', weightG: '500', lengthCm: '29' });

  expect(findDetailRow(result, 'Comprimento').valueText).toBe('—');
});

test('calls the classification approximate from 37 weeks', () => {
  expect(scoreBoy({ gestationalWeeks: '37', weightG: '3000' }).notices[0].text).toMatch(
    'aproximada',
  );
});
