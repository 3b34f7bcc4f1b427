import { getBandAtTotal, getResultAtTotal } from '@test/scores';

import { apgarDefinition } from './definition';

test.each([
  [0, 'Baixo'],
  [3, 'Baixo'],
  [4, 'Moderadamente alterado'],
  [6, 'Moderadamente alterado'],
  [7, 'Boa vitalidade'],
  [10, 'Boa vitalidade'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(apgarDefinition, totalPoints)).toBe(expectedBand);
});

test('labels the result with its minute', () => {
  expect(getResultAtTotal(apgarDefinition, 9, { minute: '5' }).variant).toBe('5º minuto');
});

test.each([
  ['1', 10, 'Repita no 5º minuto'],
  ['5', 6, 'Repita no 10º minuto'],
  ['5', 7, 'Não é preciso repetir o índice'],
  ['20', 6, 'O índice vai até o 20º minuto'],
])(
  'tells when to repeat after minute %s with a total of %d',
  (minute, totalPoints, expectedSummary) => {
    expect(getResultAtTotal(apgarDefinition, totalPoints, { minute }).summary).toBe(
      expectedSummary,
    );
  },
);
