import { timiDefinition } from '@/domain/tools/timi/definition';
import { getResult } from '@test/evaluate';
import { createChecklistEntry, selectAgeEntry } from '@test/scores';

function createStemiEntries({
  ageYears,
  systolicMmHg,
  heartRateBpm,
  weightKg,
  killipClass,
  ...criteria
}) {
  return {
    variant: 'stemi',
    stemiAge: selectAgeEntry(ageYears),
    stemiCriteria: createChecklistEntry({
      ...criteria,
      systolicUnder100: systolicMmHg < 100,
      heartRateOver100: heartRateBpm > 100,
      killipAtLeast2: killipClass >= 2,
      weightUnder67: weightKg < 67,
    }),
  };
}

export function calculateCase({ variant, ...inputs }) {
  const entries =
    variant === 'stemi'
      ? createStemiEntries(inputs)
      : { nstemiCriteria: createChecklistEntry(inputs) };
  return { totalPoints: getResult(timiDefinition, entries).value };
}
