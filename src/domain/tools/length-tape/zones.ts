import type { Range } from '@/domain/resuscitation/dose-rules';

/** In the order of the tape. */
export const ZONE_COLORS = [
  'grey',
  'pink',
  'red',
  'purple',
  'yellow',
  'white',
  'blue',
  'orange',
  'green',
] as const;

export type ZoneColor = (typeof ZONE_COLORS)[number];

/** Grey is divided into three zones, by weight in kg. */
export type ZoneId = 'grey3' | 'grey4' | 'grey5' | Exclude<ZoneColor, 'grey'>;

export interface Zone {
  id: ZoneId;
  color: ZoneColor;
  /** The zone runs from this length up to that of the next zone. */
  minLengthCm: number;
  weightRangeKg: Range;
}

export const MAX_LENGTH_CM = 143;

/** In ascending order. Sources: docs/clinical/paediatric-emergency.md. */
export const ZONES: Record<ZoneId, Zone> = {
  grey3: { id: 'grey3', color: 'grey', minLengthCm: 46.8, weightRangeKg: [3, 3] },
  grey4: { id: 'grey4', color: 'grey', minLengthCm: 51.9, weightRangeKg: [4, 4] },
  grey5: { id: 'grey5', color: 'grey', minLengthCm: 55, weightRangeKg: [5, 5] },
  pink: { id: 'pink', color: 'pink', minLengthCm: 59.2, weightRangeKg: [6, 7] },
  red: { id: 'red', color: 'red', minLengthCm: 66.9, weightRangeKg: [8, 9] },
  purple: { id: 'purple', color: 'purple', minLengthCm: 74.2, weightRangeKg: [10, 11] },
  yellow: { id: 'yellow', color: 'yellow', minLengthCm: 83.8, weightRangeKg: [12, 14] },
  white: { id: 'white', color: 'white', minLengthCm: 95.4, weightRangeKg: [15, 18] },
  blue: { id: 'blue', color: 'blue', minLengthCm: 108.3, weightRangeKg: [19, 23] },
  orange: { id: 'orange', color: 'orange', minLengthCm: 121.5, weightRangeKg: [24, 29] },
  green: { id: 'green', color: 'green', minLengthCm: 130.7, weightRangeKg: [30, 36] },
};

/** Returns the last zone that starts at or under lengthCm, or the first for a shorter child. */
export function findZoneByLength(lengthCm: number): Zone {
  return Object.values(ZONES).findLast((zone) => zone.minLengthCm <= lengthCm) ?? ZONES.grey3;
}

export function estimateWeightKg({ weightRangeKg: [minKg, maxKg] }: Zone): number {
  return (minKg + maxKg) / 2;
}
