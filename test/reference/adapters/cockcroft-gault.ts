import { calculateCockcroftGault } from '@/domain/renal/equations';

import { readRenalPatient } from '../renal-patient';

export function calculateCase(inputs) {
  return { clearanceMlMin: calculateCockcroftGault(readRenalPatient(inputs), inputs.weightKg) };
}
