import type { ChartPoint } from '@/domain/curves/chart';
import { appendUnit, formatNumber, formatSignedNumber } from '@/domain/numbers/format-number';
import type { Unit } from '@/domain/numbers/units';
import { selectBand } from '@/domain/tool/bands';
import type { DetailGroup, DetailRow, ToolResult } from '@/domain/tool/result';

import { type Assessment, buildNotices, compareWithThreshold, getBand } from './assessment';
import { type Treatment, TREATMENTS } from './calculation';
import { buildFollowUp } from './follow-up';
import { buildPhototherapySteps } from './steps';
import { BANDS_BY_LEVEL, formatHours, PHOTOTHERAPY_STRINGS, TREATMENT_STRINGS } from './strings';

type Headline = Pick<ToolResult, 'title' | 'value' | 'valueText' | 'unit' | 'summary'>;

export const BANDS = Object.values(BANDS_BY_LEVEL);

const ENCEPHALOPATHY_HEADLINE: Headline = {
  title: PHOTOTHERAPY_STRINGS.encephalopathyTitle,
  value: null,
  valueText: PHOTOTHERAPY_STRINGS.encephalopathyValue,
  summary: PHOTOTHERAPY_STRINGS.encephalopathySummary,
};

function formatBilirubin(displayedValue: number, unit: Unit): string {
  return appendUnit(formatNumber(displayedValue, unit.decimals), unit.label);
}

function getSide(difference: number): keyof typeof PHOTOTHERAPY_STRINGS.sides {
  if (difference === 0) return 'at';
  return difference < 0 ? 'below' : 'above';
}

/** The headline is a signed distance: a bare threshold could be read as the baby's bilirubin. */
function buildHeadline(assessment: Assessment): Headline {
  const { comparedTreatment, unit, needsSerum } = assessment;
  const { threshold, difference } = compareWithThreshold(assessment, comparedTreatment);
  const { thresholdName } = TREATMENT_STRINGS[comparedTreatment];
  return {
    title: PHOTOTHERAPY_STRINGS.difference,
    value: difference,
    valueText: formatSignedNumber(difference, unit.decimals),
    unit: unit.label,
    summary: needsSerum
      ? PHOTOTHERAPY_STRINGS.describeUnconfirmed(formatBilirubin(threshold, unit))
      : `${PHOTOTHERAPY_STRINGS.sides[getSide(difference)]} ${thresholdName} (${formatNumber(threshold, unit.decimals)})`,
  };
}

function buildThresholdRow(assessment: Assessment, treatment: Treatment): DetailRow {
  const { unit } = assessment;
  const { threshold, difference } = compareWithThreshold(assessment, treatment);
  const marginText = formatBilirubin(Math.abs(difference), unit);
  return {
    label: TREATMENT_STRINGS[treatment].name,
    caption:
      difference === 0
        ? PHOTOTHERAPY_STRINGS.atThreshold
        : PHOTOTHERAPY_STRINGS.describeMargin(marginText, difference > 0),
    valueText: formatNumber(threshold, unit.decimals),
    unit: unit.label,
  };
}

function buildDetails(assessment: Assessment): DetailGroup[] {
  const { level, hasEncephalopathy, hasHadPhototherapy, phototherapyMarginMgDl, ageHours } =
    assessment;
  const thresholdGroup = {
    title: PHOTOTHERAPY_STRINGS.describeThresholds(formatHours(ageHours)),
    rows: TREATMENTS.map((treatment) => buildThresholdRow(assessment, treatment)),
  };
  const needsNoTreatment = level === 'belowThreshold' && !hasEncephalopathy;
  const followUp =
    needsNoTreatment && !hasHadPhototherapy && buildFollowUp(phototherapyMarginMgDl, ageHours);
  return followUp ? [followUp, thresholdGroup] : [thresholdGroup];
}

export function buildPhototherapyResult(assessment: Assessment): ToolResult<ChartPoint> {
  const { ageHours, displayedBilirubin, unit } = assessment;
  const ageText = formatHours(ageHours);
  return {
    ...(assessment.hasEncephalopathy ? ENCEPHALOPATHY_HEADLINE : buildHeadline(assessment)),
    variant: ageText,
    classification: selectBand(BANDS, getBand(assessment)),
    notices: buildNotices(assessment),
    details: buildDetails(assessment),
    steps: buildPhototherapySteps(assessment),
    output: {
      x: ageHours,
      y: displayedBilirubin,
      label: `${ageText} · ${formatBilirubin(displayedBilirubin, unit)}`,
    },
  };
}
