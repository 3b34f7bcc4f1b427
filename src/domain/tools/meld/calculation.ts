import { clampValue } from '@/domain/numbers/arithmetic';
import { roundTo } from '@/domain/numbers/rounding';
import type { Sex } from '@/domain/tool/common-inputs';

export const MELD_VARIANTS = ['original', 'meld-na', 'meld-3'] as const;

export type MeldVariant = (typeof MELD_VARIANTS)[number];

export interface MeldPatient {
  bilirubinMgDl: number;
  inr: number;
  creatinineMgDl: number;
  isOnDialysis: boolean;
  /** Required by MELD-Na and MELD 3.0. */
  sodiumMeqL?: number;
  /** Required by MELD 3.0. */
  albuminGDl?: number;
  sex?: Sex;
  /** Whether the patient is 12 to 17 years old. */
  isAdolescent?: boolean;
}

/** The values that enter the equations, after each limit. */
interface MeldTerms {
  bilirubinMgDl: number;
  inr: number;
  creatinineMgDl: number;
  sodiumDeficitMeqL: number;
  albuminDeficitGDl: number;
  sexPoints: number;
}

export const MAX_MELD_POINTS = 40;
export const MAX_POINTS_WITHOUT_SODIUM = 11;
export const CREATININE_CAPS_MG_DL = { original: 4, 'meld-na': 4, 'meld-3': 3 };

export function calculateTerms(variant: MeldVariant, patient: MeldPatient): MeldTerms {
  const { sodiumMeqL = 137, albuminGDl = 3.5 } = patient;
  const capMgDl = CREATININE_CAPS_MG_DL[variant];
  return {
    bilirubinMgDl: Math.max(patient.bilirubinMgDl, 1),
    inr: Math.max(patient.inr, 1),
    creatinineMgDl: patient.isOnDialysis ? capMgDl : clampValue(patient.creatinineMgDl, 1, capMgDl),
    sodiumDeficitMeqL: 137 - clampValue(sodiumMeqL, 125, 137),
    albuminDeficitGDl: 3.5 - clampValue(albuminGDl, 1.5, 3.5),
    sexPoints: patient.sex === 'female' || patient.isAdolescent ? 1.33 : 0,
  };
}

function roundAndCap(unroundedPoints: number): number {
  return Math.min(roundTo(unroundedPoints, 0), MAX_MELD_POINTS);
}

/** Kamath, 2001. */
function calculateOriginalMeld({ creatinineMgDl, bilirubinMgDl, inr }: MeldTerms): number {
  return (
    9.57 * Math.log(creatinineMgDl) + 3.78 * Math.log(bilirubinMgDl) + 11.2 * Math.log(inr) + 6.43
  );
}

/** OPTN, 2016. */
function calculateMeldNa(terms: MeldTerms): number {
  const originalPoints = roundAndCap(calculateOriginalMeld(terms));
  if (originalPoints <= MAX_POINTS_WITHOUT_SODIUM) return originalPoints;
  const { sodiumDeficitMeqL } = terms;
  return originalPoints + 1.32 * sodiumDeficitMeqL - 0.033 * originalPoints * sodiumDeficitMeqL;
}

/** Kim, 2021. */
function calculateMeld3(terms: MeldTerms): number {
  const { bilirubinMgDl, inr, creatinineMgDl, sodiumDeficitMeqL, albuminDeficitGDl } = terms;
  return (
    terms.sexPoints +
    4.56 * Math.log(bilirubinMgDl) +
    0.82 * sodiumDeficitMeqL -
    0.24 * sodiumDeficitMeqL * Math.log(bilirubinMgDl) +
    9.09 * Math.log(inr) +
    11.14 * Math.log(creatinineMgDl) +
    1.85 * albuminDeficitGDl -
    1.83 * albuminDeficitGDl * Math.log(creatinineMgDl) +
    6
  );
}

const EQUATIONS = {
  original: calculateOriginalMeld,
  'meld-na': calculateMeldNa,
  'meld-3': calculateMeld3,
};

export function calculateUnroundedMeld(variant: MeldVariant, patient: MeldPatient): number {
  return EQUATIONS[variant](calculateTerms(variant, patient));
}

export function calculateMeld(variant: MeldVariant, patient: MeldPatient): number {
  return roundAndCap(calculateUnroundedMeld(variant, patient));
}
