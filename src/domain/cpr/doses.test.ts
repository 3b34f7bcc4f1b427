import { normalizeSpaces } from '@test/normalize-spaces';

import { describeChildAdrenaline, describeNextDose, listDoseRows } from './doses';
import { readWeight } from './weight';

test.each([
  [null, null, 'adrenaline', 0, '1ª dose'],
  [null, null, 'shock', 2, '3º choque'],
  ['adult', null, 'shock', 0, '120–200 J · 1º choque'],
  ['adult', null, 'adrenaline', 4, '1 mg · 5ª dose'],
  ['adult', null, 'amiodarone', 0, '300 mg · 1ª dose'],
  ['adult', null, 'amiodarone', 1, '150 mg · 2ª dose'],
  ['adult', null, 'amiodarone', 2, 'Máximo atingido'],
  ['child', null, 'shock', 0, '2 J/kg · 1º choque'],
  ['child', null, 'adrenaline', 0, '0,01 mg/kg · 1ª dose'],
  ['child', 10.5, 'shock', 0, '21 J · 1º choque'],
  ['child', 10.5, 'shock', 1, '42 J · 2º choque'],
  ['child', 10.5, 'shock', 5, '42–105 J · 6º choque'],
  ['child', 10.5, 'adrenaline', 0, '0,105 mg · 1ª dose'],
  ['child', 40, 'amiodarone', 0, '200 mg · 1ª dose'],
  ['child', 40, 'amiodarone', 2, '150 mg · 3ª dose'],
  ['child', 40, 'amiodarone', 3, 'Máximo atingido'],
])('group %s, %s kg: %s after %i is "%s"', (group, weightKg, treatment, givenCount, expected) => {
  expect(normalizeSpaces(describeNextDose(treatment, givenCount, { group, weightKg }))).toBe(
    expected,
  );
});

test("states a child's adrenaline in mg, mL and concentration", () => {
  expect(normalizeSpaces(describeChildAdrenaline(10.5))).toBe('0,105 mg = 1,05 mL de 0,1 mg/mL');
});

test('lists no dose until a group is chosen', () => {
  expect(listDoseRows({ group: null, weightKg: null })).toEqual([]);
});

test.each(['10,5', '10.5', ' 10,50 '])('reads the weight "%s" as 10.5 kg', (text) => {
  expect(readWeight(text).value).toBe(10.5);
});

test.each(['', '0', '-5', '3500', '1,2,3', 'dez'])('reads no weight from "%s"', (text) => {
  expect(readWeight(text).value).toBeUndefined();
});
