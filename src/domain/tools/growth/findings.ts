import { formatMeasurement, formatPercentile, formatZScore } from '@/domain/curves/strings';
import { formatSignedTrimmed } from '@/domain/numbers/format-number';
import type { ToolContext } from '@/domain/tool/definition';
import type { DetailGroup, DetailRow, Notice, ToolResult } from '@/domain/tool/result';

import { classifyZScore } from './bands';
import {
  type Child,
  hasImplausiblePosition,
  type Indicator,
  type IndicatorScore,
  isImplausible,
  PLAUSIBLE_Z_SCORES,
} from './calculation';
import { getMeasurementUnit } from './inputs';
import { GROWTH_STRINGS, INDICATOR_LABELS } from './strings';

function buildDetailRow(
  { indicator, score }: IndicatorScore,
  ageDays: number,
  units: ToolContext['units'],
): DetailRow {
  const { measurement, zScore, percentile } = score;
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

/** Lists the scores other than that of selectedIndicator, and warns of every implausible one. */
export function buildFindings(
  selectedIndicator: Indicator,
  scores: readonly IndicatorScore[],
  child: Child,
  units: ToolContext['units'],
): Pick<ToolResult, 'notices' | 'details'> {
  const otherScores = scores.filter(({ indicator }) => indicator !== selectedIndicator);
  const otherScoresGroup: DetailGroup = {
    title: GROWTH_STRINGS.otherIndicators,
    // A getter, so that the deferred card formats the rows rather than the key press.
    get rows() {
      return otherScores.map((score) => buildDetailRow(score, child.ageDays, units));
    },
  };
  const notices = scores
    .filter(({ indicator, score }) => isImplausible(indicator, score.zScore))
    .map(buildImplausibleNotice);
  if (hasImplausiblePosition(child))
    notices.push({ severity: 'warning', text: GROWTH_STRINGS.implausiblePosition });
  return { notices, details: otherScores.length > 0 ? [otherScoresGroup] : [] };
}
