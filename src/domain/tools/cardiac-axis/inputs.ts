import { createFixedUnit } from '@/domain/numbers/units';
import type { Inputs } from '@/domain/tool/inputs';

import { METHOD_LABELS } from './strings';

const AMPLITUDE_INPUT = {
  kind: 'number',
  visibleWhen: { method: ['degrees'] },
  units: createFixedUnit('mm', 1),
  min: -60,
  max: 60,
  cautions: [{ below: -30, above: 30, message: 'Amplitude incomum. Confira a calibração.' }],
} as const;

const POLARITY_INPUT = {
  kind: 'choice',
  layout: 'stacked',
  visibleWhen: { method: ['quadrant'] },
  options: [
    { value: 'positive', label: 'Positivo' },
    { value: 'isoelectric', label: 'Isoelétrico' },
    { value: 'negative', label: 'Negativo' },
  ],
} as const;

export const axisInputs = {
  method: {
    kind: 'choice',
    layout: 'switch',
    label: 'Método',
    defaultValue: 'degrees',
    options: [
      { value: 'degrees', label: METHOD_LABELS.degrees },
      { value: 'quadrant', label: METHOD_LABELS.quadrant },
    ],
  },
  leadINetMm: { ...AMPLITUDE_INPUT, label: 'QRS em DI' },
  leadAvfNetMm: {
    ...AMPLITUDE_INPUT,
    label: 'QRS em aVF',
    hint: 'Em cada derivação, a altura de R menos a profundidade de Q e de S. Pode ser negativo.',
  },
  leadIPolarity: { ...POLARITY_INPUT, label: 'QRS em DI' },
  leadAvfPolarity: { ...POLARITY_INPUT, label: 'QRS em aVF' },
  leadIIPolarity: {
    ...POLARITY_INPUT,
    label: 'QRS em DII',
    hint: 'Neste quadrante, DII define se há desvio.',
    visibleWhen: { leadIPolarity: ['positive'], leadAvfPolarity: ['negative'] },
  },
} as const satisfies Inputs;
