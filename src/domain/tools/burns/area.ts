import type { AgeColumn, BodyFigure, BodyRegion } from '@/data/burns/body-tables';
import { sumValues } from '@/domain/numbers/arithmetic';
import { removeFloatError } from '@/domain/numbers/rounding';

import { BURN_DEPTHS, type BurnDepth, type BurnMarks, listMarkedRegions } from './marks';

export const FIGURE_BY_AGE: Record<AgeColumn, BodyFigure> = {
  0: 'infant',
  1: 'child',
  5: 'child',
  10: 'adult',
  15: 'adult',
  adult: 'adult',
};

interface BurnedPart {
  region: BodyRegion;
  depth: BurnDepth;
  fraction: number;
  regionPercent: number;
  burnedPercent: number;
}

export interface BurnedArea {
  /** Empty when the area was typed rather than drawn. */
  parts: readonly BurnedPart[];
  partialThicknessPercent: number;
  fullThicknessPercent: number;
  tbsaPercent: number;
}

/** The children's limits apply through the 10–14 column. */
export function isChildColumn(ageColumn: AgeColumn): boolean {
  return ageColumn !== '15' && ageColumn !== 'adult';
}

function sumBurnedPercent(parts: readonly BurnedPart[]): number {
  return removeFloatError(sumValues(parts.map(({ burnedPercent }) => burnedPercent)));
}

/** Lund and Browder, 1944. */
export function calculateBurnedArea(marks: BurnMarks, ageColumn: AgeColumn): BurnedArea {
  const parts = listMarkedRegions(marks).flatMap(({ region, mark }) =>
    BURN_DEPTHS.filter((depth) => mark[depth] > 0).map((depth) => {
      const regionPercent = region.percentByAge[ageColumn];
      return {
        region,
        depth,
        fraction: mark[depth],
        regionPercent,
        burnedPercent: mark[depth] * regionPercent,
      };
    }),
  );
  return {
    parts,
    partialThicknessPercent: sumBurnedPercent(
      parts.filter(({ depth }) => depth === 'partialThickness'),
    ),
    fullThicknessPercent: sumBurnedPercent(parts.filter(({ depth }) => depth === 'fullThickness')),
    tbsaPercent: sumBurnedPercent(parts),
  };
}

export function createKnownArea(tbsaPercent: number, fullThicknessPercent = 0): BurnedArea {
  const partialThicknessPercent = removeFloatError(tbsaPercent - fullThicknessPercent);
  return { parts: [], partialThicknessPercent, fullThicknessPercent, tbsaPercent };
}
