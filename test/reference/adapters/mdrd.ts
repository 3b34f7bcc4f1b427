import { calculateMdrd } from '@/domain/renal/equations';

import { readRenalPatient } from '../renal-patient';

export function calculateCase(inputs) {
  return { egfrMlMin173M2: calculateMdrd(readRenalPatient(inputs)) };
}
