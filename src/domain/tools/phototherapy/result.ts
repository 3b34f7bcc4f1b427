import type { ChartPoint } from '@/domain/curves/chart';
import { formatSignedNumber, appendUnit, formatNumber } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';
import type { Unit } from '@/domain/numbers/units';
import { selectBand } from '@/domain/tool/bands';
import type { DetailGroup, DetailRow, ToolResult } from '@/domain/tool/result';

import { type Assessment, buildNotices, getBand } from './assessment';
import { calculateMargin, getDisplayedValue, type Treatment, TREATMENTS } from './calculation';
import { formatHours } from './chart';
import { buildFollowUp } from './follow-up';
import { buildPhototherapySteps } from './steps';
import { BANDS_BY_LEVEL, PHOTOTHERAPY_STRINGS, TREATMENT_STRINGS } from './strings';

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

function getSide(margin: number): keyof typeof PHOTOTHERAPY_STRINGS.sides {
  if (margin === 0) return 'at';
  return margin > 0 ? 'below' : 'above';
}

/** The headline is a signed distance: a bare threshold could be read as the baby's bilirubin. */
function buildHeadline({
  bilirubinMgDl,
  thresholds,
  comparedTreatment,
  unit,
  needsSerum,
}: Assessment): Headline {
  const margin = calculateMargin(bilirubinMgDl, thresholds[comparedTreatment], unit);
  const threshold = getDisplayedValue(thresholds[comparedTreatment], unit);
  const { thresholdName } = TREATMENT_STRINGS[comparedTreatment];
  return {
    title: PHOTOTHERAPY_STRINGS.difference,
    value: roundTo(-margin, unit.decimals),
    valueText: formatSignedNumber(-margin, unit.decimals),
    unit: unit.label,
    summary: needsSerum
      ? PHOTOTHERAPY_STRINGS.describeUnconfirmed(formatBilirubin(threshold, unit))
      : `${PHOTOTHERAPY_STRINGS.sides[getSide(margin)]} ${thresholdName} (${formatNumber(threshold, unit.decimals)})`,
  };
}

function buildThresholdRow(
  { bilirubinMgDl, thresholds, unit }: Assessment,
  treatment: Treatment,
): DetailRow {
  const margin = calculateMargin(bilirubinMgDl, thresholds[treatment], unit);
  return {
    label: TREATMENT_STRINGS[treatment].name,
    caption:
      margin === 0
        ? PHOTOTHERAPY_STRINGS.atThreshold
        : PHOTOTHERAPY_STRINGS.describeMargin(formatBilirubin(Math.abs(margin), unit), margin < 0),
    valueText: formatNumber(getDisplayedValue(thresholds[treatment], unit), unit.decimals),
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
  const { ageHours, bilirubinMgDl, unit } = assessment;
  const bilirubin = getDisplayedValue(bilirubinMgDl, unit);
  return {
    ...(assessment.hasEncephalopathy ? ENCEPHALOPATHY_HEADLINE : buildHeadline(assessment)),
    variant: formatHours(ageHours),
    classification: selectBand(BANDS, getBand(assessment)),
    notices: buildNotices(assessment),
    details: buildDetails(assessment),
    steps: buildPhototherapySteps(assessment),
    output: {
      x: ageHours,
      y: bilirubin,
      label: `${formatHours(ageHours)} · ${formatBilirubin(bilirubin, unit)}`,
    },
  };
}
