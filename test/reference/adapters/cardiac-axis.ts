import { calculateAxis } from '@/domain/tools/cardiac-axis/calculation';

export function calculateCase({ leadINetMm, leadAvfNetMm }) {
  return { axisDegrees: calculateAxis(leadINetMm, leadAvfNetMm) };
}
