import { WEIGHT_UNITS } from '@/domain/numbers/units';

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
