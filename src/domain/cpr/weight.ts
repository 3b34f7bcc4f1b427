import { WEIGHT_INPUT } from '@/domain/tool/common-inputs';
import type { NumberInput } from '@/domain/tool/inputs';
import { describeRange, readNumber } from '@/domain/tool/read-number';
import type { Reading } from '@/domain/tool/reading';

import { CPR_STRINGS } from './strings';

const [KILOGRAM] = WEIGHT_INPUT.units;

const CHILD_WEIGHT_INPUT: NumberInput = {
  ...WEIGHT_INPUT,
  units: [KILOGRAM],
  max: 100,
  cautions: [
    { below: 3, message: CPR_STRINGS.lowWeightCaution },
    { above: 50, message: CPR_STRINGS.highWeightCaution },
  ],
};

export const WEIGHT_RANGE_TEXT = describeRange(CHILD_WEIGHT_INPUT, KILOGRAM);

/** Reads a child's weight in kg. */
export function readWeight(text: string): Reading<number> {
  return text.trim() === '' ? {} : readNumber(CHILD_WEIGHT_INPUT, text, KILOGRAM, KILOGRAM);
}
