import fc from 'fast-check';

import * as units from './units';

const alternativeUnits = Object.entries(units)
  .filter(([name]) => name.endsWith('_UNITS'))
  .map(([name, options]) => [name, options[1]]);

test.each([
  ['WEIGHT_UNITS', 100, 45.359237],
  ['LENGTH_UNITS', 10, 25.4],
  ['CHOLESTEROL_UNITS', 2, 77.34],
  ['TRIGLYCERIDE_UNITS', 2, 177.14],
  ['CREATININE_UNITS', 88.4, 1],
  ['BILIRUBIN_UNITS', 171, 10],
  ['GLUCOSE_UNITS', 5.55, 100],
  ['CALCIUM_UNITS', 2.5, 10],
  ['ALBUMIN_UNITS', 40, 4],
  ['CELL_COUNT_UNITS', 12.5, 12500],
  ['LACTATE_UNITS', 45.05, 5],
  ['D_DIMER_UNITS', 2000, 2],
  ['FIBRINOGEN_UNITS', 1.5, 150],
  ['GAS_PRESSURE_UNITS', 10, 75.0062],
  ['INSPIRED_OXYGEN_UNITS', 0.55, 55],
])('%s converts %d to %d', (name, value, expected) => {
  expect(units.convertToCanonical(value, units[name][1])).toBe(expected);
});

test.each(alternativeUnits)('%s returns to the same value after a round trip', (_name, unit) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 300000 }), (hundredths) => {
      const value = hundredths / 100;

      expect(units.convertFromCanonical(units.convertToCanonical(value, unit), unit)).toBeCloseTo(
        value,
        6,
      );
    }),
    { seed: 884, numRuns: 500 },
  );
});
