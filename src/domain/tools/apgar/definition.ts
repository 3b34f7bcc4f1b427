import { defineScore } from '@/domain/tool/define-score';
import type { Inputs } from '@/domain/tool/inputs';
import { createLevel, GRADED_ITEM } from '@/domain/tool/score';

import { APGAR_GUIDE } from './strings';

const MINUTES = ['1', '5', '10', '15', '20'];
const FIRST_MINUTE = '1';
const REASSURING_POINTS = 7;

function formatMinute(minute: string): string {
  return `${minute}º minuto`;
}

const inputs = {
  minute: {
    kind: 'choice',
    layout: 'switch',
    label: 'Momento',
    defaultValue: FIRST_MINUTE,
    options: MINUTES.map((value) => ({
      value,
      label: formatMinute(value),
      shortLabel: `${value}º min`,
    })),
  },
  heartRate: {
    ...GRADED_ITEM,
    label: 'Frequência cardíaca',
    shortLabel: 'FC',
    options: [
      createLevel(0, 'Ausente'),
      createLevel(1, '<\u00A0100\u00A0bpm'),
      createLevel(2, '≥\u00A0100\u00A0bpm'),
    ],
  },
  respiration: {
    ...GRADED_ITEM,
    label: 'Respiração',
    options: [
      createLevel(0, 'Ausente'),
      createLevel(1, 'Fraca ou irregular'),
      createLevel(2, 'Regular, com choro forte'),
    ],
  },
  tone: {
    ...GRADED_ITEM,
    label: 'Tônus',
    options: [
      createLevel(0, 'Flácido'),
      createLevel(1, 'Alguma flexão'),
      createLevel(2, 'Movimento ativo'),
    ],
  },
  reflexIrritability: {
    ...GRADED_ITEM,
    label: 'Irritabilidade reflexa',
    hint: 'Resposta ao estímulo tátil ou à aspiração',
    options: [
      createLevel(0, 'Ausente'),
      createLevel(1, 'Careta'),
      createLevel(2, 'Tosse, espirro ou choro'),
    ],
  },
  color: {
    ...GRADED_ITEM,
    label: 'Cor',
    options: [
      createLevel(0, 'Cianose central ou palidez'),
      createLevel(1, 'Acrocianose', { hint: 'Cianose só nas extremidades' }),
      createLevel(2, 'Rosado'),
    ],
  },
} as const satisfies Inputs;

function describeNextAssessment(minute: string, totalPoints: number): string {
  if (minute !== FIRST_MINUTE && totalPoints >= REASSURING_POINTS)
    return 'Não é preciso repetir o índice';
  const nextMinute = MINUTES[MINUTES.indexOf(minute) + 1];
  return nextMinute
    ? `Repita no ${formatMinute(nextMinute)}`
    : `O índice vai até o ${formatMinute(minute)}`;
}

export const apgarDefinition = defineScore({
  formulaVersion: 1,
  inputs,
  bands: [
    { min: 0, label: 'Baixo', severity: 'critical', rangeText: '0 a 3' },
    { min: 4, label: 'Moderadamente alterado', severity: 'warning', rangeText: '4 a 6' },
    { min: REASSURING_POINTS, label: 'Boa vitalidade', severity: 'normal', rangeText: '7 a 10' },
  ],
  guide: APGAR_GUIDE,
  exampleInputs: {
    heartRate: '2',
    respiration: '2',
    tone: '1',
    reflexIrritability: '2',
    color: '1',
  },
  describeTotal: ({ totalPoints }, { minute }) => ({
    variant: formatMinute(minute),
    summary: describeNextAssessment(minute, totalPoints),
  }),
});
