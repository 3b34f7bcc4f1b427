import { formatNumber } from '@/domain/numbers/format-number';
import type { DetailGroup, DetailRow } from '@/domain/tool/result';
import { TOOL_STRINGS } from '@/domain/tool/strings';

import {
  ITEM_RANGES,
  MAX_ITEM_POINTS,
  MIN_SYMPTOM_COUNTS,
  SCALES,
  type SnapScore,
} from './calculation';
import { SHORT_SCALE_LABELS, SNAP_STRINGS } from './strings';

export interface MeanRow extends Required<Omit<DetailRow, 'unit'>> {
  /** Positions on the rating scale, from 0 to 1. */
  meanPosition: number;
  limitPosition: number;
}

export function buildCountGroup(score: SnapScore): DetailGroup {
  return {
    title: SNAP_STRINGS.countTitle,
    rows: SCALES.map((scale) => ({
      label: SHORT_SCALE_LABELS[scale],
      caption:
        scale === 'combined'
          ? SNAP_STRINGS.combinedRule
          : SNAP_STRINGS.describeCountRule(MIN_SYMPTOM_COUNTS[scale]),
      valueText: String(score[scale].symptomNumbers.length),
      unit: TOOL_STRINGS.describeMaximum(String(ITEM_RANGES[scale].itemCount)),
      status: score[scale].meetsCountRule
        ? { label: SNAP_STRINGS.positive, severity: 'critical' }
        : { label: SNAP_STRINGS.negative, severity: 'normal' },
    })),
    footnote: SNAP_STRINGS.countFootnote,
  };
}

export function buildMeanRows(score: SnapScore): MeanRow[] {
  return SCALES.map((scale) => {
    const { meanPoints, limitMeanPoints, reachesLimit } = score[scale];
    return {
      label: SHORT_SCALE_LABELS[scale],
      caption: SNAP_STRINGS.describeLimit(formatNumber(limitMeanPoints, 2)),
      valueText: formatNumber(meanPoints, 2),
      status: reachesLimit
        ? { label: SNAP_STRINGS.reachesLimit, severity: 'warning' }
        : { label: SNAP_STRINGS.underLimit, severity: 'normal' },
      meanPosition: meanPoints / MAX_ITEM_POINTS,
      limitPosition: limitMeanPoints / MAX_ITEM_POINTS,
    };
  });
}
