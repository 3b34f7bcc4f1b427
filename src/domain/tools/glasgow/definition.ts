import type { RangeBand } from '@/domain/tool/bands';
import { defineScore } from '@/domain/tool/define-score';
import type { InputValues } from '@/domain/tool/inputs';
import type { Notice, ToolResult } from '@/domain/tool/result';
import type { ScoreTally } from '@/domain/tool/score';

import { glasgowInputs, NOT_TESTABLE, VARIANT_LABELS } from './inputs';
import { GLASGOW_GUIDE } from './strings';

type GlasgowValues = Partial<InputValues<typeof glasgowInputs>>;

const BANDS: RangeBand[] = [
  { min: 3, label: 'Grave', severity: 'critical', rangeText: '3 a 8' },
  { min: 9, label: 'Moderado', severity: 'warning', rangeText: '9 a 12' },
  { min: 13, label: 'Leve', severity: 'normal', rangeText: '13 a 15' },
];

const PUPIL_NOTICE: Notice = {
  severity: 'warning',
  text: 'Pupila sem reação à luz é sinal de alarme, qualquer que seja o total.',
};

function listComponents(values: GlasgowValues): (string | undefined)[] {
  return [values.eye, values.verbal ?? values.infantVerbal, values.motor ?? values.infantMotor];
}

function formatComponents(values: GlasgowValues, separator = ' · '): string {
  const [eye, verbal, motor] = listComponents(values).map((component = '–') =>
    component === NOT_TESTABLE.value ? `(${component})` : component,
  );
  return [`O${eye}`, `V${verbal}`, `M${motor}`].join(separator);
}

function describeWithoutTotal(values: GlasgowValues): Partial<ToolResult> {
  return {
    title: 'Componentes',
    value: null,
    valueText: formatComponents(values, ' '),
    unit: undefined,
    classification: undefined,
    summary: 'Não há total com um componente não testável (NT). Registre os três separadamente.',
    steps: [
      {
        kind: 'text',
        title: 'Componentes, sem soma',
        explanation:
          'Dar 1 ponto a um componente não testável faria o paciente parecer mais grave do que está.',
        note: formatComponents(values),
      },
    ],
  };
}

/** GCS-P: Brennan, 2018. */
function describeWithPupils(
  { totalPoints, step }: ScoreTally,
  values: GlasgowValues,
): Partial<ToolResult> {
  const unreactivePupilCount = Number(values.unreactivePupilCount);
  const gcsPupilsPoints = totalPoints - unreactivePupilCount;
  return {
    summary: `${formatComponents(values)} · Glasgow-P ${gcsPupilsPoints}`,
    steps: [
      step,
      {
        kind: 'formula',
        title: 'Glasgow-P',
        explanation: 'Cada pupila que não reage à luz tira 1 ponto. Vai de 1 a 15.',
        formula: 'totalPoints - unreactivePupilCount',
        terms: {
          totalPoints: { symbol: 'total', value: totalPoints },
          unreactivePupilCount: {
            symbol: 'pupilas sem reação',
            value: unreactivePupilCount,
            isInput: true,
          },
        },
        result: { value: gcsPupilsPoints, decimals: 0 },
      },
    ],
  };
}

function describeComponents(tally: ScoreTally, values: GlasgowValues): Partial<ToolResult> {
  if (listComponents(values).includes(NOT_TESTABLE.value)) return describeWithoutTotal(values);
  if (values.unreactivePupilCount !== undefined) return describeWithPupils(tally, values);
  return { summary: formatComponents(values) };
}

export const glasgowDefinition = defineScore({
  formulaVersion: 1,
  inputs: glasgowInputs,
  bands: BANDS,
  guide: GLASGOW_GUIDE,
  exampleInputs: {
    eye: '3',
    verbal: '4',
    motor: '5',
    infantVerbal: '4',
    infantMotor: '5',
    unreactivePupilCount: '1',
  },
  buildPreview: (values) => ({
    summary: formatComponents(values),
    notices: Number(values.unreactivePupilCount) > 0 ? [PUPIL_NOTICE] : [],
  }),
  describeTotal: (tally, values) => ({
    variant: VARIANT_LABELS[values.variant],
    ...describeComponents(tally, values),
  }),
});
