import { getResult } from '@test/evaluate';
import { getBandAtTotal } from '@test/scores';

import { nihssDefinition } from './definition';

const NORMAL_ENTRIES = Object.fromEntries(
  Object.keys(nihssDefinition.inputs).map((key) => [key, '0']),
);

test.each([
  [0, 'Sem déficit mensurável'],
  [1, 'Leve'],
  [4, 'Leve'],
  [5, 'Moderado'],
  [15, 'Moderado'],
  [16, 'Moderado a grave'],
  [20, 'Moderado a grave'],
  [21, 'Grave'],
  [42, 'Grave'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(nihssDefinition, totalPoints)).toBe(expectedBand);
});

test('says that zero does not exclude stroke', () => {
  expect(getResult(nihssDefinition, NORMAL_ENTRIES).summary).toBe('Zero não exclui AVC');
});

test('keeps the total when items are not testable', () => {
  const entries = { ...NORMAL_ENTRIES, facialPalsy: '2', leftLeg: 'NT', dysarthria: 'NT' };

  expect(getResult(nihssDefinition, entries)).toMatchObject({
    value: 2,
    summary: '2 itens não testáveis, sem pontos',
  });
});

test('offers "Não testável" for items 5, 6, 7 and 10 only', () => {
  const keys = Object.entries(nihssDefinition.inputs)
    .filter(([, { options }]) => options.some(({ value }) => value === 'NT'))
    .map(([key]) => key);

  expect(keys).toEqual(['leftArm', 'rightArm', 'leftLeg', 'rightLeg', 'ataxia', 'dysarthria']);
});

test('offers the sensory and language points that coma requires', () => {
  const { notices } = getResult(nihssDefinition, { ...NORMAL_ENTRIES, consciousness: '3' });

  expect(notices[0].action.entries).toEqual({ sensory: '2', language: '3' });
});

test('has no notice when a coma is scored by the rule', () => {
  const entries = { ...NORMAL_ENTRIES, consciousness: '3', sensory: '2', language: '3' };

  expect(getResult(nihssDefinition, entries).notices).toBeUndefined();
});
