import type { Sex } from '@/domain/tool/common-inputs';

export interface RenalPatient {
  sex: Sex;
  ageYears: number;
  creatinineMgDl: number;
}

export const CKD_EPI_CONSTANTS = {
  female: { kappa: 0.7, alpha: -0.241, sexFactor: 1.012 },
  male: { kappa: 0.9, alpha: -0.302, sexFactor: 1 },
};
export const MDRD_SEX_FACTORS = { female: 0.742, male: 1 };
export const COCKCROFT_GAULT_SEX_FACTORS = { female: 0.85, male: 1 };

/** Inker, 2021. Returns mL/min/1.73 m². */
export function calculateCkdEpi({ sex, ageYears, creatinineMgDl }: RenalPatient): number {
  const { kappa, alpha, sexFactor } = CKD_EPI_CONSTANTS[sex];
  const ratio = creatinineMgDl / kappa;
  return (
    142 * Math.min(ratio, 1) ** alpha * Math.max(ratio, 1) ** -1.2 * 0.9938 ** ageYears * sexFactor
  );
}

/** Levey, 2006, without the race factor. Returns mL/min/1.73 m². */
export function calculateMdrd({ sex, ageYears, creatinineMgDl }: RenalPatient): number {
  return 175 * creatinineMgDl ** -1.154 * ageYears ** -0.203 * MDRD_SEX_FACTORS[sex];
}

/** Cockcroft and Gault, 1976. Returns mL/min. */
export function calculateCockcroftGault(
  { sex, ageYears, creatinineMgDl }: RenalPatient,
  weightKg: number,
): number {
  return (((140 - ageYears) * weightKg) / (72 * creatinineMgDl)) * COCKCROFT_GAULT_SEX_FACTORS[sex];
}
