import { getOutcome, getResult } from '@test/evaluate';

import { cardiacAxisDefinition } from './definition';

test.each([
  ['5', '5', '+49°', 'Normal'],
  ['5', '0', '0°', 'Normal'],
  ['9', '-5', '−33°', 'Desvio para a esquerda'],
  ['-5', '5', '+131°', 'Desvio para a direita'],
  ['-5', '-5', '−131°', 'Desvio extremo'],
  ['-20', '-0,3', '−179°', 'Desvio extremo'],
  ['-0,2', '-10', '−91°', 'Desvio extremo'],
  ['0', '-10', '−90°', 'Desvio para a esquerda'],
  ['10', '-5,2', '−31°', 'Desvio para a esquerda'],
  ['10', '-5', '−30°', 'Normal'],
  ['0', '10', '+90°', 'Normal'],
  ['-0,2', '10', '+91°', 'Desvio para a direita'],
  ['-10', '0', '+180°', 'Desvio para a direita'],
])('lead I %s and aVF %s give %s, %s', (leadINetMm, leadAvfNetMm, valueText, label) => {
  expect(getResult(cardiacAxisDefinition, { leadINetMm, leadAvfNetMm })).toMatchObject({
    valueText,
    classification: { band: { label } },
  });
});

test('reports an axis that rounds to −180° as +180°', () => {
  expect(
    getResult(cardiacAxisDefinition, { leadINetMm: '-20', leadAvfNetMm: '-0,1' }).valueText,
  ).toBe('+180°');
});

test.each([
  ['positive', 'positive', '', '0° a +90°', 'Normal'],
  ['positive', 'isoelectric', '', '0°', 'Normal'],
  ['positive', 'negative', 'positive', '−30° a 0°', 'Normal'],
  ['positive', 'negative', 'isoelectric', '−30°', 'Normal'],
  ['positive', 'negative', 'negative', '−90° a −30°', 'Desvio para a esquerda'],
  ['isoelectric', 'positive', '', '+90°', 'Normal'],
  ['isoelectric', 'negative', '', '−90°', 'Desvio para a esquerda'],
  ['negative', 'positive', '', '+90° a +180°', 'Desvio para a direita'],
  ['negative', 'isoelectric', '', '+180°', 'Desvio para a direita'],
  ['negative', 'negative', '', '−180° a −90°', 'Desvio extremo'],
])(
  'lead I %s, aVF %s and lead II "%s" give %s, %s',
  (leadIPolarity, leadAvfPolarity, leadIIPolarity, valueText, label) => {
    const entries = { method: 'quadrant', leadIPolarity, leadAvfPolarity, leadIIPolarity };

    expect(getResult(cardiacAxisDefinition, entries)).toMatchObject({
      valueText,
      classification: { band: { label } },
    });
  },
);

test('asks for lead II when lead I is positive and aVF is negative', () => {
  const entries = { method: 'quadrant', leadIPolarity: 'positive', leadAvfPolarity: 'negative' };

  expect(getOutcome(cardiacAxisDefinition, entries).missingKeys).toEqual(['leadIIPolarity']);
});

test.each([
  { leadINetMm: '0', leadAvfNetMm: '0' },
  { method: 'quadrant', leadIPolarity: 'isoelectric', leadAvfPolarity: 'isoelectric' },
])('%j is indeterminate and has no band', (entries) => {
  const { valueText, classification } = getResult(cardiacAxisDefinition, entries);

  expect([valueText, classification]).toEqual(['Indeterminado', undefined]);
});
