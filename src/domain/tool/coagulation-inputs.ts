import { CELL_COUNT_UNITS, createFixedUnit } from '@/domain/numbers/units';

import { UNUSUAL_LAB_VALUE_MESSAGE } from './common-inputs';
import type { NumberInput } from './inputs';

export const INR_INPUT = {
  kind: 'number',
  label: 'INR',
  units: createFixedUnit('', 2),
  min: 0.5,
  max: 20,
  aboveMaxHint: 'Use o INR (RNI), não a atividade de protrombina.',
  cautions: [
    { above: 9, message: 'Valor incomum. Confira se é o INR, e não o tempo em segundos.' },
  ],
} as const satisfies NumberInput;

export const PLATELETS_INPUT = {
  kind: 'number',
  label: 'Plaquetas',
  units: CELL_COUNT_UNITS,
  isInteger: true,
  min: 1000,
  max: 2_000_000,
  cautions: [{ below: 5000, above: 1_000_000, message: UNUSUAL_LAB_VALUE_MESSAGE }],
} as const satisfies NumberInput;
