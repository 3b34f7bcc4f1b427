import { type BodyRegion, loadBodyRegions } from '@/data/burns/body-tables';
import { removeFloatError } from '@/domain/numbers/rounding';

export const BURN_DEPTHS = ['partialThickness', 'fullThickness'] as const;

export type BurnDepth = (typeof BURN_DEPTHS)[number];

/** The burned fraction of one region at each depth. The two add up to at most 1. */
export type RegionMark = Readonly<Record<BurnDepth, number>>;

/** Marks by region id. They hold fractions, so that a change of age recalculates the area. */
export type BurnMarks = Readonly<Record<string, RegionMark>>;

const EMPTY_MARK: RegionMark = { partialThickness: 0, fullThickness: 0 };

export function getRegionMark(marks: BurnMarks, regionId: string): RegionMark {
  return marks[regionId] ?? EMPTY_MARK;
}

function getOtherDepth(depth: BurnDepth): BurnDepth {
  return depth === 'partialThickness' ? 'fullThickness' : 'partialThickness';
}

/** Sets the fraction at depth. The other depth shrinks when the two would exceed the region. */
export function setRegionFraction(
  marks: BurnMarks,
  regionId: string,
  depth: BurnDepth,
  fraction: number,
): BurnMarks {
  const mark = getRegionMark(marks, regionId);
  const otherDepth = getOtherDepth(depth);
  const otherFraction = Math.min(mark[otherDepth], removeFloatError(1 - fraction));
  return { ...marks, [regionId]: { ...mark, [depth]: fraction, [otherDepth]: otherFraction } };
}

/**
 * Applies a tap: depth takes the unmarked part of the region, or all of it when none is left.
 * A region that already has depth is unchanged, so that a tap can select it again.
 */
export function markRegion(marks: BurnMarks, regionId: string, depth: BurnDepth): BurnMarks {
  const mark = getRegionMark(marks, regionId);
  if (mark[depth] > 0) return marks;
  const unmarkedFraction = removeFloatError(1 - mark[getOtherDepth(depth)]);
  return setRegionFraction(marks, regionId, depth, unmarkedFraction || 1);
}

export function eraseRegion(marks: BurnMarks, regionId: string): BurnMarks {
  return { ...marks, [regionId]: EMPTY_MARK };
}

/** Lists the marked regions in the order of the Lund-Browder table. */
export function listMarkedRegions(marks: BurnMarks): { region: BodyRegion; mark: RegionMark }[] {
  return loadBodyRegions()
    .map((region) => ({ region, mark: getRegionMark(marks, region.id) }))
    .filter(({ mark }) => mark.partialThickness + mark.fullThickness > 0);
}

/** Serializes marks as `regionId:partialThickness:fullThickness` items joined by semicolons. */
export function serializeMarks(marks: BurnMarks): string {
  return listMarkedRegions(marks)
    .map(({ region, mark }) => `${region.id}:${mark.partialThickness}:${mark.fullThickness}`)
    .join(';');
}

/** Returns undefined when entry is empty or any item is malformed, since a partial area is wrong. */
export function parseMarks(entry: string): BurnMarks | undefined {
  const marks: Record<string, RegionMark> = {};
  for (const item of entry.split(';')) {
    const [regionId = '', ...fractionTexts] = item.split(':');
    const [partialThickness = NaN, fullThickness = NaN] = fractionTexts.map(Number);
    const total = removeFloatError(partialThickness + fullThickness);
    const isKnownRegion = loadBodyRegions().some(({ id }) => id === regionId);
    if (!(isKnownRegion && partialThickness >= 0 && fullThickness >= 0 && total > 0 && total <= 1))
      return undefined;
    marks[regionId] = { partialThickness, fullThickness };
  }
  return marks;
}
