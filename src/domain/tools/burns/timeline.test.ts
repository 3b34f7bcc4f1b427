import { calculateFluidPlan } from './fluids';
import { getPlannedVolumeMl, listInfusionPeriods } from './timeline';

/** The plan totals 7,420 mL. */
function listPlannedVolumesMl(timeSinceBurnHours, fluidGivenMl) {
  const plan = calculateFluidPlan({
    coefficientMlPerKgPerPercent: 4,
    weightKg: 70,
    tbsaPercent: 26.5,
    timeSinceBurnHours,
    fluidGivenMl,
  });
  return listInfusionPeriods(plan).flatMap((period) => getPlannedVolumeMl(period, plan) ?? []);
}

test('plans the rest of the first half, then the second half', () => {
  expect(listPlannedVolumesMl(2, 500)).toEqual([3210, 3710]);
});

test('plans only the hours left of the second phase', () => {
  expect(listPlannedVolumesMl(16, 5000)).toEqual([1855]);
});

test('plans no volume larger than the one still owed', () => {
  expect(listPlannedVolumesMl(12, 7000)).toEqual([]);
});
