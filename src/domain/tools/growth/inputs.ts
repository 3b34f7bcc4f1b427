import { CHART_INPUT } from '@/domain/curves/chart';
import {
  CHILD_SEX_INPUT,
  GESTATIONAL_DAYS_INPUT,
  GESTATIONAL_WEEKS_INPUT,
  HEAD_CIRCUMFERENCE_INPUT,
} from '@/domain/curves/common-inputs';
import {
  createFixedUnit,
  findUnit,
  LENGTH_UNITS,
  type Unit,
  WEIGHT_UNITS,
} from '@/domain/numbers/units';
import { WEIGHT_INPUT } from '@/domain/tool/common-inputs';
import type { ToolContext } from '@/domain/tool/definition';
import type { Inputs, InputValues } from '@/domain/tool/inputs';
import { TRUE_ENTRY } from '@/domain/tool/read-input';

import type { Indicator } from './calculation';
import { INDICATOR_LABELS } from './strings';

const LENGTH_HEIGHT_INDICATORS = ['lengthHeightForAge', 'bmiForAge', 'weightForLengthHeight'];

const TYPED_AGE_INPUT = {
  kind: 'number',
  visibleWhen: { ageSource: ['typed'] },
  isInteger: true,
  min: 0,
} as const;

export const growthInputs = {
  indicator: {
    kind: 'choice',
    layout: 'switch',
    label: 'Indicador',
    defaultValue: 'weightForAge',
    options: [
      { value: 'weightForAge', label: INDICATOR_LABELS.weightForAge, shortLabel: 'Peso' },
      {
        value: 'lengthHeightForAge',
        label: INDICATOR_LABELS.lengthHeightForAge,
        shortLabel: 'Estatura',
      },
      { value: 'bmiForAge', label: INDICATOR_LABELS.bmiForAge, shortLabel: 'IMC' },
      {
        value: 'weightForLengthHeight',
        label: INDICATOR_LABELS.weightForLengthHeight,
        shortLabel: 'Peso/est.',
      },
      {
        value: 'headCircumferenceForAge',
        label: INDICATOR_LABELS.headCircumferenceForAge,
        shortLabel: 'PC',
      },
    ],
  },
  sex: CHILD_SEX_INPUT,
  ageSource: {
    kind: 'choice',
    layout: 'inline',
    label: 'Idade',
    defaultValue: 'dates',
    options: [
      { value: 'dates', label: 'Por datas' },
      { value: 'typed', label: 'Digitada' },
    ],
  },
  birthDate: { kind: 'date', label: 'Nascimento', visibleWhen: { ageSource: ['dates'] } },
  measurementDate: { kind: 'date', label: 'Medição', visibleWhen: { ageSource: ['dates'] } },
  ageYears: {
    ...TYPED_AGE_INPUT,
    label: 'Anos',
    isOptional: true,
    units: createFixedUnit(''),
    max: 25,
  },
  ageMonths: { ...TYPED_AGE_INPUT, label: 'Meses', units: createFixedUnit(''), max: 300 },
  // Required under 12 months, which buildResult enforces.
  ageDays: {
    ...TYPED_AGE_INPUT,
    label: 'Dias',
    isOptional: true,
    units: createFixedUnit(''),
    max: 365,
  },
  weightKg: {
    ...WEIGHT_INPUT,
    visibleWhen: { indicator: ['weightForAge', 'bmiForAge', 'weightForLengthHeight'] },
    min: 0.5,
    max: 250,
    aboveMaxHint: 'Se o peso está em gramas, converta: 3.200\u00A0g são 3,2\u00A0kg.',
  },
  lengthHeightCm: {
    kind: 'number',
    label: 'Estatura',
    visibleWhen: { indicator: LENGTH_HEIGHT_INDICATORS },
    units: LENGTH_UNITS,
    min: 30,
    max: 230,
    belowMinHint: 'Se a estatura está em metros, converta: 1,2\u00A0m são 120\u00A0cm.',
  },
  headCircumferenceCm: {
    ...HEAD_CIRCUMFERENCE_INPUT,
    visibleWhen: { indicator: ['headCircumferenceForAge'] },
  },
  chart: CHART_INPUT,
  measurementPosition: {
    kind: 'choice',
    layout: 'inline',
    label: 'Posição',
    isOptional: true,
    visibleWhen: { indicator: LENGTH_HEIGHT_INDICATORS },
    options: [
      { value: 'recumbent', label: 'Deitada' },
      { value: 'standing', label: 'Em pé' },
    ],
  },
  correctsPrematurity: {
    kind: 'boolean',
    label: 'Corrigir a prematuridade',
    hint: 'Nascimento antes de 37\u00A0semanas',
  },
  gestationalWeeks: {
    ...GESTATIONAL_WEEKS_INPUT,
    visibleWhen: { correctsPrematurity: [TRUE_ENTRY] },
    max: 36,
    aboveMaxHint: 'A partir de 37\u00A0semanas, a idade não é corrigida.',
  },
  gestationalDays: {
    ...GESTATIONAL_DAYS_INPUT,
    visibleWhen: { correctsPrematurity: [TRUE_ENTRY] },
  },
} as const satisfies Inputs;

export type GrowthValues = InputValues<typeof growthInputs>;

const BMI_UNIT: Unit = { label: 'kg/m²', decimals: 1 };

/** Returns the displayed unit of the measurement of indicator; with no units, the canonical one. */
export function getMeasurementUnit(indicator: Indicator, units: ToolContext['units'] = {}): Unit {
  switch (indicator) {
    case 'weightForAge':
    case 'weightForLengthHeight':
      return findUnit(WEIGHT_UNITS, units.weightKg);
    case 'lengthHeightForAge':
      return findUnit(LENGTH_UNITS, units.lengthHeightCm);
    case 'headCircumferenceForAge':
      return findUnit(LENGTH_UNITS, units.headCircumferenceCm);
    case 'bmiForAge':
      return BMI_UNIT;
  }
}
