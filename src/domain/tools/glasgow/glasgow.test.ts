import { getEvaluation, getOutcome, getResult } from '@test/evaluate';
import { getBandAtTotal } from '@test/scores';

import { glasgowDefinition } from './definition';

const ENTRIES = { eye: '3', verbal: '4', motor: '6' };

test.each([
  [3, 'Grave'],
  [8, 'Grave'],
  [9, 'Moderado'],
  [12, 'Moderado'],
  [13, 'Leve'],
  [15, 'Leve'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(glasgowDefinition, totalPoints)).toBe(expectedBand);
});

test('reports the components beside the total', () => {
  expect(getResult(glasgowDefinition, ENTRIES)).toMatchObject({
    value: 13,
    unit: 'de 15',
    summary: 'O3 · V4 · M6',
  });
});

test('shows the answered components before there is a total', () => {
  const { preview } = getEvaluation(glasgowDefinition, { eye: '4' });

  expect(preview.summary).toBe('O4 · V– · M–');
});

test.each([
  [{ eye: 'NT' }, 'O(NT) V4 M6'],
  [{ verbal: 'NT' }, 'O3 V(NT) M6'],
  [{ motor: 'NT' }, 'O3 V4 M(NT)'],
  [{ variant: 'infant', infantVerbal: 'NT', infantMotor: '5' }, 'O3 V(NT) M5'],
])('has no total or band with %j', (entries, expectedText) => {
  expect(getResult(glasgowDefinition, { ...ENTRIES, ...entries })).toMatchObject({
    value: null,
    valueText: expectedText,
    classification: undefined,
  });
});

test('subtracts unreactive pupils in GCS-P only', () => {
  expect(getResult(glasgowDefinition, { ...ENTRIES, unreactivePupilCount: '2' })).toMatchObject({
    value: 13,
    summary: 'O3 · V4 · M6 · Glasgow-P 11',
  });
});

test('has no GCS-P when a component is not testable', () => {
  const result = getResult(glasgowDefinition, {
    ...ENTRIES,
    verbal: 'NT',
    unreactivePupilCount: '1',
  });

  expect(JSON.stringify(result)).not.toContain('Glasgow-P');
});

test('does not carry adult verbal and motor answers over to the infant form', () => {
  expect(getOutcome(glasgowDefinition, { ...ENTRIES, variant: 'infant' })).toEqual({
    status: 'incomplete',
    missingKeys: ['infantVerbal', 'infantMotor'],
  });
});

test('names the infant form in the result', () => {
  const entries = { variant: 'infant', eye: '4', infantVerbal: '3', infantMotor: '4' };

  expect(getResult(glasgowDefinition, entries)).toMatchObject({
    value: 11,
    variant: 'Lactente, até 2 anos',
  });
});

test.each([
  ['0', 0],
  ['1', 1],
  ['2', 1],
])(
  'with %s unreactive pupils and a mild total, gives %d warning(s)',
  (unreactivePupilCount, expectedCount) => {
    const { preview } = getEvaluation(glasgowDefinition, { ...ENTRIES, unreactivePupilCount });

    expect(preview.notices).toHaveLength(expectedCount);
  },
);
