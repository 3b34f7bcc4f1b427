import { parseDate, parseTime } from '@/domain/dates/date-text';

import { getTickedOptions, NONE_ENTRY } from './checklist';
import { getDisplayUnit, getEntryUnit, type ToolForm } from './form';
import type { ChecklistInput, DateInput, Input } from './inputs';
import { readNumber } from './read-number';
import type { Reading } from './reading';
import { TOOL_STRINGS } from './strings';

/** The entry of a boolean input that is on. Off is the empty entry. */
export const TRUE_ENTRY = 'true';

function readDate(input: DateInput, entry: string, referenceTimeMs: number): Reading<Date> {
  const date = parseDate(entry);
  if (date === 'nonexistent') return { error: TOOL_STRINGS.describeNonexistentDate(entry) };
  if (typeof date === 'string') {
    return { error: TOOL_STRINGS.malformedDate, isUnfinished: date === 'unfinished' };
  }
  const isRefused = !input.allowsFuture && date.getTime() > referenceTimeMs;
  return isRefused ? { error: TOOL_STRINGS.futureDate } : { value: date };
}

function readTime(entry: string): Reading<number> {
  const minutes = parseTime(entry);
  if (minutes === 'nonexistent') return { error: TOOL_STRINGS.nonexistentTime };
  if (typeof minutes === 'number') return { value: minutes };
  return { error: TOOL_STRINGS.malformedTime, isUnfinished: minutes === 'unfinished' };
}

function readChecklist(input: ChecklistInput, entry: string): Reading<string[]> {
  const tickedValues = getTickedOptions(input, entry).map((option) => option.value);
  return tickedValues.length > 0 || entry === NONE_ENTRY ? { value: tickedValues } : {};
}

export function readInput(input: Input, form: ToolForm, key: string): Reading {
  const entry = (form.entries[key] ?? '').trim();
  if (input.kind === 'boolean') return { value: entry === TRUE_ENTRY };
  if (entry === '') return {};
  switch (input.kind) {
    case 'number':
      return readNumber(
        input,
        entry,
        getEntryUnit(input, form, key),
        getDisplayUnit(input, form, key),
      );
    case 'choice':
      return { value: input.options.find((option) => option.value === entry)?.value };
    case 'checklist':
      return readChecklist(input, entry);
    case 'date':
      return readDate(input, entry, form.referenceTimeMs);
    case 'time':
      return readTime(entry);
    case 'custom':
      return { value: input.parseEntry(entry) };
  }
}
