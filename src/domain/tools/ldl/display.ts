import { appendUnit, formatNumber } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';
import { convertFromCanonical, type Unit } from '@/domain/numbers/units';
import type { RangeBand } from '@/domain/tool/bands';

import { calculateLdl, type LdlMethod, type LipidPanel } from './calculation';

/** NCEP ATP III. */
const BANDS = [
  { minMgDl: 0, label: 'Ótimo', severity: 'normal' },
  { minMgDl: 100, label: 'Desejável', severity: 'normal' },
  { minMgDl: 130, label: 'Limítrofe', severity: 'warning' },
  { minMgDl: 160, label: 'Alto', severity: 'critical' },
  { minMgDl: 190, label: 'Muito alto', severity: 'critical' },
] as const;

/** Returns valueMgDl as unit displays it. Bands and targets are compared with this number. */
export function getDisplayedValue(valueMgDl: number, unit: Unit): number {
  return roundTo(convertFromCanonical(valueMgDl, unit), unit.decimals);
}

export function formatLipid(valueMgDl: number, unit: Unit): string {
  return formatNumber(getDisplayedValue(valueMgDl, unit), unit.decimals);
}

export function formatLipidWithUnit(valueMgDl: number, unit: Unit): string {
  return appendUnit(formatLipid(valueMgDl, unit), unit.label);
}

/** Returns the LDL that unit displays, or null when there is none or it would display as zero. */
export function getDisplayedLdl(method: LdlMethod, panel: LipidPanel, unit: Unit): number | null {
  return getDisplayedValue(calculateLdl(method, panel) ?? 0, unit) || null;
}

export function buildLdlBands(unit: Unit): RangeBand[] {
  function describeRange(minMgDl: number, nextMinMgDl: number | undefined): string {
    if (nextMinMgDl === undefined) return `≥ ${formatLipid(minMgDl, unit)}`;
    if (minMgDl === 0) return `< ${formatLipid(nextMinMgDl, unit)}`;
    const max = getDisplayedValue(nextMinMgDl, unit) - 10 ** -unit.decimals;
    return `${formatLipid(minMgDl, unit)} a ${formatNumber(max, unit.decimals)}`;
  }

  return BANDS.map(({ minMgDl, ...band }, index) => ({
    ...band,
    min: getDisplayedValue(minMgDl, unit),
    rangeText: describeRange(minMgDl, BANDS[index + 1]?.minMgDl),
  }));
}
