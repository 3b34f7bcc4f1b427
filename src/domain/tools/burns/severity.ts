import type { AgeColumn } from '@/data/burns/body-tables';
import { roundTo } from '@/domain/numbers/rounding';
import type { Band } from '@/domain/tool/bands';

import { type BurnedArea, isChildColumn } from './area';

export type Mechanism = 'thermal' | 'chemical' | 'electrical';

export interface Burn {
  area: BurnedArea;
  ageColumn: AgeColumn;
  mechanism: Mechanism | undefined;
}

const MINOR_BAND: Band = { label: 'Pequeno queimado', severity: 'normal', rangeText: '< 10%' };
const MODERATE_BAND: Band = { label: 'Médio queimado', severity: 'warning', rangeText: '10 a 20%' };
const MAJOR_BAND: Band = {
  label: 'Grande queimado',
  severity: 'critical',
  rangeText: '> 20%',
  description:
    'Também toda queimadura elétrica e o 3º grau acima de 10%. Até 14\u00A0anos, SCQ acima de 10% ou 3º grau acima de 5%.',
};

export const BURN_BANDS = [MINOR_BAND, MODERATE_BAND, MAJOR_BAND];

export function roundPercent(percent: number): number {
  return roundTo(percent, 1);
}

/** The total area above which a burn is major and is referred. */
export function getAreaLimitPercent(ageColumn: AgeColumn): number {
  return isChildColumn(ageColumn) ? 10 : 20;
}

/**
 * Combines the SIGTAP bands with the clinical limits by age and depth, and names the deciding rule.
 * The partial-thickness limit is applied to the total, so that a deeper burn never ranks lower.
 */
export function classifyBurn({ area, ageColumn, mechanism }: Burn): { band: Band; rule: string } {
  const tbsaPercent = roundPercent(area.tbsaPercent);
  const fullThicknessLimitPercent = isChildColumn(ageColumn) ? 5 : 10;
  if (mechanism === 'electrical') return { band: MAJOR_BAND, rule: 'Queimadura elétrica (SIGTAP)' };
  if (tbsaPercent > 20) return { band: MAJOR_BAND, rule: 'SCQ acima de 20% (SIGTAP)' };
  if (tbsaPercent > getAreaLimitPercent(ageColumn)) {
    return { band: MAJOR_BAND, rule: 'Criança com SCQ acima de 10% (critério clínico)' };
  }
  if (roundPercent(area.fullThicknessPercent) > fullThicknessLimitPercent) {
    return {
      band: MAJOR_BAND,
      rule: `3º grau acima de ${fullThicknessLimitPercent}% (critério clínico)`,
    };
  }
  if (tbsaPercent >= 10) return { band: MODERATE_BAND, rule: 'SCQ de 10 a 20% (SIGTAP)' };
  return { band: MINOR_BAND, rule: 'SCQ abaixo de 10% (SIGTAP)' };
}
