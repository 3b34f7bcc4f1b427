import { FIRST_PHASE_HOURS, type FluidPlan, RESUSCITATION_HOURS } from './fluids';

export interface InfusionPeriod {
  kind: 'elapsed' | 'firstPhase' | 'secondPhase';
  durationHours: number;
  mlPerHour: number;
}

/** Splits the first 24 h into what has elapsed and what remains at the rates that the plan shows. */
export function listInfusionPeriods(plan: FluidPlan): InfusionPeriod[] {
  const { stage, timeSinceBurnHours } = plan;
  if (stage === 'untimed' || stage === 'expired' || plan.totalRemainingMl === 0) return [];
  const periods: InfusionPeriod[] = [
    {
      kind: 'elapsed',
      durationHours: timeSinceBurnHours,
      mlPerHour: plan.fluidGivenMl / timeSinceBurnHours,
    },
    {
      kind: 'firstPhase',
      durationHours: plan.firstPhaseRemainingHours,
      mlPerHour: stage === 'firstPhaseGiven' ? 0 : plan.firstPhaseMlPerHour,
    },
    {
      kind: 'secondPhase',
      durationHours: RESUSCITATION_HOURS - Math.max(timeSinceBurnHours, FIRST_PHASE_HOURS),
      mlPerHour: plan.secondPhaseMlPerHour,
    },
  ];
  return periods.filter(({ durationHours }) => durationHours > 0);
}

/** Returns undefined for elapsed time, or when a nominal rate would exceed the volume still owed. */
export function getPlannedVolumeMl(
  { kind, durationHours, mlPerHour }: InfusionPeriod,
  plan: FluidPlan,
): number | undefined {
  const volumeMl = mlPerHour * durationHours;
  return kind === 'elapsed' || volumeMl > plan.totalRemainingMl ? undefined : volumeMl;
}
