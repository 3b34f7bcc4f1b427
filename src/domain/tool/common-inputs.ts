import {
  ALBUMIN_UNITS,
  createFixedUnit,
  CREATININE_UNITS,
  LENGTH_UNITS,
  WEIGHT_UNITS,
} from '@/domain/numbers/units';

import type { ChoiceInput, NumberInput } from './inputs';

export type Sex = 'male' | 'female';

export const SEX_INPUT = {
  kind: 'choice',
  layout: 'inline',
  label: 'Sexo',
  options: [
    { value: 'male', label: 'Masculino' },
    { value: 'female', label: 'Feminino' },
  ],
} as const satisfies ChoiceInput;

export const WEIGHT_INPUT = {
  kind: 'number',
  label: 'Peso',
  units: WEIGHT_UNITS,
  min: 1,
  max: 300,
} as const satisfies NumberInput;

export const UNUSUAL_LAB_VALUE_MESSAGE = 'Valor incomum. Confira o laudo e a unidade.';

export const ADULT_WEIGHT_INPUT = {
  ...WEIGHT_INPUT,
  min: 20,
  max: 400,
  cautions: [{ below: 35, above: 200, message: 'Peso incomum em adultos. Confira a unidade.' }],
} as const satisfies NumberInput;

export const ADULT_HEIGHT_INPUT = {
  kind: 'number',
  label: 'Altura',
  units: LENGTH_UNITS,
  min: 100,
  max: 250,
  belowMinHint: 'Não use metros: 1,70\u00A0m são 170\u00A0cm.',
  cautions: [{ below: 135, above: 210, message: 'Altura incomum em adultos. Confira a medida.' }],
} as const satisfies NumberInput;

export const CREATININE_INPUT = {
  kind: 'number',
  label: 'Creatinina',
  units: CREATININE_UNITS,
  min: 0.1,
  max: 20,
  cautions: [{ below: 0.4, above: 12, message: UNUSUAL_LAB_VALUE_MESSAGE }],
} as const satisfies NumberInput;

export const SODIUM_INPUT = {
  kind: 'number',
  label: 'Sódio',
  units: createFixedUnit('mEq/L'),
  min: 90,
  max: 200,
  cautions: [{ below: 115, above: 165, message: UNUSUAL_LAB_VALUE_MESSAGE }],
} as const satisfies NumberInput;

export const ALBUMIN_INPUT = {
  kind: 'number',
  label: 'Albumina',
  units: ALBUMIN_UNITS,
  min: 0.5,
  max: 7,
  cautions: [{ below: 1.5, above: 5.5, message: UNUSUAL_LAB_VALUE_MESSAGE }],
} as const satisfies NumberInput;
