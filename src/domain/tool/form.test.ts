import fc from 'fast-check';

import { burnsInputs } from '@/domain/tools/burns/inputs';
import { ldlInputs } from '@/domain/tools/ldl/inputs';

import { createEmptyForm, getDisplayText, setEntries, setUnit } from './form';

function createWeightForm(text) {
  return setEntries(
    burnsInputs,
    createEmptyForm(burnsInputs, 'conventional', 0),
    { weightKg: text },
    0,
  );
}

test('converts the displayed text when the unit is toggled', () => {
  const form = setUnit(burnsInputs, createWeightForm('70'), 'weightKg', 'lb');

  expect(getDisplayText(burnsInputs.weightKg, form, 'weightKg')).toBe('154,3');
});

test('restores any typed text when the unit is toggled back', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,3}([.,]\d{1,4})?$/), (text) => {
      const poundForm = setUnit(burnsInputs, createWeightForm(text), 'weightKg', 'lb');
      const kilogramForm = setUnit(burnsInputs, poundForm, 'weightKg', 'kg');

      expect(getDisplayText(burnsInputs.weightKg, kilogramForm, 'weightKg')).toBe(text);
    }),
    { seed: 4536, numRuns: 300 },
  );
});

test('toggles every input of a unit group together', () => {
  const form = setUnit(
    ldlInputs,
    createEmptyForm(ldlInputs, 'conventional', 0),
    'hdlMgDl',
    'mmol/L',
  );

  expect(Object.values(form.units)).toEqual(['mmol/L', 'mmol/L', 'mmol/L']);
});

test('keeps kilograms under the SI setting', () => {
  expect(createEmptyForm(burnsInputs, 'si', 0).units.weightKg).toBe('kg');
});

test('counts a duration back from the moment that it was typed, whatever is edited later', () => {
  const timedForm = setEntries(
    burnsInputs,
    createWeightForm('70'),
    { timeSinceBurnHours: '2' },
    1000,
  );

  expect(setEntries(burnsInputs, timedForm, { fluidGivenMl: '500' }, 9000).referenceTimeMs).toBe(
    1000,
  );
});
