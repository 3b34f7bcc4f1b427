import erf from '@stdlib/math-base-special-erf';

import type { LmsTable } from '@/data/curves/curve-tables';
import { clampValue } from '@/domain/numbers/arithmetic';
import { removeFloatError, roundTo } from '@/domain/numbers/rounding';

/** The Box-Cox power, the median and the coefficient of variation. No bundled table has l = 0. */
export interface Lms {
  l: number;
  m: number;
  s: number;
}

interface LmsRow extends Lms {
  /** The age or length, in the unit of the table. */
  position: number;
}

export interface LmsLookup extends LmsRow {
  table: LmsTable;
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

export function getRow(table: LmsTable, index: number): LmsRow {
  const [l, m, s] = [table.l[index], table.m[index], table.s[index]];
  if (l === undefined || m === undefined || s === undefined) {
    throw new RangeError(`index must be an integer under ${table.m.length}, received ${index}`);
  }
  return { position: removeFloatError(table.start + index * table.interval), l, m, s };
}

/** The result is fractional for a position between two rows. */
export function getRowIndex(table: LmsTable, position: number): number {
  return roundTo((position - table.start) / table.interval, INDEX_DECIMALS);
}

export function coversPosition(table: LmsTable, position: number): boolean {
  const index = getRowIndex(table, position);
  return index >= 0 && index <= table.m.length - 1;
}

/** Interpolates linearly between rows. Beyond the table it extends the end segment. */
export function lookUpLms(table: LmsTable, position: number): LmsLookup {
  const index = getRowIndex(table, position);
  const lowerIndex = clampValue(Math.floor(index), 0, table.m.length - 2);
  const [lower, upper] = [getRow(table, lowerIndex), getRow(table, lowerIndex + 1)];
  const interpolateColumn = (key: keyof Lms): number =>
    lower[key] + (upper[key] - lower[key]) * (index - lowerIndex);
  return {
    table,
    position,
    l: interpolateColumn('l'),
    m: interpolateColumn('m'),
    s: interpolateColumn('s'),
  };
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
  const percentile = 50 * (1 + erf(zScore / Math.SQRT2));
  return { measurement, lookup, unrestrictedZScore, tail, zScore, percentile };
}
