import type { ChecklistInput, Option } from './inputs';

/** The entry of a checklist answered with "Nenhum destes". Otherwise it joins values with commas. */
export const NONE_ENTRY = 'none';

export function isValueTicked(entry: string, value: string): boolean {
  return entry.split(',').includes(value);
}

export function getTickedOptions(input: ChecklistInput, entry: string): Option[] {
  return input.options.filter((option) => isValueTicked(entry, option.value));
}

/** Returns the entry after a tap on the option toggledValue, or on NONE_ENTRY. */
export function toggleChecklistValue(
  input: ChecklistInput,
  entry: string,
  toggledValue: string,
): string {
  if (toggledValue === NONE_ENTRY) return entry === NONE_ENTRY ? '' : NONE_ENTRY;
  return input.options
    .map(({ value }) => value)
    .filter((value) => isValueTicked(entry, value) !== (value === toggledValue))
    .join(',');
}
