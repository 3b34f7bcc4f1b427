import { calculateAgeWeeks, scoreFenton } from '@/domain/tools/fenton/calculation';
import { splitAge } from '@/domain/tools/gestational-age/calculation';

export function calculateCase(inputs) {
  const { completedWeeks, remainderDays } = inputs.postmenstrualAgeDays
    ? splitAge(inputs.postmenstrualAgeDays)
    : inputs;
  const ageWeeks = calculateAgeWeeks(completedWeeks, remainderDays);
  const scoreMeasure = (measure) => scoreFenton(measure, inputs.sex, ageWeeks, inputs[measure]);
  return {
    weightZScore: scoreMeasure('weightG')?.zScore ?? null,
    weightPercentile: scoreMeasure('weightG')?.percentile ?? null,
    lengthZScore: scoreMeasure('lengthCm')?.zScore ?? null,
    headCircumferenceZScore: scoreMeasure('headCircumferenceCm')?.zScore ?? null,
  };
}
