import { convertFromCanonical, type Unit } from '@/domain/numbers/units';

import { getEntryUnit, type ToolForm } from './form';
import type { Inputs } from './inputs';
import type { FormulaStep, FormulaTerm } from './steps';
import { TOOL_STRINGS } from './strings';

/** Builds one step for each number that was typed in a unit other than the canonical one. */
export function buildInputConversionSteps(
  inputs: Inputs,
  form: ToolForm,
  values: Readonly<Record<string, unknown>>,
): FormulaStep[] {
  return Object.entries(inputs).flatMap(([key, input]): FormulaStep[] => {
    const canonicalValue = values[key];
    if (input.kind !== 'number' || typeof canonicalValue !== 'number') return [];
    const entryUnit = getEntryUnit(input, form, key);
    if (!entryUnit.conversion) return [];
    const [canonicalUnit] = input.units;
    const enteredValue = convertFromCanonical(canonicalValue, entryUnit);
    return [
      {
        kind: 'formula',
        title: TOOL_STRINGS.describeConversion(input.label, canonicalUnit.label),
        formula: `enteredValue ${entryUnit.conversion.operator} ${entryUnit.conversion.factor}`,
        terms: { enteredValue: { symbol: entryUnit.label, value: enteredValue, isInput: true } },
        result: {
          value: canonicalValue,
          decimals: canonicalUnit.decimals + 1,
          unit: canonicalUnit.label,
        },
      },
    ];
  });
}

/** Builds the step that converts a result, canonicalTerm, into unit. The canonical unit needs none. */
export function buildResultConversionSteps(
  label: string,
  canonicalTerm: FormulaTerm,
  unit: Unit,
): FormulaStep[] {
  if (!unit.conversion) return [];
  const inverseOperator = unit.conversion.operator === '*' ? '/' : '*';
  return [
    {
      kind: 'formula',
      title: TOOL_STRINGS.describeConversion(label, unit.label),
      formula: `canonicalTerm ${inverseOperator} ${unit.conversion.factor}`,
      terms: { canonicalTerm },
      result: {
        value: convertFromCanonical(canonicalTerm.value, unit),
        decimals: unit.decimals,
        unit: unit.label,
      },
    },
  ];
}
