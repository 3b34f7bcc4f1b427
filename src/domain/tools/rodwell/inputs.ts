import { CELL_COUNT_UNITS, createFixedUnit } from '@/domain/numbers/units';
import { PLATELETS_INPUT } from '@/domain/tool/coagulation-inputs';
import { UNUSUAL_LAB_VALUE_MESSAGE } from '@/domain/tool/common-inputs';
import type { Inputs, InputValues } from '@/domain/tool/inputs';
import { YES_NO_INPUT } from '@/domain/tool/yes-no-input';

const PERCENT_INPUT = {
  kind: 'number',
  units: createFixedUnit('%'),
  min: 0,
  max: 100,
  aboveMaxHint: 'Use a porcentagem, não a contagem absoluta.',
} as const;

export const rodwellInputs = {
  ageHours: {
    kind: 'number',
    heading: 'Recém-nascido',
    label: 'Idade na coleta',
    shortLabel: 'Idade',
    units: [
      { label: 'horas', decimals: 0 },
      { label: 'dias', decimals: 1, conversion: { operator: '*', factor: 24 } },
    ],
    min: 0,
    max: 28 * 24,
    aboveMaxHint: 'O escore vale até os 28 dias de vida.',
  },
  birthWeightG: {
    kind: 'number',
    label: 'Peso ao nascer',
    shortLabel: 'Peso',
    units: [
      { label: 'g', decimals: 0 },
      { label: 'kg', decimals: 3, conversion: { operator: '*', factor: 1000 } },
      { label: 'lb', decimals: 2, conversion: { operator: '*', factor: 453.59237 } },
    ],
    isInteger: true,
    min: 250,
    max: 7000,
  },
  leukocytesPerMm3: {
    kind: 'number',
    heading: 'Hemograma',
    label: 'Leucócitos',
    units: CELL_COUNT_UNITS,
    isInteger: true,
    min: 100,
    max: 150_000,
    cautions: [{ below: 1000, above: 60_000, message: UNUSUAL_LAB_VALUE_MESSAGE }],
  },
  segmentedPercent: { ...PERCENT_INPUT, label: 'Segmentados' },
  bandPercent: { ...PERCENT_INPUT, label: 'Bastonetes' },
  metamyelocytePercent: { ...PERCENT_INPUT, label: 'Metamielócitos', isOptional: true },
  myelocytePercent: { ...PERCENT_INPUT, label: 'Mielócitos', isOptional: true },
  promyelocytePercent: { ...PERCENT_INPUT, label: 'Promielócitos', isOptional: true },
  plateletsPerMm3: PLATELETS_INPUT,
  degenerativeChanges: {
    ...YES_NO_INPUT,
    label: 'Alterações degenerativas',
    hint: 'Vacuolização, granulações tóxicas ou corpúsculos de Döhle em grau acentuado',
    layout: 'stacked',
  },
} as const satisfies Inputs;

export type RodwellValues = InputValues<typeof rodwellInputs>;

export const IMMATURE_KEYS = [
  'bandPercent',
  'metamyelocytePercent',
  'myelocytePercent',
  'promyelocytePercent',
] as const;
