import { getEvaluation } from '@test/evaluate';
import { getBandAtTotal, getResultAtTotal } from '@test/scores';

import { woodDownesDefinition } from './definition';

function listNotices(entries) {
  return getEvaluation(woodDownesDefinition, entries).preview.notices;
}

test.each([
  [0, 'Abaixo do limiar de insuficiência iminente'],
  [4, 'Abaixo do limiar de insuficiência iminente'],
  [5, 'Insuficiência respiratória iminente'],
  [10, 'Insuficiência respiratória iminente'],
])('classifies an original total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(woodDownesDefinition, totalPoints)).toBe(expectedBand);
});

test.each([0, 3])('classifies a Ferrés total of %d with no alarm sign as Leve', (totalPoints) => {
  const entries = { variant: 'ferres', airEntry: '0', cyanosis: '0' };

  expect(getBandAtTotal(woodDownesDefinition, totalPoints, entries)).toBe('Leve');
});

test.each([
  [4, 'Moderada'],
  [7, 'Moderada'],
  [8, 'Grave'],
  [14, 'Grave'],
])('classifies a Ferrés total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(woodDownesDefinition, totalPoints, { variant: 'ferres' })).toBe(
    expectedBand,
  );
});

test.each([
  [6, false],
  [7, true],
])('names the PaCO₂ limit at an original total of %d: %s', (totalPoints, expected) => {
  expect(getResultAtTotal(woodDownesDefinition, totalPoints).summary.includes('PaCO₂')).toBe(
    expected,
  );
});

test.each([
  [{ oxygenation: '1' }, 'cianose'],
  [{ breathSounds: '2' }, 'murmúrio'],
  [{ cerebralFunction: '2' }, 'coma'],
  [{ variant: 'ferres', airEntry: '3' }, 'tórax silencioso'],
  [{ variant: 'ferres', cyanosis: '1' }, 'cianose'],
])('warns on %j before the form is complete', (entries, expectedSign) => {
  expect(listNotices(entries)).toEqual([
    { severity: 'critical', text: expect.stringContaining(expectedSign) },
  ]);
});

test('does not warn on an answer of the other form', () => {
  expect(listNotices({ variant: 'ferres', cerebralFunction: '2' })).toEqual([]);
});

test('warns in the card when a silent chest leaves the total mild', () => {
  expect(
    getResultAtTotal(woodDownesDefinition, 3, { variant: 'ferres', airEntry: '3' }).summary,
  ).toContain('sinal de alarme');
});

test.each([{ airEntry: '3' }, { cyanosis: '1' }])(
  'does not call a total of 3 mild with %j',
  (entries) => {
    expect(getBandAtTotal(woodDownesDefinition, 3, { variant: 'ferres', ...entries })).toBe(
      'Total baixo, com sinal de alarme',
    );
  },
);
