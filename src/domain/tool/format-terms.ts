import { formatNumber, formatTrimmed } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';

import { evaluateFormula } from './evaluate-formula';
import type { FormulaNode } from './formula';
import type { FormulaStep, FormulaTerm, StepResult } from './steps';

const DEFAULT_DECIMALS = 3;
const EXTRA_DECIMAL_COUNTS = [0, 1, 2, 3, 4, 5];

export function getTerm(terms: FormulaStep['terms'], name: string): FormulaTerm {
  const term = terms[name];
  if (!term) throw new ReferenceError(`terms has no entry for "${name}"`);
  return term;
}

function roundTerm({ value, decimals = DEFAULT_DECIMALS }: FormulaTerm, extraDecimals = 0): number {
  return roundTo(value, decimals + extraDecimals);
}

/** Returns the fewest extra decimals with which the displayed terms give the displayed result. */
export function countExtraDecimals(
  formula: FormulaNode,
  terms: FormulaStep['terms'],
  { value, decimals }: StepResult,
): number {
  function reproducesResult(extraDecimals: number): boolean {
    const recomputedValue = evaluateFormula(formula, (name) =>
      roundTerm(getTerm(terms, name), extraDecimals),
    );
    return roundTo(recomputedValue, decimals) === roundTo(value, decimals);
  }
  return EXTRA_DECIMAL_COUNTS.find(reproducesResult) ?? 0;
}

export function formatTerm(term: FormulaTerm, extraDecimals: number): string {
  const { value, decimals } = term;
  return decimals !== undefined && roundTerm(term, extraDecimals) === roundTerm(term)
    ? formatNumber(value, decimals)
    : formatTrimmed(value, (decimals ?? DEFAULT_DECIMALS) + extraDecimals);
}
