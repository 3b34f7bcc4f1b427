import type { Inputs, Option } from '@/domain/tool/inputs';
import { createLevel, GRADED_ITEM } from '@/domain/tool/score';

export const VARIANT_LABELS = { adult: 'Adulto e criança', infant: 'Lactente, até 2 anos' };

/** It has no points. Its value, like that of each level, is the component's notation. */
export const NOT_TESTABLE: Option = { value: 'NT', label: 'Não testável', badge: 'NT' };

const LOWEST_OPTIONS = [createLevel(1, 'Ausente'), NOT_TESTABLE];
const LOWEST_MOTOR_OPTIONS = [
  createLevel(3, 'Flexão anormal', { hint: 'Decorticação' }),
  createLevel(2, 'Extensão', { hint: 'Descerebração' }),
  ...LOWEST_OPTIONS,
];

const VERBAL_ITEM = {
  ...GRADED_ITEM,
  label: 'Resposta verbal',
  hint: 'Com intubação, marque “Não testável”',
};
const MOTOR_ITEM = { ...GRADED_ITEM, label: 'Resposta motora' };

export const glasgowInputs = {
  variant: {
    kind: 'choice',
    layout: 'switch',
    label: 'Versão',
    defaultValue: 'adult',
    options: [
      { value: 'adult', label: VARIANT_LABELS.adult },
      { value: 'infant', label: VARIANT_LABELS.infant },
    ],
  },
  eye: {
    ...GRADED_ITEM,
    label: 'Abertura ocular',
    options: [
      createLevel(4, 'Espontânea'),
      createLevel(3, 'Ao som'),
      createLevel(2, 'À pressão', { hint: 'Na ponta do dedo' }),
      ...LOWEST_OPTIONS,
    ],
  },
  verbal: {
    ...VERBAL_ITEM,
    visibleWhen: { variant: ['adult'] },
    options: [
      createLevel(5, 'Orientada', { hint: 'Diz nome, local e data' }),
      createLevel(4, 'Confusa', { hint: 'Conversa, com desorientação' }),
      createLevel(3, 'Palavras', { hint: 'Soltas, sem formar frases' }),
      createLevel(2, 'Sons', { hint: 'Apenas gemidos' }),
      ...LOWEST_OPTIONS,
    ],
  },
  motor: {
    ...MOTOR_ITEM,
    visibleWhen: { variant: ['adult'] },
    options: [
      createLevel(6, 'Obedece a comandos'),
      createLevel(5, 'Localiza', { hint: 'Leva a mão acima da clavícula' }),
      createLevel(4, 'Flexão normal', { hint: 'Retirada rápida' }),
      ...LOWEST_MOTOR_OPTIONS,
    ],
  },
  infantVerbal: {
    ...VERBAL_ITEM,
    visibleWhen: { variant: ['infant'] },
    options: [
      createLevel(5, 'Balbucia'),
      createLevel(4, 'Choro irritado'),
      createLevel(3, 'Chora à dor'),
      createLevel(2, 'Geme à dor'),
      ...LOWEST_OPTIONS,
    ],
  },
  infantMotor: {
    ...MOTOR_ITEM,
    visibleWhen: { variant: ['infant'] },
    options: [
      createLevel(6, 'Movimentos espontâneos'),
      createLevel(5, 'Retira ao toque'),
      createLevel(4, 'Retira à dor'),
      ...LOWEST_MOTOR_OPTIONS,
    ],
  },
  // The options have badges and no points, because they change only GCS-P and not the total.
  unreactivePupilCount: {
    ...GRADED_ITEM,
    label: 'Pupilas',
    hint: 'Reação à luz, para o Glasgow-P',
    isOptional: true,
    options: [
      { value: '0', label: 'Ambas reagem', badge: '0' },
      { value: '1', label: 'Só uma reage', badge: '−1' },
      { value: '2', label: 'Nenhuma reage', badge: '−2' },
    ],
  },
} as const satisfies Inputs;
