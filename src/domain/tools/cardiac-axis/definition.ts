import { roundTo } from '@/domain/numbers/rounding';
import { classifyValue } from '@/domain/tool/bands';
import type { ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import type { ToolResult } from '@/domain/tool/result';

import { AXIS_BANDS } from './bands';
import { type AngleRange, calculateAxis, findAngleRange } from './calculation';
import { axisInputs } from './inputs';
import { buildDegreeSteps, buildQuadrantSteps, buildWrapStep } from './steps';
import { AXIS_GUIDE, AXIS_STRINGS, formatAngleRange, METHOD_LABELS } from './strings';

type AxisValues = InputValues<typeof axisInputs>;
type AxisResult = Omit<ToolResult<AngleRange>, 'title'>;

const INDETERMINATE_RESULT: AxisResult = {
  value: null,
  valueText: AXIS_STRINGS.indeterminate,
  summary: AXIS_STRINGS.indeterminateReason,
  steps: [
    { kind: 'text', title: AXIS_STRINGS.indeterminate, note: AXIS_STRINGS.indeterminateReason },
  ],
};

function presentRange(range: AngleRange): Omit<AxisResult, 'value' | 'steps'> {
  const [startDegrees, endDegrees] = range;
  return {
    valueText: formatAngleRange(range),
    // No range crosses a band limit, so its midpoint gives the band.
    classification: classifyValue(AXIS_BANDS, (startDegrees + endDegrees) / 2),
    summary: AXIS_STRINGS.normalRange,
    output: range,
  };
}

function buildDegreeResult({ leadINetMm, leadAvfNetMm }: AxisValues): AxisResult {
  if (leadINetMm === undefined || leadAvfNetMm === undefined) {
    throw new TypeError('method "degrees" requires leadINetMm and leadAvfNetMm');
  }
  const axisDegrees = calculateAxis(leadINetMm, leadAvfNetMm);
  if (axisDegrees === null) return INDETERMINATE_RESULT;
  const value = roundTo(axisDegrees, 0);
  const steps = buildDegreeSteps(leadINetMm, leadAvfNetMm, axisDegrees);
  if (value === -180) {
    return {
      ...presentRange([180, 180]),
      value: 180,
      steps: [...steps, buildWrapStep(axisDegrees)],
    };
  }
  return { ...presentRange([value, value]), value, steps };
}

function buildQuadrantResult({
  leadIPolarity,
  leadAvfPolarity,
  leadIIPolarity,
}: AxisValues): AxisResult {
  if (!leadIPolarity || !leadAvfPolarity) {
    throw new TypeError('method "quadrant" requires leadIPolarity and leadAvfPolarity');
  }
  const range = findAngleRange(leadIPolarity, leadAvfPolarity, leadIIPolarity);
  if (range === null) return INDETERMINATE_RESULT;
  return {
    ...presentRange(range),
    value: null,
    steps: buildQuadrantSteps(leadIPolarity, leadAvfPolarity, range),
  };
}

export const cardiacAxisDefinition: ToolDefinition<typeof axisInputs, AngleRange> = {
  formulaVersion: 1,
  resultTitle: AXIS_STRINGS.title,
  inputs: axisInputs,
  bands: AXIS_BANDS,
  guide: AXIS_GUIDE,
  exampleInputs: {
    leadINetMm: '8',
    leadAvfNetMm: '6',
    leadIPolarity: 'positive',
    leadAvfPolarity: 'negative',
    leadIIPolarity: 'negative',
  },
  buildResult: (values) => ({
    status: 'complete',
    result: {
      title: AXIS_STRINGS.title,
      variant: METHOD_LABELS[values.method],
      ...(values.method === 'degrees' ? buildDegreeResult(values) : buildQuadrantResult(values)),
    },
  }),
};
