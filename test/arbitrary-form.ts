import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';

import { formatDate, padTwoDigits } from '@/domain/dates/date-text';
import { convertFromCanonical } from '@/domain/numbers/units';

import { createForm, TEST_NOW } from './evaluate';

function createNumberArbitrary(input, unit) {
  const stepCount = 1000;
  return fc.integer({ min: 0, max: stepCount }).map((stepIndex) => {
    const canonicalValue = input.min + ((input.max - input.min) * stepIndex) / stepCount;
    return convertFromCanonical(canonicalValue, unit)
      .toFixed(input.isInteger ? 0 : 2)
      .replace('.', ',');
  });
}

function createEntryArbitrary(input, unit, exampleEntry) {
  const optionValues = input.options?.map(({ value }) => value);
  switch (input.kind) {
    case 'number':
      return createNumberArbitrary(input, unit);
    case 'choice':
      return fc.constantFrom(...optionValues);
    case 'checklist':
      return fc.subarray(optionValues).map((values) => values.join(',') || 'none');
    case 'boolean':
      return fc.constantFrom('true', '');
    case 'date':
      return fc
        .oneof(fc.nat(15), fc.nat(330), fc.nat(8000))
        .map((dayCount) => formatDate(subDays(TEST_NOW, dayCount)));
    case 'time':
      return fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => parts.map(padTwoDigits).join(':'));
    case 'custom':
      return fc.constant(exampleEntry);
  }
}

function createFieldArbitrary(input, exampleEntry = '') {
  const randomField = fc.constantFrom(...(input.units ?? [undefined])).chain((unit) =>
    createEntryArbitrary(input, unit, exampleEntry).map((entry) => ({
      entry,
      unitLabel: unit?.label,
    })),
  );
  const fixedEntries = [input.defaultValue ?? exampleEntry, ...(input.isOptional ? [''] : [])];
  const fixedField = fc
    .constantFrom(...fixedEntries)
    .map((entry) => ({ entry, unitLabel: input.units?.[0].label }));
  return fc.oneof(randomField, randomField, fixedField);
}

/** Generates forms whose entries span each input's range, options and units. */
export function createFormArbitrary(definition) {
  const fieldArbitraries = Object.entries(definition.inputs).map(([key, input]) =>
    createFieldArbitrary(input, definition.exampleInputs[key]).map((field) => ({ key, ...field })),
  );
  return fc.tuple(...fieldArbitraries).map((fields) => {
    const entries = Object.fromEntries(fields.map(({ key, entry }) => [key, entry]));
    const units = Object.fromEntries(
      fields
        .filter(({ unitLabel }) => unitLabel !== undefined)
        .map(({ key, unitLabel }) => [key, unitLabel]),
    );
    return createForm(definition, entries, { units });
  });
}
