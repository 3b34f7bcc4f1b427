export type WeightGroup = 'under1500G' | 'from1500G';

/** The lowest and the highest normal neutrophil count, per mm³. */
type NeutrophilRange = readonly [min: number, max: number];

export interface ReferenceRow extends Record<WeightGroup, NeutrophilRange> {
  ageHours: number;
  /** The lowest count that scores. */
  leukocytosisPerMm3: number;
  maxImmaturePerMm3: number;
  maxImmatureToTotal: number;
}

/** Manroe, 1979 and, under 1,500 g, Mouzinho, 1994. The last row holds until day 28. */
export const REFERENCE_ROWS: readonly ReferenceRow[] = (
  [
    [0, [500, 6300], [1800, 5400], 1100, 0.16, 25000],
    [12, [1800, 12400], [7800, 14500], 1500, 0.16, 30000],
    [24, [2200, 14000], [7000, 12600], 1280, 0.16, 30000],
    [36, [1800, 11600], [5400, 10600], 1100, 0.15, 21000],
    [48, [1100, 9000], [3600, 8500], 850, 0.13, 21000],
    [60, [1100, 6000], [3000, 7200], 600, 0.13, 21000],
    [72, [1100, 6000], [1800, 7000], 550, 0.13, 21000],
    [120, [1100, 6000], [1800, 5400], 500, 0.12, 21000],
  ] as const
).map(
  ([
    ageHours,
    under1500G,
    from1500G,
    maxImmaturePerMm3,
    maxImmatureToTotal,
    leukocytosisPerMm3,
  ]) => ({
    ageHours,
    under1500G,
    from1500G,
    maxImmaturePerMm3,
    maxImmatureToTotal,
    leukocytosisPerMm3,
  }),
);

/** Returns the row nearest to ageHours, and the later one on a tie. */
export function findReferenceRow(ageHours: number): ReferenceRow {
  const getDistance = (row: ReferenceRow): number => Math.abs(row.ageHours - ageHours);
  return REFERENCE_ROWS.reduce((nearestRow, row) =>
    getDistance(row) <= getDistance(nearestRow) ? row : nearestRow,
  );
}

export function findWeightGroup(birthWeightG: number): WeightGroup {
  return birthWeightG < 1500 ? 'under1500G' : 'from1500G';
}
