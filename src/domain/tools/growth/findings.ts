import type { LmsScore } from '@/domain/curves/lms';
import { formatMeasurement, formatPercentile, formatZScore } from '@/domain/curves/strings';
import { formatSignedTrimmed } from '@/domain/numbers/format-number';
import type { ToolContext } from '@/domain/tool/definition';
import type { DetailRow, Notice, ToolResult } from '@/domain/tool/result';

import { classifyZScore } from './bands';
import {
  type Child,
  hasImplausiblePosition,
  type Indicator,
  INDICATORS,
  isImplausible,
  PLAUSIBLE_Z_SCORES,
  scoreIndicator,
} from './calculation';
import { getMeasurementUnit } from './display';
import { GROWTH_STRINGS, INDICATOR_LABELS } from './strings';

interface IndicatorScore extends LmsScore {
  indicator: Indicator;
}

function buildDetailRow(
  score: IndicatorScore,
  ageDays: number,
  units: ToolContext['units'],
): DetailRow {
  const { indicator, measurement, zScore, percentile } = score;
  const band = classifyZScore(indicator, ageDays, zScore)?.band;
  return {
    label: INDICATOR_LABELS[indicator],
    caption: GROWTH_STRINGS.describeDetail(
      formatMeasurement(measurement, getMeasurementUnit(indicator, units)),
      formatPercentile(percentile),
    ),
    valueText: formatZScore(zScore),
    unit: GROWTH_STRINGS.zScoreUnit,
    status: band && { label: band.shortLabel ?? band.label, severity: band.severity },
  };
}

function buildImplausibleNotice({ indicator }: IndicatorScore): Notice {
  const { min, max } = PLAUSIBLE_Z_SCORES[indicator];
  return {
    severity: 'warning',
    text: GROWTH_STRINGS.describeImplausible(
      INDICATOR_LABELS[indicator],
      formatSignedTrimmed(min),
      formatSignedTrimmed(max),
    ),
  };
}

/** Scores every other indicator that the measurements of child allow, and flags implausible ones. */
export function buildFindings(
  selectedIndicator: Indicator,
  child: Child,
  units: ToolContext['units'],
): Pick<ToolResult, 'notices' | 'details'> {
  const scores = INDICATORS.flatMap((indicator) => {
    const score = scoreIndicator(indicator, child);
    return score ? [{ ...score, indicator }] : [];
  });
  const rows = scores
    .filter(({ indicator }) => indicator !== selectedIndicator)
    .map((score) => buildDetailRow(score, child.ageDays, units));
  const notices = scores
    .filter(({ indicator, zScore }) => isImplausible(indicator, zScore))
    .map(buildImplausibleNotice);
  if (hasImplausiblePosition(child))
    notices.push({ severity: 'warning', text: GROWTH_STRINGS.implausiblePosition });
  return {
    notices,
    details: rows.length > 0 ? [{ title: GROWTH_STRINGS.otherIndicators, rows }] : [],
  };
}
