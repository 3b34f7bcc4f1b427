export type Polarity = 'positive' | 'isoelectric' | 'negative';

/** Where the axis lies, clockwise from lead I. An exact axis has equal limits. */
export type AngleRange = readonly [startDegrees: number, endDegrees: number];

/** By the polarity of lead I, then of aVF. */
const QUADRANT_RANGES: Record<Polarity, Record<Polarity, AngleRange | null>> = {
  positive: { positive: [0, 90], isoelectric: [0, 0], negative: [-90, 0] },
  isoelectric: { positive: [90, 90], isoelectric: null, negative: [-90, -90] },
  negative: { positive: [90, 180], isoelectric: [180, 180], negative: [-180, -90] },
};

/** Lead II is perpendicular to −30°, so its polarity splits the quadrant from −90° to 0°. */
const LEAD_II_RANGES: Record<Polarity, AngleRange> = {
  positive: [-30, 0],
  isoelectric: [-30, -30],
  negative: [-90, -30],
};

/** Compensates for the smaller gain of an augmented lead (Novosel, 1999). */
export function scaleAvf(leadAvfNetMm: number): number {
  return (2 / Math.sqrt(3)) * leadAvfNetMm;
}

/** Returns degrees from −180 to 180, or null when both amplitudes are zero. */
export function calculateAxis(leadINetMm: number, leadAvfNetMm: number): number | null {
  if (leadINetMm === 0 && leadAvfNetMm === 0) return null;
  return (Math.atan2(scaleAvf(leadAvfNetMm), leadINetMm) * 180) / Math.PI;
}

/** Returns null when both leadI and leadAvf are isoelectric. */
export function findAngleRange(
  leadI: Polarity,
  leadAvf: Polarity,
  leadII: Polarity | undefined,
): AngleRange | null {
  const usesLeadII = leadI === 'positive' && leadAvf === 'negative' && leadII !== undefined;
  return usesLeadII ? LEAD_II_RANGES[leadII] : QUADRANT_RANGES[leadI][leadAvf];
}
