import { removeFloatError } from './rounding';

export type UnitSystem = 'conventional' | 'si';

export interface Unit {
  /** Shown beside values and stored with saved calculations. Empty for a ratio. */
  label: string;
  /** Decimals of a value that was converted into this unit. */
  decimals: number;
  /** Turns a value in this unit into the canonical unit. The canonical unit has none. */
  conversion?: { operator: '*' | '/'; factor: number };
  /** Whether the "SI" setting selects this unit. */
  isSi?: boolean;
}

/** The canonical unit, followed by the alternatives that the field offers. */
export type UnitOptions = readonly [Unit, ...Unit[]];

export function convertToCanonical(value: number, { conversion }: Unit): number {
  if (!conversion) return value;
  const { operator, factor } = conversion;
  return removeFloatError(operator === '*' ? value * factor : value / factor);
}

export function convertFromCanonical(canonicalValue: number, { conversion }: Unit): number {
  if (!conversion) return canonicalValue;
  const { operator, factor } = conversion;
  return removeFloatError(operator === '*' ? canonicalValue / factor : canonicalValue * factor);
}

/** Returns the unit labelled unitLabel, or the canonical unit when units has no such label. */
export function findUnit(units: UnitOptions, unitLabel: string | undefined): Unit {
  return units.find((unit) => unit.label === unitLabel) ?? units[0];
}

/** Declares a quantity that has one unit only. */
export function createFixedUnit(label: string, decimals = 0): UnitOptions {
  return [{ label, decimals }];
}

export const WEIGHT_UNITS: UnitOptions = [
  { label: 'kg', decimals: 2 },
  { label: 'lb', decimals: 1, conversion: { operator: '*', factor: 0.45359237 } },
];

export const LENGTH_UNITS: UnitOptions = [
  { label: 'cm', decimals: 1 },
  { label: 'in', decimals: 1, conversion: { operator: '*', factor: 2.54 } },
];

export const CHOLESTEROL_UNITS: UnitOptions = [
  { label: 'mg/dL', decimals: 0 },
  { label: 'mmol/L', decimals: 2, conversion: { operator: '*', factor: 38.67 }, isSi: true },
];

export const TRIGLYCERIDE_UNITS: UnitOptions = [
  { label: 'mg/dL', decimals: 0 },
  { label: 'mmol/L', decimals: 2, conversion: { operator: '*', factor: 88.57 }, isSi: true },
];

export const CREATININE_UNITS: UnitOptions = [
  { label: 'mg/dL', decimals: 2 },
  { label: 'µmol/L', decimals: 1, conversion: { operator: '/', factor: 88.4 }, isSi: true },
];

export const BILIRUBIN_UNITS: UnitOptions = [
  { label: 'mg/dL', decimals: 1 },
  { label: 'µmol/L', decimals: 0, conversion: { operator: '/', factor: 17.1 }, isSi: true },
];

export const GLUCOSE_UNITS: UnitOptions = [
  { label: 'mg/dL', decimals: 0 },
  { label: 'mmol/L', decimals: 1, conversion: { operator: '/', factor: 0.0555 }, isSi: true },
];

export const CALCIUM_UNITS: UnitOptions = [
  { label: 'mg/dL', decimals: 1 },
  { label: 'mmol/L', decimals: 2, conversion: { operator: '/', factor: 0.25 }, isSi: true },
];

export const ALBUMIN_UNITS: UnitOptions = [
  { label: 'g/dL', decimals: 1 },
  { label: 'g/L', decimals: 0, conversion: { operator: '/', factor: 10 }, isSi: true },
];

export const CELL_COUNT_UNITS: UnitOptions = [
  { label: '/mm³', decimals: 0 },
  { label: 'mil/mm³', decimals: 2, conversion: { operator: '*', factor: 1000 } },
  { label: '×10⁹/L', decimals: 2, conversion: { operator: '*', factor: 1000 }, isSi: true },
];

export const LACTATE_UNITS: UnitOptions = [
  { label: 'mmol/L', decimals: 2 },
  { label: 'mg/dL', decimals: 1, conversion: { operator: '/', factor: 9.01 } },
];

export const D_DIMER_UNITS: UnitOptions = [
  { label: 'mg/L', decimals: 2 },
  { label: 'ng/mL', decimals: 0, conversion: { operator: '/', factor: 1000 } },
];

export const FIBRINOGEN_UNITS: UnitOptions = [
  { label: 'mg/dL', decimals: 0 },
  { label: 'g/L', decimals: 2, conversion: { operator: '*', factor: 100 }, isSi: true },
];

export const GAS_PRESSURE_UNITS: UnitOptions = [
  { label: 'mmHg', decimals: 0 },
  { label: 'kPa', decimals: 1, conversion: { operator: '*', factor: 7.50062 }, isSi: true },
];

export const INSPIRED_OXYGEN_UNITS: UnitOptions = [
  { label: '%', decimals: 0 },
  { label: 'fração', decimals: 2, conversion: { operator: '*', factor: 100 } },
];
