import { createFixedUnit, type UnitOptions } from '@/domain/numbers/units';
import { SEX_INPUT } from '@/domain/tool/common-inputs';
import type { Inputs, InputValues } from '@/domain/tool/inputs';

import { METHOD_LABELS } from './strings';

/** One millimetre of paper lasts 40 ms at 25 mm/s. */
const INTERVAL_UNITS: UnitOptions = [
  { label: 'ms', decimals: 0 },
  { label: 'mm', decimals: 1, conversion: { operator: '*', factor: 40 } },
];

const UNUSUAL_VALUE_MESSAGE = 'Valor incomum. Confira a medida no traçado.';

export const qtcInputs = {
  rateSource: {
    kind: 'choice',
    layout: 'switch',
    label: 'Medida do ritmo',
    defaultValue: 'heartRate',
    options: [
      { value: 'heartRate', label: 'Pela frequência' },
      { value: 'rrInterval', label: 'Pelo intervalo RR' },
    ],
  },
  sex: SEX_INPUT,
  qtMs: {
    kind: 'number',
    label: 'Intervalo QT',
    shortLabel: 'QT',
    hint: 'Do início do QRS ao fim da onda T. A 25\u00A0mm/s, cada quadradinho (1\u00A0mm) vale 40\u00A0ms.',
    units: INTERVAL_UNITS,
    min: 160,
    max: 900,
    belowMinHint: 'Não use segundos: 0,40\u00A0s são 400\u00A0ms.',
    cautions: [{ below: 240, above: 650, message: UNUSUAL_VALUE_MESSAGE }],
  },
  heartRateBpm: {
    kind: 'number',
    label: 'Frequência cardíaca',
    shortLabel: 'FC',
    visibleWhen: { rateSource: ['heartRate'] },
    units: createFixedUnit('bpm'),
    min: 20,
    max: 250,
    cautions: [
      { below: 40, above: 150, message: 'Nesta frequência, toda correção é pouco exata.' },
    ],
  },
  rrMs: {
    kind: 'number',
    label: 'Intervalo RR',
    shortLabel: 'RR',
    visibleWhen: { rateSource: ['rrInterval'] },
    units: INTERVAL_UNITS,
    min: 240,
    max: 3000,
    belowMinHint: 'Não use segundos: 0,80\u00A0s são 800\u00A0ms.',
    cautions: [{ below: 400, above: 1500, message: UNUSUAL_VALUE_MESSAGE }],
  },
  method: {
    kind: 'choice',
    layout: 'rows',
    heading: 'Fórmulas',
    label: 'Fórmula',
    defaultValue: 'bazett',
    options: [
      { value: 'bazett', label: METHOD_LABELS.bazett, hint: 'A mais usada, de 60 a 100\u00A0bpm' },
      { value: 'fridericia', label: METHOD_LABELS.fridericia, hint: 'Melhor fora dessa faixa' },
      { value: 'framingham', label: METHOD_LABELS.framingham, hint: 'Correção linear' },
    ],
  },
} as const satisfies Inputs;

export type QtcValues = InputValues<typeof qtcInputs>;
