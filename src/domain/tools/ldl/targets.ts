import { appendUnit, formatNumber } from '@/domain/numbers/format-number';
import { removeFloatError } from '@/domain/numbers/rounding';
import type { Unit } from '@/domain/numbers/units';
import type { DetailGroup, DetailRow } from '@/domain/tool/result';

import { formatLipid, getDisplayedValue } from './display';

/** SBC 2025, Table 5.1. A target is met only strictly below it. */
export const SBC_TARGETS = {
  low: { ldlMgDl: 115, nonHdlMgDl: 145, baselineReductionPercent: 30 },
  intermediate: { ldlMgDl: 100, nonHdlMgDl: 130, baselineReductionPercent: 30 },
  high: { ldlMgDl: 70, nonHdlMgDl: 100, baselineReductionPercent: 50 },
  veryHigh: { ldlMgDl: 50, nonHdlMgDl: 80, baselineReductionPercent: 50 },
  extreme: { ldlMgDl: 40, nonHdlMgDl: 70, baselineReductionPercent: 50 },
};

export type RiskCategory = keyof typeof SBC_TARGETS;

export function meetsTarget(displayedValue: number, targetMgDl: number, unit: Unit): boolean {
  return displayedValue < getDisplayedValue(targetMgDl, unit);
}

/** Returns the smallest whole percentage that takes value strictly below target. */
function calculateReductionPercent(value: number, target: number): number {
  return Math.floor(removeFloatError(((value - target) / value) * 100)) + 1;
}

function buildTargetRow(
  label: string,
  displayedValue: number,
  targetMgDl: number,
  unit: Unit,
): DetailRow {
  const target = getDisplayedValue(targetMgDl, unit);
  const distanceText = appendUnit(
    formatNumber(Math.abs(displayedValue - target), unit.decimals),
    unit.label,
  );
  const row = { label, valueText: `< ${formatLipid(targetMgDl, unit)}`, unit: unit.label };
  if (meetsTarget(displayedValue, targetMgDl, unit)) {
    return {
      ...row,
      caption: `${distanceText} abaixo do limite`,
      status: { label: 'Na meta', severity: 'normal' },
    };
  }
  const positionText = displayedValue === target ? 'No limite' : `${distanceText} acima`;
  return {
    ...row,
    caption: `${positionText} · reduzir ${calculateReductionPercent(displayedValue, target)}%`,
    status: { label: 'Fora da meta', severity: 'warning' },
  };
}

export function buildTargetGroup(
  riskCategory: RiskCategory,
  displayed: { ldl: number | null; nonHdl: number },
  unit: Unit,
): DetailGroup {
  const targets = SBC_TARGETS[riskCategory];
  const ldlRows =
    displayed.ldl === null
      ? []
      : [buildTargetRow('Meta de LDL', displayed.ldl, targets.ldlMgDl, unit)];
  return {
    title: 'Metas da SBC 2025',
    rows: [
      ...ldlRows,
      buildTargetRow('Meta de não-HDL', displayed.nonHdl, targets.nonHdlMgDl, unit),
    ],
    footnote: `A diretriz também pede redução de ao menos ${targets.baselineReductionPercent}% em relação ao LDL sem tratamento.`,
  };
}
