import type { AgeColumn } from '@/data/burns/body-tables';
import { clampValue } from '@/domain/numbers/arithmetic';
import { removeFloatError } from '@/domain/numbers/rounding';

import { isChildColumn } from './area';
import type { Burn, Mechanism } from './severity';

export const FIRST_PHASE_HOURS = 8;
const SECOND_PHASE_HOURS = 16;
export const RESUSCITATION_HOURS = FIRST_PHASE_HOURS + SECOND_PHASE_HOURS;

const SMALL_CHILD_MAX_WEIGHT_KG = 30;
const MAX_CATCH_UP_MULTIPLE = 2;
const MIN_CATCH_UP_HOURS = 1;

type FluidProtocol = 'parkland' | 'atls';

interface CoefficientParameters {
  protocol: FluidProtocol;
  ageColumn: AgeColumn;
  mechanism: Mechanism | undefined;
  /** Needed only in the 10–14 column, which straddles the ATLS limit of 14 years. */
  atlsAgeGroup: 'child' | 'adult' | undefined;
}

interface FluidParameters {
  coefficientMlPerKgPerPercent: number;
  weightKg: number;
  tbsaPercent: number;
  timeSinceBurnHours?: number;
  fluidGivenMl?: number;
}

/**
 * - `untimed`: the time of the burn is unknown.
 * - `firstPhase`: the rest of the first half can be spread over the hours left.
 * - `firstPhaseLate`: that catch-up rate would be unsafe, so the nominal rate applies.
 * - `firstPhaseGiven`: the first half has already been infused.
 * - `secondPhase`: from 8 h to 24 h.
 * - `expired`: the formula no longer applies.
 */
export type FluidStage =
  'untimed' | 'firstPhase' | 'firstPhaseLate' | 'firstPhaseGiven' | 'secondPhase' | 'expired';

export interface FluidPlan extends Required<FluidParameters> {
  stage: FluidStage;
  totalMl: number;
  halfMl: number;
  /** The catch-up rate in the `firstPhase` stage; the nominal rate in every other. */
  firstPhaseMlPerHour: number;
  secondPhaseMlPerHour: number;
  firstPhaseRemainingMl: number;
  firstPhaseRemainingHours: number;
  totalRemainingMl: number;
}

/** Returns mL per kg per %TBSA, or null while ATLS still needs the mechanism or the age group. */
export function selectCoefficient({
  protocol,
  ageColumn,
  mechanism,
  atlsAgeGroup,
}: CoefficientParameters): number | null {
  if (protocol === 'parkland' || mechanism === 'electrical') return 4;
  if (!mechanism || (ageColumn === '10' && !atlsAgeGroup)) return null;
  const isChild = ageColumn === '10' ? atlsAgeGroup === 'child' : isChildColumn(ageColumn);
  return isChild ? 3 : 2;
}

/** Half of the volume is due 8 h after the burn, not after arrival; the other half by 24 h. */
export function calculateFluidPlan(parameters: FluidParameters): FluidPlan {
  const {
    coefficientMlPerKgPerPercent,
    weightKg,
    tbsaPercent,
    timeSinceBurnHours = 0,
    fluidGivenMl = 0,
  } = parameters;
  const totalMl = removeFloatError(coefficientMlPerKgPerPercent * weightKg * tbsaPercent);
  const halfMl = totalMl / 2;
  const firstPhaseNominalMlPerHour = halfMl / FIRST_PHASE_HOURS;
  const firstPhaseRemainingMl = Math.max(0, halfMl - fluidGivenMl);
  const firstPhaseRemainingHours = removeFloatError(
    Math.max(0, FIRST_PHASE_HOURS - timeSinceBurnHours),
  );
  const catchUpMlPerHour = firstPhaseRemainingMl / firstPhaseRemainingHours;

  function getStage(): FluidStage {
    if (parameters.timeSinceBurnHours === undefined) return 'untimed';
    if (timeSinceBurnHours >= RESUSCITATION_HOURS) return 'expired';
    if (timeSinceBurnHours >= FIRST_PHASE_HOURS) return 'secondPhase';
    if (firstPhaseRemainingMl === 0) return 'firstPhaseGiven';
    const catchUpMultiple = removeFloatError(catchUpMlPerHour / firstPhaseNominalMlPerHour);
    const isLate =
      firstPhaseRemainingHours < MIN_CATCH_UP_HOURS || catchUpMultiple > MAX_CATCH_UP_MULTIPLE;
    return isLate ? 'firstPhaseLate' : 'firstPhase';
  }

  const stage = getStage();
  return {
    coefficientMlPerKgPerPercent,
    weightKg,
    tbsaPercent,
    timeSinceBurnHours,
    fluidGivenMl,
    stage,
    totalMl,
    halfMl,
    firstPhaseMlPerHour: stage === 'firstPhase' ? catchUpMlPerHour : firstPhaseNominalMlPerHour,
    secondPhaseMlPerHour: halfMl / SECOND_PHASE_HOURS,
    firstPhaseRemainingMl,
    firstPhaseRemainingHours,
    totalRemainingMl: Math.max(0, totalMl - fluidGivenMl),
  };
}

/** Whether maintenance fluid and the child's urine target apply. */
export function isSmallChild(ageColumn: AgeColumn, weightKg: number): boolean {
  return ageColumn !== 'adult' && weightKg <= SMALL_CHILD_MAX_WEIGHT_KG;
}

/** Splits weightKg into the first 10 kg, the next 10 kg and the rest. */
export function splitMaintenanceWeight(weightKg: number): [number, number, number] {
  return [Math.min(weightKg, 10), clampValue(weightKg - 10, 0, 10), Math.max(weightKg - 20, 0)];
}

/** Holliday and Segar, 1957. */
export function calculateMaintenanceMlPerDay(weightKg: number): number {
  const [firstTierKg, secondTierKg, thirdTierKg] = splitMaintenanceWeight(weightKg);
  return 100 * firstTierKg + 50 * secondTierKg + 20 * thirdTierKg;
}

/** Returns one target, or the two limits of a range, in mL per kg per hour. */
export function selectUrineTargets({ ageColumn, mechanism }: Burn, weightKg: number): number[] {
  if (mechanism === 'electrical') return [1, 1.5];
  return isSmallChild(ageColumn, weightKg) ? [1] : [0.5];
}
