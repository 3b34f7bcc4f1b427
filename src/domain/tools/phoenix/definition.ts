import type { ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import { type InvalidOutcome, type Outcome, presentValue } from '@/domain/tool/result';
import { TOOL_STRINGS } from '@/domain/tool/strings';

import { classifyPhoenix, isPartial, PHOENIX_BANDS, POINT_RANGE } from './bands';
import { calculatePhoenix, mapMeasured } from './calculation';
import { phoenixInputs } from './inputs';
import { buildPhoenixSteps } from './steps';
import { PHOENIX_GUIDE, PHOENIX_STRINGS } from './strings';
import { buildPhoenixNotices, buildSubscoreGroup, summarizeSubscores } from './subscores';

type PhoenixValues = InputValues<typeof phoenixInputs>;

const RESULT_UNIT = TOOL_STRINGS.describeMaximum(String(POINT_RANGE.maxPoints));

function hasOnlyRequiredValues({
  suspectedInfection,
  ageGroup,
  ...measurements
}: Partial<PhoenixValues>): boolean {
  return Boolean(suspectedInfection && ageGroup) && Object.keys(measurements).length === 0;
}

function checkValues({
  systolicMmHg,
  diastolicMmHg,
}: Partial<PhoenixValues>): InvalidOutcome | undefined {
  if (!systolicMmHg || !diastolicMmHg || diastolicMmHg < systolicMmHg) return undefined;
  return { status: 'invalid', errors: { diastolicMmHg: PHOENIX_STRINGS.invertedPressures } };
}

function buildResult(values: PhoenixValues): Outcome {
  // Any one measurement gives a result; the first input of the form stands for all of them.
  if (hasOnlyRequiredValues(values))
    return { status: 'incomplete', missingKeys: ['respiratorySupport'] };

  const patient = {
    ...values,
    hasSuspectedInfection: values.suspectedInfection === 'yes',
    vasoactiveDrugCount: mapMeasured(values.vasoactiveDrugs, Number),
    hasFixedPupils: mapMeasured(values.fixedPupils, (answer) => answer === 'yes'),
  };
  const score = calculatePhoenix(patient);
  return {
    status: 'complete',
    result: {
      title: TOOL_STRINGS.total,
      variant: isPartial(score) ? PHOENIX_STRINGS.partialScore : undefined,
      ...presentValue(score.totalPoints, 0),
      unit: RESULT_UNIT,
      classification: classifyPhoenix(score, patient.hasSuspectedInfection),
      summary: summarizeSubscores(score),
      notices: buildPhoenixNotices(patient, score),
      details: [buildSubscoreGroup(score)],
      steps: buildPhoenixSteps(patient, score),
    },
  };
}

export const phoenixDefinition: ToolDefinition<typeof phoenixInputs> = {
  formulaVersion: 1,
  resultTitle: TOOL_STRINGS.total,
  inputs: phoenixInputs,
  bands: PHOENIX_BANDS,
  guide: PHOENIX_GUIDE,
  exampleInputs: {
    suspectedInfection: 'yes',
    ageGroup: 'from2Years',
    respiratorySupport: 'non-invasive',
    fio2Percent: '40',
    spo2Percent: '93',
    vasoactiveDrugs: '1',
    lactateMmolL: '3,4',
    systolicMmHg: '66',
    diastolicMmHg: '30',
    plateletsPerMm3: '88000',
    inr: '1,2',
    glasgowPoints: '13',
    fixedPupils: 'no',
  },
  checkValues,
  buildPreview: (values) => ({
    unit: RESULT_UNIT,
    summary: hasOnlyRequiredValues(values) ? PHOENIX_STRINGS.needsMeasurement : undefined,
  }),
  buildResult,
};
