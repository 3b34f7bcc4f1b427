import { createFixedUnit } from '@/domain/numbers/units';
import { CREATININE_INPUT, SEX_INPUT } from '@/domain/tool/common-inputs';
import type { Inputs } from '@/domain/tool/inputs';
import type { FormulaStep } from '@/domain/tool/steps';

import type { RenalPatient } from './equations';

export const RENAL_INPUTS = {
  sex: SEX_INPUT,
  ageYears: {
    kind: 'number',
    label: 'Idade',
    units: createFixedUnit('anos'),
    min: 18,
    max: 120,
    isInteger: true,
    belowMinHint: 'A equação só vale para adultos.',
    cautions: [{ above: 100, message: 'Nesta idade, a estimativa é menos exata.' }],
  },
  creatinineMgDl: CREATININE_INPUT,
} as const satisfies Inputs;

export function buildRenalTerms(
  { ageYears, creatinineMgDl }: RenalPatient,
  sexFactor: number,
): FormulaStep['terms'] {
  return {
    creatinineMgDl: {
      symbol: 'Cr',
      value: creatinineMgDl,
      // Laboratories report a creatinine of 1 as "1,0".
      decimals: Number.isInteger(creatinineMgDl) ? 1 : undefined,
      isInput: true,
    },
    ageYears: { symbol: 'idade', value: ageYears, isInput: true },
    sexFactor: { symbol: 'F', value: sexFactor },
  };
}
