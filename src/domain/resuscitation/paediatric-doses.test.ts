import { normalizeSpaces } from '@test/normalize-spaces';

import { DOSE_RULES, type DoseId } from './dose-rules';
import { describeDose, describeDoseRule } from './paediatric-doses';

const DOSES_AT_10_5_KG: [DoseId, string, string | null, string | null][] = [
  ['adrenalineArrest', '0,105 mg', '1,05 mL', '0,1 mg/mL'],
  ['adrenalineEndotracheal', '1,05 mg', '1,05 mL', '1 mg/mL'],
  ['adrenalineAnaphylaxis', '0,105 mg', '0,105 mL', '1 mg/mL'],
  ['amiodaroneArrestFirst', '52,5 mg', '1,05 mL', '50 mg/mL'],
  ['amiodaroneArrestRepeat', '52,5 mg', '1,05 mL', '50 mg/mL'],
  ['amiodaronePerfusing', '52,5 mg', '1,05 mL', '50 mg/mL'],
  ['lidocaine', '10,5 mg', '0,525 mL', '20 mg/mL'],
  ['atropine', '0,21 mg', '0,84 mL', '0,25 mg/mL'],
  ['adenosineFirst', '1,05 mg', '0,35 mL', '3 mg/mL'],
  ['adenosineSecond', '2,1 mg', '0,7 mL', '3 mg/mL'],
  ['glucoseNeonate', '2,1 g', '21 mL', '0,1 g/mL'],
  ['glucose', '5,25–10,5 g', '52,5–105 mL', '0,1 g/mL'],
  ['calciumGluconate', '630–1.050 mg', '6,3–10,5 mL', '100 mg/mL'],
  ['calciumChloride', '210 mg', '2,1 mL', '100 mg/mL'],
  ['sodiumBicarbonate', '10,5 mEq', '10,5 mL', '1 mEq/mL'],
  ['magnesiumSulfate', '262,5–525 mg', '2,63–5,25 mL', '100 mg/mL'],
  ['naloxone', '1,05 mg', '2,63 mL', '0,4 mg/mL'],
  ['midazolamIntravenous', '1,05 mg', '1,05 mL', '1 mg/mL'],
  ['midazolamIntramuscular', '2,1 mg', '0,42 mL', '5 mg/mL'],
  ['diazepam', '1,58–2,1 mg', '0,315–0,42 mL', '5 mg/mL'],
  ['fluidBolus', '105–210 mL', null, null],
  ['defibrillationFirst', '21 J', null, null],
  ['defibrillationSecond', '42 J', null, null],
  ['defibrillationSubsequent', '42–105 J', null, null],
  ['cardioversionFirst', '5–11 J', null, null],
  ['cardioversionSecond', '21 J', null, null],
];

test('has an expected dose at 10.5 kg for every rule', () => {
  expect(DOSES_AT_10_5_KG.map(([doseId]) => doseId)).toEqual(Object.keys(DOSE_RULES));
});

test.each(DOSES_AT_10_5_KG)('%s at 10.5 kg is %s (%s of %s)', (doseId, ...expected) => {
  const { doseText, volumeText, concentrationText } = describeDose(doseId, 10.5);

  expect([doseText, volumeText, concentrationText].map(normalizeSpaces)).toEqual(expected);
});

test.each<[DoseId, string, string | null]>([
  ['adrenalineArrest', '1 mg', '10 mL'],
  ['adrenalineEndotracheal', '2,5 mg', '2,5 mL'],
  ['adrenalineAnaphylaxis', '0,3 mg', '0,3 mL'],
  ['amiodaroneArrestFirst', '300 mg', '6 mL'],
  ['amiodaroneArrestRepeat', '150 mg', '3 mL'],
  ['amiodaronePerfusing', '300 mg', '6 mL'],
  ['lidocaine', '100 mg', '5 mL'],
  ['atropine', '0,5 mg', '2 mL'],
  ['adenosineFirst', '6 mg', '2 mL'],
  ['adenosineSecond', '12 mg', '4 mL'],
  ['glucose', '25 g', '250 mL'],
  ['calciumGluconate', '3.000 mg', '30 mL'],
  ['calciumChloride', '2.000 mg', '20 mL'],
  ['sodiumBicarbonate', '50 mEq', '50 mL'],
  ['magnesiumSulfate', '2.000 mg', '20 mL'],
  ['naloxone', '2 mg', '5 mL'],
  ['midazolamIntravenous', '5 mg', '5 mL'],
  ['midazolamIntramuscular', '10 mg', '2 mL'],
  ['diazepam', '10 mg', '2 mL'],
  ['defibrillationFirst', '200 J', null],
  ['defibrillationSecond', '200 J', null],
  ['defibrillationSubsequent', '200 J', null],
  ['cardioversionSecond', '200 J', null],
])('%s is limited to %s (%s)', (doseId, ...expected) => {
  const { doseText, volumeText } = describeDose(doseId, 120);

  expect([doseText, volumeText].map(normalizeSpaces)).toEqual(expected);
});

test('limits only the upper end of a range whose lower end is under the maximum', () => {
  expect(normalizeSpaces(describeDose('glucose', 33).doseText)).toBe('16,5–25 g');
});

test('raises atropine to 0.1 mg at 3 kg', () => {
  const { doseText, volumeText } = describeDose('atropine', 3);

  expect([doseText, volumeText].map(normalizeSpaces)).toEqual(['0,1 mg', '0,4 mL']);
});

test.each([
  [4, 'minimum'],
  [5, null],
  [25, null],
  [26, 'maximum'],
])('reports the limit applied to atropine at %d kg as %s', (weightKg, expected) => {
  expect(describeDose('atropine', weightKg).appliedLimit).toBe(expected);
});

test('rounds half a joule up', () => {
  expect(normalizeSpaces(describeDose('cardioversionFirst', 13).doseText)).toBe('7–13 J');
});

test.each<[DoseId, string]>([
  ['adrenalineArrest', '0,01 mg/kg'],
  ['amiodaroneArrestFirst', '5 mg/kg'],
  ['defibrillationSubsequent', '4–10 J/kg'],
  ['cardioversionFirst', '0,5–1 J/kg'],
])('describes %s without a weight as %s', (doseId, expected) => {
  expect(normalizeSpaces(describeDoseRule(doseId).perKgText)).toBe(expected);
});

test.each([0, -1, NaN, Infinity])('rejects a weight of %d kg', (weightKg) => {
  expect(() => describeDose('adrenalineArrest', weightKg)).toThrow(RangeError);
});
