import { calculateBsa } from '@/domain/anthropometry/body-size';

export function calculateCase(inputs) {
  return { bsaM2: calculateBsa(inputs) };
}
