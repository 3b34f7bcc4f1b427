import { findDetailRow, getResult } from '@test/evaluate';

import { burnsDefinition } from './definition';
import { selectCoefficient } from './fluids';

/** 70 kg and 26,5%, 2 h after the burn with 500 mL given, at 09:41. */
function calculatePatient(changedEntries = {}) {
  return getResult(burnsDefinition, { ...burnsDefinition.exampleInputs, ...changedEntries });
}

function listScheduleRows(changedEntries) {
  const { rows } = calculatePatient(changedEntries).output.fluids.group;
  return rows.slice(0, -1).map(({ label, valueText, unit }) => `${label}: ${valueText} ${unit}`);
}

test('shows the coefficient and the weight beside the 24 h volume', () => {
  expect(calculatePatient().summary).toBe(
    'Parkland 4\u00A0mL · 70\u00A0kg · 7.420\u00A0mL em 24 h',
  );
});

test('spreads the rest of the first half over the hours left since the burn', () => {
  expect(listScheduleRows({})).toEqual(['Até 15:41: 535 mL/h', 'Até 07:41 de 09/01: 232 mL/h']);
});

test('gives two volumes and no deadline without the time of the burn', () => {
  expect(listScheduleRows({ timeSinceBurnHours: '', fluidGivenMl: '' })).toEqual([
    '1ª metade: 3.710 mL',
    '2ª metade: 3.710 mL',
  ]);
});

test('allows a catch-up rate of exactly twice the nominal rate', () => {
  expect(listScheduleRows({ timeSinceBurnHours: '4', fluidGivenMl: '0' })[0]).toBe(
    'Até 13:41: 928 mL/h',
  );
});

test('shows the nominal rate and the volume owed when catching up would more than double the rate', () => {
  expect(listScheduleRows({ timeSinceBurnHours: '5' }).slice(0, 2)).toEqual([
    'Até 12:41: 464 mL/h',
    'Falta da 1ª metade: 3.210 mL',
  ]);
});

test('shows the nominal rate with under one hour left', () => {
  expect(listScheduleRows({ timeSinceBurnHours: '7,5', fluidGivenMl: '3.400' })[0]).toBe(
    'Até 10:11: 464 mL/h',
  );
});

test('shows the second rate and the volume owed from 8 h', () => {
  expect(listScheduleRows({ timeSinceBurnHours: '8' })).toEqual([
    'Até 01:41 de 09/01: 232 mL/h',
    'Falta do volume de 24 h: 6.920 mL',
  ]);
});

test('shows no rate from 24 h', () => {
  expect(listScheduleRows({ timeSinceBurnHours: '24' })).toEqual([
    'Previsto nas primeiras 24 h: 7.420 mL',
  ]);
});

test('shows no rate once the whole volume has been given', () => {
  expect(listScheduleRows({ fluidGivenMl: '8000' })).toEqual(['Falta do volume de 24 h: 0 mL']);
});

test('converts a weight in pounds', () => {
  const result = getResult(
    burnsDefinition,
    { ...burnsDefinition.exampleInputs, weightKg: '100' },
    { units: { weightKg: 'lb' } },
  );

  expect(result.output.fluids.plan.totalMl).toBeCloseTo(4808.08, 2);
});

test.each([
  ['parkland', '1', undefined, undefined, 4],
  ['atls', 'adult', 'thermal', undefined, 2],
  ['atls', '15', 'chemical', undefined, 2],
  ['atls', '5', 'thermal', undefined, 3],
  ['atls', '10', 'thermal', 'child', 3],
  ['atls', '10', 'thermal', 'adult', 2],
  ['atls', '10', 'thermal', undefined, null],
  ['atls', '10', 'electrical', undefined, 4],
  ['atls', 'adult', undefined, undefined, null],
])(
  '%s in column %s, by mechanism %s and age group %s, takes %s mL',
  (protocol, ageColumn, mechanism, atlsAgeGroup, expected) => {
    expect(selectCoefficient({ protocol, ageColumn, mechanism, atlsAgeGroup })).toBe(expected);
  },
);

test.each([
  ['20', '63'],
  ['30', '71'],
  ['31', undefined],
])('a child of %s kg gets %s mL/h of maintenance fluid', (weightKg, expected) => {
  expect(
    findDetailRow(calculatePatient({ ageColumn: '5', weightKg }), 'Soro de manutenção')?.valueText,
  ).toBe(expected);
});

test.each([
  [{}, '35'],
  [{ ageColumn: '5', weightKg: '20' }, '20'],
  [{ mechanism: 'electrical' }, '70–105'],
])('the urine target with %j is %s mL/h', (changedEntries, expected) => {
  expect(findDetailRow(calculatePatient(changedEntries), 'Meta de diurese').valueText).toBe(
    expected,
  );
});

test('questions a weight that does not fit the age', () => {
  expect(calculatePatient({ ageColumn: '0' }).notices[0].text).toContain('Peso incomum');
});

test('notes that a small burn is under the threshold for formal resuscitation', () => {
  expect(calculatePatient({ marks: 'front.anteriorTrunk:1:0' }).notices[0].text).toContain(
    '20% de SCQ',
  );
});

test.each([
  ['2', [expect.stringContaining('não em litros')]],
  ['0', []],
])('checks whether an infused volume of %s was typed in litres', (fluidGivenMl, expectedTexts) => {
  expect(calculatePatient({ fluidGivenMl }).notices.map(({ text }) => text)).toEqual(expectedTexts);
});

test('calls the second rate nominal when part of the second half has been given', () => {
  expect(calculatePatient({ fluidGivenMl: '7000' }).output.fluids.group.rows[1]).toMatchObject({
    valueText: '232',
    caption: 'Vazão nominal da 2ª metade',
  });
});

test('states the unrounded area that the volume uses', () => {
  expect(calculatePatient({ marks: 'front.rightHand:1:0' }).steps[0].note).toBe(
    'A reposição usa o total sem arredondar, 1,25%.',
  );
});
