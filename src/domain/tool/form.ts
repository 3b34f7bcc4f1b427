import { formatTrimmed } from '@/domain/numbers/format-number';
import { convertFromCanonical, findUnit, type Unit, type UnitSystem } from '@/domain/numbers/units';

import type { ToolDefinition } from './definition';
import type { Input, Inputs, NumberInput } from './inputs';
import { parseQuantity } from './read-number';

/** Everything that the user has put into a tool, as text. */
export interface ToolForm {
  /** Typed text, option values, or a custom input's serialization, by input key. */
  entries: Readonly<Record<string, string>>;
  /** The label of the unit that each number input displays. */
  units: Readonly<Record<string, string>>;
  /** The label of the unit that each number was typed in, so that unit toggles cannot drift. */
  entryUnits: Readonly<Record<string, string>>;
  /** The moment that "today" and "now" refer to, in epoch milliseconds. */
  referenceTimeMs: number;
}

export function createEmptyForm(inputs: Inputs, unitSystem: UnitSystem, nowMs: number): ToolForm {
  const entries: Record<string, string> = {};
  const units: Record<string, string> = {};
  for (const [key, input] of Object.entries(inputs)) {
    if (input.kind === 'choice' && input.defaultValue) entries[key] = input.defaultValue;
    if (input.kind === 'number') {
      const siUnit = unitSystem === 'si' ? input.units.find((unit) => unit.isSi) : undefined;
      units[key] = (siUnit ?? input.units[0]).label;
    }
  }
  return { entries, units, entryUnits: units, referenceTimeMs: nowMs };
}

/** Fills the worked example in canonical units, under the variants that currentEntries select. */
export function createExampleForm(
  definition: ToolDefinition,
  nowMs: number,
  currentEntries: ToolForm['entries'] = {},
): ToolForm {
  const emptyForm = createEmptyForm(definition.inputs, 'conventional', nowMs);
  const variantEntries = Object.entries(currentEntries).filter(([key]) => key in emptyForm.entries);
  return {
    ...emptyForm,
    entries: {
      ...emptyForm.entries,
      ...definition.exampleInputs,
      ...Object.fromEntries(variantEntries),
    },
  };
}

/**
 * Applies changedEntries, which are in the displayed units. The reference time moves to nowMs
 * unless another input holds a duration that was counted back from the earlier reference time.
 */
export function setEntries(
  inputs: Inputs,
  form: ToolForm,
  changedEntries: Readonly<Record<string, string>>,
  nowMs: number,
): ToolForm {
  const changedUnits = Object.entries(form.units).filter(([key]) => key in changedEntries);
  const keepsReferenceTime = Object.entries(inputs).some(
    ([key, input]) =>
      input.kind === 'number' &&
      input.isRelativeToNow &&
      form.entries[key] &&
      !(key in changedEntries),
  );
  const clearedEntries = Object.keys(changedEntries)
    .flatMap((key) => inputs[key]?.clearsKeys ?? [])
    .map((key) => [key, '']);
  return {
    entries: { ...form.entries, ...Object.fromEntries(clearedEntries), ...changedEntries },
    units: form.units,
    entryUnits: { ...form.entryUnits, ...Object.fromEntries(changedUnits) },
    referenceTimeMs: keepsReferenceTime ? form.referenceTimeMs : nowMs,
  };
}

/** Displays the input at key, and the other inputs of its unit group, in unitLabel. */
export function setUnit(inputs: Inputs, form: ToolForm, key: string, unitLabel: string): ToolForm {
  const input = inputs[key];
  const unitGroup = input?.kind === 'number' ? input.unitGroup : undefined;
  const units = { ...form.units, [key]: unitLabel };
  for (const [otherKey, otherInput] of Object.entries(inputs)) {
    if (unitGroup && otherInput.kind === 'number' && otherInput.unitGroup === unitGroup) {
      units[otherKey] = unitLabel;
    }
  }
  return { ...form, units };
}

/** Declares that the text at key was meant in unitLabel, without converting it. */
export function reinterpretEntry(
  inputs: Inputs,
  form: ToolForm,
  key: string,
  unitLabel: string,
): ToolForm {
  return {
    ...setUnit(inputs, form, key, unitLabel),
    entryUnits: { ...form.entryUnits, [key]: unitLabel },
  };
}

export function getDisplayUnit(input: NumberInput, form: ToolForm, key: string): Unit {
  return findUnit(input.units, form.units[key]);
}

export function getEntryUnit(input: NumberInput, form: ToolForm, key: string): Unit {
  return findUnit(input.units, form.entryUnits[key]);
}

/** Returns the text that a field shows: as typed, or converted while another unit is displayed. */
export function getDisplayText(input: Input, form: ToolForm, key: string): string {
  const entry = form.entries[key] ?? '';
  if (input.kind !== 'number') return entry;
  const displayUnit = getDisplayUnit(input, form, key);
  const entryUnit = getEntryUnit(input, form, key);
  const canonicalValue = displayUnit === entryUnit ? null : parseQuantity(input, entry, entryUnit);
  if (canonicalValue === null) return entry;
  const displayValue = convertFromCanonical(canonicalValue, displayUnit);
  return formatTrimmed(displayValue, displayUnit.decimals).replaceAll('.', '');
}

export function isInputVisible(inputs: Inputs, entries: ToolForm['entries'], key: string): boolean {
  return Object.entries(inputs[key]?.visibleWhen ?? {}).every(
    ([otherKey, acceptedEntries]) =>
      acceptedEntries.includes(entries[otherKey] ?? '') &&
      isInputVisible(inputs, entries, otherKey),
  );
}

/** Whether form holds anything besides the selected variants. */
export function hasUserEntries(inputs: Inputs, form: ToolForm): boolean {
  const variantEntries = createEmptyForm(inputs, 'conventional', form.referenceTimeMs).entries;
  return Object.entries(form.entries).some(
    ([key, entry]) => entry !== '' && !(key in variantEntries),
  );
}
