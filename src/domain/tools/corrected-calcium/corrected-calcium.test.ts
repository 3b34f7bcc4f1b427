import { getOutcome, getResult } from '@test/evaluate';

import { correctedCalciumDefinition } from './definition';

const SI_UNITS = { calciumMgDl: 'mmol/L', albuminGDl: 'g/L' };

test.each([
  ['7,8', '2,5', '9,0', 'Medido: 7,8 · Correção: +1,2'],
  ['10', '5', '9,2', 'Medido: 10,0 · Correção: −0,8'],
])('calcium %s with albumin %s gives %s', (calciumMgDl, albuminGDl, valueText, summary) => {
  expect(getResult(correctedCalciumDefinition, { calciumMgDl, albuminGDl })).toMatchObject({
    valueText,
    summary,
  });
});

test('calculates in mg/dL and displays in mmol/L', () => {
  expect(
    getResult(
      correctedCalciumDefinition,
      { calciumMgDl: '2', albuminGDl: '25' },
      { units: SI_UNITS },
    ),
  ).toMatchObject({ valueText: '2,30', unit: 'mmol/L' });
});

test.each([
  ['8,4', 'mg/dL', 'Hipocalcemia'],
  ['8,5', 'mg/dL', 'Normal'],
  ['10,5', 'mg/dL', 'Normal'],
  ['10,6', 'mg/dL', 'Hipercalcemia'],
  ['2,12', 'mmol/L', 'Hipocalcemia'],
  ['2,13', 'mmol/L', 'Normal'],
  ['2,63', 'mmol/L', 'Normal'],
  ['2,64', 'mmol/L', 'Hipercalcemia'],
])('%s %s is %s', (calciumMgDl, unitLabel, expected) => {
  const result = getResult(
    correctedCalciumDefinition,
    { calciumMgDl, albuminGDl: '4' },
    { units: { calciumMgDl: unitLabel } },
  );

  expect(result.classification.band.label).toBe(expected);
});

test('names ionized calcium as the cause of a value of 1,15', () => {
  expect(
    getOutcome(correctedCalciumDefinition, { calciumMgDl: '1,15' }).errors.calciumMgDl,
  ).toContain('não o iônico');
});
