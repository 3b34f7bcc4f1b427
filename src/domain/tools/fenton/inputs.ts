import type { FentonMeasure } from '@/data/curves/curve-tables';
import { CHART_INPUT } from '@/domain/curves/chart';
import {
  CHILD_SEX_INPUT,
  GESTATIONAL_DAYS_INPUT,
  GESTATIONAL_WEEKS_INPUT,
  HEAD_CIRCUMFERENCE_INPUT,
} from '@/domain/curves/common-inputs';
import { createFixedUnit, findUnit, LENGTH_UNITS, type Unit } from '@/domain/numbers/units';
import type { ToolContext } from '@/domain/tool/definition';
import type { Inputs, InputValues } from '@/domain/tool/inputs';

export const fentonInputs = {
  sex: CHILD_SEX_INPUT,
  gestationalWeeks: GESTATIONAL_WEEKS_INPUT,
  gestationalDays: GESTATIONAL_DAYS_INPUT,
  weightG: {
    kind: 'number',
    label: 'Peso',
    isInteger: true,
    units: createFixedUnit('g'),
    min: 200,
    max: 9000,
    belowMinHint: 'Digite o peso em gramas: 2,5\u00A0kg são 2.500\u00A0g.',
  },
  chart: CHART_INPUT,
  lengthCm: {
    kind: 'number',
    label: 'Comprimento',
    isOptional: true,
    units: LENGTH_UNITS,
    min: 18,
    max: 75,
  },
  headCircumferenceCm: { ...HEAD_CIRCUMFERENCE_INPUT, isOptional: true, max: 55 },
} as const satisfies Inputs;

export type FentonValues = InputValues<typeof fentonInputs>;

export function getMeasureUnit(measure: FentonMeasure, units: ToolContext['units']): Unit {
  return findUnit(fentonInputs[measure].units, units[measure]);
}
