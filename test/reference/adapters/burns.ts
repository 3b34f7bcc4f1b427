import { AGE_COLUMNS, loadBodyRegions } from '@/data/burns/body-tables';
import { convertToCanonical, WEIGHT_UNITS } from '@/domain/numbers/units';
import { calculateBurnedArea } from '@/domain/tools/burns/area';
import { calculateFluidPlan, calculateMaintenanceMlPerDay } from '@/domain/tools/burns/fluids';

const ADULT_AGE_YEARS = 16;

function selectAgeColumn(ageYears) {
  return ageYears >= ADULT_AGE_YEARS
    ? 'adult'
    : AGE_COLUMNS.findLast((column) => Number(column) <= ageYears);
}

export function calculateCase(inputs) {
  const ageColumn = inputs.ageColumn ?? selectAgeColumn(inputs.ageYears ?? inputs.ageMonths / 12);
  const marks = Object.fromEntries(
    loadBodyRegions().map(({ id, partId }) => [
      id,
      { partialThickness: inputs.burnedFractionByRegion?.[partId] ?? 0, fullThickness: 0 },
    ]),
  );
  const tbsaPercent = inputs.tbsaPercent ?? calculateBurnedArea(marks, ageColumn).tbsaPercent;
  const weightKg = inputs.weightKg ?? convertToCanonical(inputs.weightLb, WEIGHT_UNITS[1]);
  const plan = calculateFluidPlan({ timeSinceBurnHours: 0, ...inputs, tbsaPercent, weightKg });
  return {
    ageColumn,
    tbsaPercent,
    total24hMl: plan.totalMl,
    first8hMl: plan.halfMl,
    next16hMl: plan.halfMl,
    first8hRemainingMl: plan.firstPhaseRemainingMl,
    first8hRateMlPerHour: plan.firstPhaseMlPerHour,
    next16hRateMlPerHour: plan.secondPhaseMlPerHour,
    maintenanceMlPerDay: calculateMaintenanceMlPerDay(weightKg),
  };
}
