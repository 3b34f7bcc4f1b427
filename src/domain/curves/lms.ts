import type { LmsTable } from '@/data/curves/curve-tables';
import { clampValue } from '@/domain/numbers/arithmetic';
import { calculateNormalCdf } from '@/domain/numbers/normal-distribution';
import { roundTo } from '@/domain/numbers/rounding';

/** The Box-Cox power, the median and the coefficient of variation. No bundled table has l = 0. */
export interface Lms {
  l: number;
  m: number;
  s: number;
}

export interface LmsLookup extends Lms {
  table: LmsTable;
  /** The age or length, in the unit of the table. */
  position: number;
  /** Fractional for a position between two rows, and out of bounds for one beyond the table. */
  rowIndex: number;
}

/** The two outermost curves on the side of a measurement that lies beyond ±3. */
export interface Tail {
  sign: number;
  valueAtZ2: number;
  valueAtZ3: number;
}

export interface LmsScore {
  measurement: number;
  lookup: LmsLookup;
  unrestrictedZScore: number;
  /** Present when zScore is the restricted z-score. */
  tail?: Tail;
  zScore: number;
  percentile: number;
}

const INDEX_DECIMALS = 9;

export function getRow(table: LmsTable, rowIndex: number): Lms {
  const l = table.l[rowIndex];
  const m = table.m[rowIndex];
  const s = table.s[rowIndex];
  if (l === undefined || m === undefined || s === undefined) {
    throw new RangeError(
      `rowIndex must be an integer under ${table.m.length}, received ${rowIndex}`,
    );
  }
  return { l, m, s };
}

/** Returns the index of the first of the two rows that rowIndex is interpolated from. */
export function getLowerRowIndex(table: LmsTable, rowIndex: number): number {
  return clampValue(Math.floor(rowIndex), 0, table.m.length - 2);
}

/** Interpolates linearly between rows. Beyond the table it extends the end segment. */
export function lookUpLms(table: LmsTable, position: number): LmsLookup {
  const rowIndex = roundTo((position - table.start) / table.interval, INDEX_DECIMALS);
  const lowerIndex = getLowerRowIndex(table, rowIndex);
  const lower = getRow(table, lowerIndex);
  const upper = getRow(table, lowerIndex + 1);
  const fraction = rowIndex - lowerIndex;
  return {
    table,
    position,
    rowIndex,
    l: lower.l + (upper.l - lower.l) * fraction,
    m: lower.m + (upper.m - lower.m) * fraction,
    s: lower.s + (upper.s - lower.s) * fraction,
  };
}

export function isWithinTable({ table, rowIndex }: LmsLookup): boolean {
  return rowIndex >= 0 && rowIndex <= table.m.length - 1;
}

export function calculateValueAtZScore({ l, m, s }: Lms, zScore: number): number {
  return m * (1 + l * s * zScore) ** (1 / l);
}

function findTail(lms: Lms, zScore: number): Tail | undefined {
  // With l = 1 (length, height, head) the curves are evenly spaced, so there is nothing to restrict.
  if (lms.l === 1 || Math.abs(zScore) <= 3) return undefined;
  const sign = Math.sign(zScore);
  return {
    sign,
    valueAtZ2: calculateValueAtZScore(lms, 2 * sign),
    valueAtZ3: calculateValueAtZScore(lms, 3 * sign),
  };
}

/** Scores by the LMS method. Beyond ±3, one z is the distance between the curves of ±2 and ±3. */
export function scoreMeasurement(lookup: LmsLookup, measurement: number): LmsScore {
  const { l, m, s } = lookup;
  const unrestrictedZScore = ((measurement / m) ** l - 1) / (l * s);
  const tail = findTail(lookup, unrestrictedZScore);
  const zScore = tail
    ? 3 * tail.sign + (measurement - tail.valueAtZ3) / Math.abs(tail.valueAtZ3 - tail.valueAtZ2)
    : unrestrictedZScore;
  const percentile = 100 * calculateNormalCdf(zScore);
  return { measurement, lookup, unrestrictedZScore, tail, zScore, percentile };
}
