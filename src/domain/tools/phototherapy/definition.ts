import type { ChartPoint } from '@/domain/curves/chart';
import { BILIRUBIN_UNITS, findUnit } from '@/domain/numbers/units';
import type { Preview, ToolContext, ToolDefinition } from '@/domain/tool/definition';
import type { InvalidOutcome, NotApplicableOutcome, Notice, Outcome } from '@/domain/tool/result';

import { assessBilirubin } from './assessment';
import { coversAge } from './calculation';
import { FIRST_DAY_HOURS } from './follow-up';
import { phototherapyInputs, type PhototherapyValues } from './inputs';
import { combineMoment, getAgeHours, getRiskGroup } from './patient';
import { BANDS, buildPhototherapyResult } from './result';
import { formatHours, PHOTOTHERAPY_GUIDE, PHOTOTHERAPY_STRINGS } from './strings';

function findMomentErrors(
  values: Partial<PhototherapyValues>,
  now: Date,
): InvalidOutcome['errors'] | undefined {
  const { birthDate, sampleDate } = values;
  const birth = combineMoment(birthDate, values.birthTime);
  const sample = combineMoment(sampleDate, values.sampleTime);
  if (birthDate && sampleDate && sampleDate < birthDate)
    return { sampleDate: PHOTOTHERAPY_STRINGS.sampleBeforeBirth };
  if (birth && birth > now) return { birthTime: PHOTOTHERAPY_STRINGS.futureTime };
  if (sample && sample > now) return { sampleTime: PHOTOTHERAPY_STRINGS.futureTime };
  if (birth && sample && sample < birth)
    return { sampleTime: PHOTOTHERAPY_STRINGS.sampleBeforeBirth };
  return undefined;
}

function findRefusalReason(values: Partial<PhototherapyValues>): string | undefined {
  if (values.gestationalWeeks === 'under35') return PHOTOTHERAPY_STRINGS.under35Weeks;
  const ageHours = getAgeHours(values);
  return ageHours === undefined || coversAge(ageHours)
    ? undefined
    : PHOTOTHERAPY_STRINGS.outsideHours;
}

function checkValues(
  values: Partial<PhototherapyValues>,
  { now }: ToolContext,
): InvalidOutcome | NotApplicableOutcome | undefined {
  const errors = findMomentErrors(values, now);
  if (errors) return { status: 'invalid', errors };
  const reason = findRefusalReason(values);
  if (!reason) return undefined;
  return {
    status: 'notApplicable',
    reason:
      values.hasEncephalopathy === 'yes'
        ? `${PHOTOTHERAPY_STRINGS.encephalopathyIsUrgent} ${reason}`
        : reason,
  };
}

function buildPreview(values: Partial<PhototherapyValues>, { units }: ToolContext): Preview {
  const ageHours = getAgeHours(values);
  const hasAge = ageHours !== undefined && ageHours >= 0;
  const hasEncephalopathy = values.hasEncephalopathy === 'yes';
  const notices: Notice[] = [];
  if (hasEncephalopathy)
    notices.push({ severity: 'critical', text: PHOTOTHERAPY_STRINGS.encephalopathy });
  if (hasAge && ageHours < FIRST_DAY_HOURS)
    notices.push({ severity: 'warning', text: PHOTOTHERAPY_STRINGS.earlyJaundice });
  return {
    unit: units.bilirubinMgDl,
    summary: hasEncephalopathy ? PHOTOTHERAPY_STRINGS.encephalopathySummary : undefined,
    captions: {
      // The field accepts a wider range, so that checkValues can explain why there is no threshold.
      ageHours: PHOTOTHERAPY_STRINGS.coveredHours,
      ...(hasAge && { sampleDate: formatHours(ageHours) }),
    },
    notices,
  };
}

function buildResult(values: PhototherapyValues, { units }: ToolContext): Outcome<ChartPoint> {
  const riskGroup = getRiskGroup(values);
  const ageHours = getAgeHours(values);
  if (!riskGroup || ageHours === undefined) {
    throw new Error(`values must hold a risk group and an age, received ${JSON.stringify(values)}`);
  }
  const unit = findUnit(BILIRUBIN_UNITS, units.bilirubinMgDl);
  return {
    status: 'complete',
    result: buildPhototherapyResult(assessBilirubin(values, riskGroup, ageHours, unit)),
  };
}

export const phototherapyDefinition: ToolDefinition<typeof phototherapyInputs, ChartPoint> = {
  formulaVersion: 1,
  resultTitle: PHOTOTHERAPY_STRINGS.difference,
  inputs: phototherapyInputs,
  bands: BANDS,
  guide: PHOTOTHERAPY_GUIDE,
  exampleInputs: {
    gestationalWeeks: '39',
    riskFactors: 'none',
    hasEncephalopathy: 'no',
    hasHadPhototherapy: 'no',
    ageHours: '48',
    birthDate: '10/03/2024',
    birthTime: '08:30',
    sampleDate: '12/03/2024',
    sampleTime: '08:45',
    bilirubinMgDl: '12',
  },
  checkValues,
  buildPreview,
  buildResult,
};
