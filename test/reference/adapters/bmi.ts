import { calculateBmi } from '@/domain/anthropometry/body-size';

export function calculateCase(inputs) {
  return { bmiKgM2: calculateBmi(inputs) };
}
