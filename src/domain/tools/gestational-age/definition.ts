import { formatDate } from '@/domain/dates/date-text';
import { classifyValue } from '@/domain/tool/bands';
import type { ToolContext, ToolDefinition } from '@/domain/tool/definition';
import type { InputValues } from '@/domain/tool/inputs';
import type { InvalidOutcome, Notice, Outcome } from '@/domain/tool/result';

import { TERM_BANDS } from './bands';
import {
  calculateAgeDays,
  calculateDateAtAge,
  calculateDueDate,
  createLmpDating,
  createScanDating,
  type Dating,
  DAYS_PER_WEEK,
} from './calculation';
import { gestationInputs } from './inputs';
import { compareDatings } from './redating';
import { buildComparisonGroup, buildRedatingNotices } from './redating-details';
import { buildAgeSteps, buildRedatingSteps, buildScanAgeStep } from './steps';
import { formatAge, GESTATION_GUIDE, GESTATION_STRINGS, SOURCE_LABELS } from './strings';
import { buildTimeline, MILESTONE_WEEKS, type PregnancyTimeline } from './timeline';

const MAX_AGE_DAYS = 45 * DAYS_PER_WEEK;

type GestationValues = InputValues<typeof gestationInputs>;

function checkValues({ lmpDate, scanDate }: Partial<GestationValues>): InvalidOutcome | undefined {
  if (!lmpDate || !scanDate) return undefined;
  const menstrualAgeDays = calculateAgeDays(createLmpDating(lmpDate), scanDate);
  if (menstrualAgeDays <= 0)
    return { status: 'invalid', errors: { scanDate: GESTATION_STRINGS.scanBeforeLmp } };
  if (menstrualAgeDays > MAX_AGE_DAYS)
    return { status: 'invalid', errors: { lmpDate: GESTATION_STRINGS.lmpLongBeforeScan } };
  return undefined;
}

function readScan({ scanDate, scanWeeks, scanDays }: GestationValues): Dating | undefined {
  if (!scanDate || scanWeeks === undefined || scanDays === undefined) return undefined;
  return createScanDating(scanDate, scanWeeks, scanDays);
}

function buildPostTermNotices(ageDays: number): Notice[] {
  if (ageDays < MILESTONE_WEEKS.postTerm * DAYS_PER_WEEK) return [];
  return [{ severity: 'warning', text: GESTATION_STRINGS.postTerm }];
}

function buildResult(values: GestationValues, context: ToolContext): Outcome<PregnancyTimeline> {
  const lmp = values.lmpDate && createLmpDating(values.lmpDate);
  const scan = readScan(values);
  const comparison = lmp && scan && compareDatings(lmp, scan);
  const dating = comparison?.adopted ?? lmp ?? scan;
  if (!dating) throw new TypeError('values must hold lmpDate or a complete scan');

  const referenceDate = values.referenceDate ?? context.now;
  const ageDays = calculateAgeDays(dating, referenceDate);
  const referenceText = formatDate(referenceDate);
  const dueText = formatDate(calculateDueDate(dating));
  if (ageDays < 0) {
    const startText = formatDate(calculateDateAtAge(dating, 0));
    return {
      status: 'invalid',
      errors: { referenceDate: GESTATION_STRINGS.describeEarlyReference(startText) },
    };
  }
  if (ageDays > MAX_AGE_DAYS) {
    return {
      status: 'notApplicable',
      reason: GESTATION_STRINGS.describeExcessiveAge(referenceText, dueText),
    };
  }

  return {
    status: 'complete',
    result: {
      title: GESTATION_STRINGS.title,
      variant: SOURCE_LABELS[dating.source],
      value: null,
      valueText: formatAge(ageDays),
      classification: classifyValue(TERM_BANDS, ageDays),
      summary: GESTATION_STRINGS.describeDates(referenceText, dueText),
      notices: [
        ...buildPostTermNotices(ageDays),
        ...(comparison ? buildRedatingNotices(comparison) : []),
      ],
      details: comparison && [buildComparisonGroup(comparison)],
      steps: [
        ...(scan ? [buildScanAgeStep(scan)] : []),
        ...(comparison ? buildRedatingSteps(comparison) : []),
        ...buildAgeSteps(dating, referenceDate),
      ],
      output: buildTimeline(dating, ageDays),
    },
  };
}

export const gestationalAgeDefinition: ToolDefinition<typeof gestationInputs, PregnancyTimeline> = {
  formulaVersion: 1,
  resultTitle: GESTATION_STRINGS.title,
  inputs: gestationInputs,
  bands: TERM_BANDS,
  guide: GESTATION_GUIDE,
  exampleInputs: {
    lmpDate: '10/03/2025',
    scanDate: '20/05/2025',
    scanWeeks: '8',
    scanDays: '3',
    referenceDate: '20/08/2025',
  },
  checkValues,
  buildResult,
};
