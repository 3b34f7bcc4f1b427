import { evaluateTool } from '@/domain/tool/evaluate-tool';
import { createEmptyForm } from '@/domain/tool/form';

/** 08/01/2027 09:41, local time. */
export const TEST_NOW = new Date(2027, 0, 8, 9, 41);

/** Builds a form as if entries had been typed in units, a map from input key to unit label. */
export function createForm(definition, entries, { units = {}, now = TEST_NOW } = {}) {
  const emptyForm = createEmptyForm(definition.inputs, 'conventional', now.getTime());
  const allUnits = { ...emptyForm.units, ...units };
  return {
    ...emptyForm,
    entries: { ...emptyForm.entries, ...entries },
    units: allUnits,
    entryUnits: allUnits,
  };
}

export function getEvaluation(definition, entries, options?) {
  return evaluateTool(definition, createForm(definition, entries, options));
}

export function getOutcome(definition, entries, options?) {
  return getEvaluation(definition, entries, options).outcome;
}

export function getResult(definition, entries, options?) {
  const outcome = getOutcome(definition, entries, options);
  if (outcome.status !== 'complete')
    throw new Error(`Expected a complete outcome, received ${JSON.stringify(outcome)}`);
  return outcome.result;
}

export function findDetailRow(result, label: string) {
  return result.details.flatMap((group) => group.rows).find((row) => row.label === label);
}
