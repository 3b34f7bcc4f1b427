import { appendUnit } from '@/domain/numbers/format-number';

import type { Tool } from './definition';
import type { Evaluation } from './evaluate-tool';
import { createEmptyForm, type ToolForm } from './form';
import type { Inputs } from './inputs';
import { buildReport, type ToolReport } from './report';

export const MAX_NOTE_LENGTH = 500;

/** The key of `inputs` that holds the form's reference time, in ISO 8601. */
const REFERENCE_TIME_KEY = '$referenceTime';
/** Follows an input key in `units` to name the unit that the entry was typed in. */
const ENTRY_UNIT_SUFFIX = '$entry';

export interface SavedCalculation {
  id: string;
  toolId: string;
  formulaVersion: number;
  inputs: Record<string, string>;
  units: Record<string, string>;
  result: number | null;
  resultLabel: string;
  band: string;
  report: ToolReport;
  note: string;
  /** Epoch milliseconds. */
  createdAt: number;
  updatedAt: number;
}

export type CalculationSnapshot = Omit<SavedCalculation, 'id' | 'note' | 'createdAt' | 'updatedAt'>;

/** Counts code points, as SQLite's length() does, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function createSnapshot(
  tool: Tool,
  form: ToolForm,
  evaluation: Evaluation,
): CalculationSnapshot {
  if (evaluation.outcome.status !== 'complete') {
    throw new Error(`evaluation must be complete, received ${evaluation.outcome.status}`);
  }
  const { result } = evaluation.outcome;
  const entryUnits = Object.entries(form.entryUnits)
    .filter(([key, unitLabel]) => unitLabel !== form.units[key])
    .map(([key, unitLabel]) => [`${key}${ENTRY_UNIT_SUFFIX}`, unitLabel]);
  return {
    toolId: tool.id,
    formulaVersion: tool.getDefinition().formulaVersion,
    inputs: { ...form.entries, [REFERENCE_TIME_KEY]: new Date(form.referenceTimeMs).toISOString() },
    units: { ...form.units, ...Object.fromEntries(entryUnits) },
    result: result.value,
    resultLabel: appendUnit(result.valueText, result.unit),
    band: result.classification?.band.label ?? '',
    report: buildReport(tool, form, evaluation, result),
  };
}

/** Rebuilds the form of a saved calculation. Inputs that the tool gained later take their defaults. */
export function restoreForm(
  inputs: Inputs,
  saved: Pick<SavedCalculation, 'inputs' | 'units' | 'createdAt'>,
): ToolForm {
  const { [REFERENCE_TIME_KEY]: referenceTime = '', ...entries } = saved.inputs;
  const emptyForm = createEmptyForm(
    inputs,
    'conventional',
    Date.parse(referenceTime) || saved.createdAt,
  );
  const units: Record<string, string> = {};
  const entryUnits: Record<string, string> = {};
  for (const [key, canonicalLabel] of Object.entries(emptyForm.units)) {
    const unitLabel = saved.units[key] ?? canonicalLabel;
    units[key] = unitLabel;
    entryUnits[key] = saved.units[`${key}${ENTRY_UNIT_SUFFIX}`] ?? unitLabel;
  }
  return { ...emptyForm, entries: { ...emptyForm.entries, ...entries }, units, entryUnits };
}
