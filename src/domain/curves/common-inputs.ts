import { createFixedUnit, LENGTH_UNITS } from '@/domain/numbers/units';
import { SEX_INPUT } from '@/domain/tool/common-inputs';
import type { ChoiceInput, NumberInput } from '@/domain/tool/inputs';

export const CHILD_SEX_INPUT = {
  ...SEX_INPUT,
  options: [
    { value: 'male', label: 'Menino' },
    { value: 'female', label: 'Menina' },
  ],
} as const satisfies ChoiceInput;

export const GESTATIONAL_WEEKS_INPUT = {
  kind: 'number',
  label: 'Idade gestacional',
  shortLabel: 'Semanas',
  isInteger: true,
  units: createFixedUnit('semanas'),
  min: 22,
  max: 50,
} as const satisfies NumberInput;

export const GESTATIONAL_DAYS_INPUT = {
  kind: 'number',
  label: 'Dias adicionais',
  isOptional: true,
  isInteger: true,
  units: createFixedUnit('dias'),
  min: 0,
  max: 6,
} as const satisfies NumberInput;

export const HEAD_CIRCUMFERENCE_INPUT = {
  kind: 'number',
  label: 'Perímetro cefálico',
  shortLabel: 'PC',
  units: LENGTH_UNITS,
  min: 15,
  max: 70,
} as const satisfies NumberInput;
