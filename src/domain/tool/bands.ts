import { clampValue } from '@/domain/numbers/arithmetic';

export const SEVERITIES = ['normal', 'warning', 'critical', 'neutral'] as const;

export type Severity = (typeof SEVERITIES)[number];

export interface Band {
  label: string;
  /** Replaces label in the result card's chip when label exceeds about 28 characters. */
  shortLabel?: string;
  severity: Severity;
  /** The band's limits as users read them, such as "130 a 159". */
  rangeText: string;
  description?: string;
}

/** A band that runs from min up to the min of the next band, so that a list has no gap. */
export interface RangeBand extends Band {
  min: number;
  excludesMin?: boolean;
}

export interface BandScale {
  segments: readonly Severity[];
  /** From 0 at the start of the first segment to 1 at the end of the last. */
  markerPosition: number;
}

export interface Classification {
  /** Every band of the current variant, for "Interpretação". */
  bands: readonly Band[];
  /** An element of bands. */
  band: Band;
  scale: BandScale;
}

const MARKER_INSET = 0.15;

/** Returns the band of value. The first band also takes every value under its min. */
export function findBand<Found extends Pick<RangeBand, 'min' | 'excludesMin'>>(
  bands: readonly Found[],
  value: number,
): Found {
  const band =
    bands.findLast(({ min, excludesMin }) => (excludesMin ? value > min : value >= min)) ??
    bands[0];
  if (!band || Number.isNaN(value)) {
    throw new RangeError(`value must fall in one of ${bands.length} bands, received ${value}`);
  }
  return band;
}

/** Classifies a result whose band a rule chose, rather than one number. */
export function selectBand(
  bands: readonly Band[],
  band: Band,
  fractionOfBand = 0.5,
): Classification {
  const offset = clampValue(fractionOfBand, MARKER_INSET, 1 - MARKER_INSET);
  return {
    bands,
    band,
    scale: {
      segments: bands.map(({ severity }) => severity),
      markerPosition: (bands.indexOf(band) + offset) / bands.length,
    },
  };
}

/** Classifies displayedValue, which the caller has already rounded. bands ascend by min. */
export function classifyValue(bands: readonly RangeBand[], displayedValue: number): Classification {
  const band = findBand(bands, displayedValue);
  const width = (bands[bands.indexOf(band) + 1]?.min ?? Infinity) - band.min;
  const isBounded = Number.isFinite(width) && width > 0;
  return selectBand(bands, band, isBounded ? (displayedValue - band.min) / width : undefined);
}
