import { estimateWeightKg, type Zone } from './zones';

export interface DosingWeight {
  weightKg: number;
  source: 'estimated' | 'measured';
}

const MAX_RELATIVE_DIFFERENCE = 0.5;

/** Whether measuredWeightKg is so far from zone's estimate that it may be a typing error. */
export function isOutlyingWeight(zone: Zone, measuredWeightKg: number): boolean {
  const estimatedKg = estimateWeightKg(zone);
  return Math.abs(measuredWeightKg - estimatedKg) > estimatedKg * MAX_RELATIVE_DIFFERENCE;
}

/** Prefers measuredWeightKg to zone's estimate, unless it is an outlier that is not confirmed. */
export function selectDosingWeight(
  zone: Zone,
  measuredWeightKg: number | undefined,
  isConfirmed: boolean,
): DosingWeight {
  if (
    measuredWeightKg !== undefined &&
    (isConfirmed || !isOutlyingWeight(zone, measuredWeightKg))
  ) {
    return { weightKg: measuredWeightKg, source: 'measured' };
  }
  return { weightKg: estimateWeightKg(zone), source: 'estimated' };
}
