import { convertToCanonical, CREATININE_UNITS } from '@/domain/numbers/units';

export function readRenalPatient({ sex, ageYears, creatinineMgDl, creatinineUmolL }) {
  return {
    sex,
    ageYears,
    creatinineMgDl: creatinineMgDl ?? convertToCanonical(creatinineUmolL, CREATININE_UNITS[1]),
  };
}
