import { appendUnit } from '@/domain/numbers/format-number';
import { findUnit } from '@/domain/numbers/units';

import type { Severity } from './bands';
import type { Tool } from './definition';
import type { Evaluation } from './evaluate-tool';
import { createEmptyForm, type ToolForm } from './form';
import type { Inputs } from './inputs';
import { buildReport, type ToolReport } from './report';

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

/** What the list shows of a stored row. A part that is corrupt is null. */
export interface CalculationSummary extends Pick<
  SavedCalculation,
  'id' | 'toolId' | 'resultLabel' | 'band' | 'note'
> {
  /** The tool's title when the row was saved. */
  toolTitle: string | null;
  severity: Severity;
  createdAt: number | null;
}

/** A saved calculation as it is read back. A part that is corrupt is null. */
export interface StoredCalculation extends CalculationSummary {
  formulaVersion: number;
  inputs: SavedCalculation['inputs'] | null;
  units: SavedCalculation['units'] | null;
  report: ToolReport | null;
}

/** Formats a result on one line, such as "139 mg/dL · Limítrofe". */
export function formatResultLine({
  resultLabel,
  band,
}: Pick<SavedCalculation, 'resultLabel' | 'band'>): string {
  return band ? `${resultLabel} · ${band}` : resultLabel;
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

/**
 * Rebuilds the form of a saved calculation. Inputs that the tool gained later take their defaults.
 * A number whose unit is missing or unknown stays empty, so that it is never read in another unit.
 */
export function restoreForm(
  inputs: Inputs,
  saved: Pick<SavedCalculation, 'inputs' | 'units' | 'createdAt'>,
): ToolForm {
  const { [REFERENCE_TIME_KEY]: referenceTime = '', ...savedEntries } = saved.inputs;
  const emptyForm = createEmptyForm(
    inputs,
    'conventional',
    Date.parse(referenceTime) || saved.createdAt,
  );
  const entries = { ...emptyForm.entries, ...savedEntries };
  const units = { ...emptyForm.units };
  const entryUnits = { ...emptyForm.units };
  for (const [key, input] of Object.entries(inputs)) {
    if (input.kind !== 'number') continue;
    const entryUnitLabel = saved.units[`${key}${ENTRY_UNIT_SUFFIX}`] ?? saved.units[key];
    const entryUnit = input.units.find(({ label }) => label === entryUnitLabel);
    if (entryUnit) {
      units[key] = findUnit(input.units, saved.units[key]).label;
      entryUnits[key] = entryUnit.label;
    } else {
      delete entries[key];
    }
  }
  return { ...emptyForm, entries, units, entryUnits };
}
