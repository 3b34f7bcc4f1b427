import type { Tool } from '@/domain/tool/definition';
import { evaluateTool } from '@/domain/tool/evaluate-tool';
import type { ToolForm } from '@/domain/tool/form';
import {
  createSnapshot,
  formatResultLine,
  restoreForm,
  type SavedCalculation,
  type StoredCalculation,
} from '@/domain/tool/saved-calculation';

export type ReopenableCalculation = StoredCalculation &
  Pick<SavedCalculation, 'inputs' | 'units' | 'createdAt'>;

export interface ReopenedCalculation {
  form: ToolForm;
  hasFormulaChanged: boolean;
  savedResult: string;
  /** Null when the saved values no longer give a result. */
  currentResult: string | null;
}

export function isReopenable(calculation: StoredCalculation): calculation is ReopenableCalculation {
  return (
    calculation.inputs !== null && calculation.units !== null && calculation.createdAt !== null
  );
}

/** Restores the form of calculation and recomputes it with the current definition of tool. */
export function reopenCalculation(
  tool: Tool,
  calculation: ReopenableCalculation,
): ReopenedCalculation {
  const definition = tool.getDefinition();
  const form = restoreForm(definition.inputs, calculation);
  const evaluation = evaluateTool(definition, form);
  const isComplete = evaluation.outcome.status === 'complete';
  return {
    form,
    hasFormulaChanged: definition.formulaVersion !== calculation.formulaVersion,
    savedResult: formatResultLine(calculation),
    currentResult: isComplete ? formatResultLine(createSnapshot(tool, form, evaluation)) : null,
  };
}
