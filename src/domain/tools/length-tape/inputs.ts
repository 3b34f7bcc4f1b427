import { LENGTH_UNITS } from '@/domain/numbers/units';
import { WEIGHT_INPUT } from '@/domain/tool/common-inputs';
import type { Inputs } from '@/domain/tool/inputs';

import { COLOR_LABELS } from './strings';
import { MAX_LENGTH_CM, ZONE_COLORS, ZONES } from './zones';

/** The length and the colour are alternatives: each is optional, and each empties the other. */
export const lengthTapeInputs = {
  lengthCm: {
    kind: 'number',
    label: 'Comprimento',
    isOptional: true,
    clearsKeys: ['color', 'greyZone', 'weightConfirmation'],
    units: LENGTH_UNITS,
    min: 46,
    max: MAX_LENGTH_CM,
    belowMinHint: 'Não use metros. A fita não cobre bebês menores.',
    aboveMaxHint: 'A fita não cobre crianças maiores.',
    cautions: [
      {
        below: ZONES.grey3.minLengthCm,
        message:
          'A fita começa em 46,8\u00A0cm: o bebê pode ter menos de 3\u00A0kg. Prefira o peso medido.',
      },
    ],
  },
  color: {
    kind: 'choice',
    layout: 'stacked',
    label: 'Cor da faixa',
    isOptional: true,
    clearsKeys: ['lengthCm', 'greyZone', 'weightConfirmation'],
    options: ZONE_COLORS.map((color) => ({ value: color, label: COLOR_LABELS[color] })),
  },
  greyZone: {
    kind: 'choice',
    layout: 'stacked',
    label: 'Peso na faixa cinza',
    visibleWhen: { color: ['grey'] },
    clearsKeys: ['weightConfirmation'],
    options: [
      { value: 'grey3', label: '3 kg' },
      { value: 'grey4', label: '4 kg' },
      { value: 'grey5', label: '5 kg' },
    ],
  },
  weightKg: {
    ...WEIGHT_INPUT,
    label: 'Peso medido',
    isOptional: true,
    clearsKeys: ['weightConfirmation'],
    max: 150,
    aboveMaxHint: 'Confira a vírgula e não use gramas.',
  },
  weightConfirmation: {
    kind: 'choice',
    layout: 'inline',
    label: 'Peso distante da faixa',
    isOptional: true,
    isSetByAction: true,
    options: [{ value: 'confirmed', label: 'confirmado' }],
  },
} as const satisfies Inputs;
