/** An inclusive range. A single figure has equal limits. */
export type Range = readonly [min: number, max: number];

export interface DoseRule {
  perKg: Range;
  unit: 'mg' | 'g' | 'mEq' | 'mL' | 'J';
  /** In `unit` per mL of the solution as given, which differs by route. Only drugs have one. */
  concentrationPerMl?: number;
  /** Limits of a single dose, in `unit`. */
  minDose?: number;
  maxDose?: number;
}

const ADULT_BIPHASIC_ENERGY_J = 200;

/** Per-kg doses of paediatric life support. Sources: docs/clinical/paediatric-emergency.md. */
export const DOSE_RULES = {
  adrenalineArrest: { perKg: [0.01, 0.01], unit: 'mg', concentrationPerMl: 0.1, maxDose: 1 },
  adrenalineEndotracheal: { perKg: [0.1, 0.1], unit: 'mg', concentrationPerMl: 1, maxDose: 2.5 },
  adrenalineAnaphylaxis: { perKg: [0.01, 0.01], unit: 'mg', concentrationPerMl: 1, maxDose: 0.3 },
  amiodaroneArrestFirst: { perKg: [5, 5], unit: 'mg', concentrationPerMl: 50, maxDose: 300 },
  amiodaroneArrestRepeat: { perKg: [5, 5], unit: 'mg', concentrationPerMl: 50, maxDose: 150 },
  amiodaronePerfusing: { perKg: [5, 5], unit: 'mg', concentrationPerMl: 50, maxDose: 300 },
  lidocaine: { perKg: [1, 1], unit: 'mg', concentrationPerMl: 20, maxDose: 100 },
  atropine: {
    perKg: [0.02, 0.02],
    unit: 'mg',
    concentrationPerMl: 0.25,
    minDose: 0.1,
    maxDose: 0.5,
  },
  adenosineFirst: { perKg: [0.1, 0.1], unit: 'mg', concentrationPerMl: 3, maxDose: 6 },
  adenosineSecond: { perKg: [0.2, 0.2], unit: 'mg', concentrationPerMl: 3, maxDose: 12 },
  glucoseNeonate: { perKg: [0.2, 0.2], unit: 'g', concentrationPerMl: 0.1 },
  glucose: { perKg: [0.5, 1], unit: 'g', concentrationPerMl: 0.1, maxDose: 25 },
  calciumGluconate: { perKg: [60, 100], unit: 'mg', concentrationPerMl: 100, maxDose: 3000 },
  calciumChloride: { perKg: [20, 20], unit: 'mg', concentrationPerMl: 100, maxDose: 2000 },
  sodiumBicarbonate: { perKg: [1, 1], unit: 'mEq', concentrationPerMl: 1, maxDose: 50 },
  magnesiumSulfate: { perKg: [25, 50], unit: 'mg', concentrationPerMl: 100, maxDose: 2000 },
  naloxone: { perKg: [0.1, 0.1], unit: 'mg', concentrationPerMl: 0.4, maxDose: 2 },
  midazolamIntravenous: { perKg: [0.1, 0.1], unit: 'mg', concentrationPerMl: 1, maxDose: 5 },
  midazolamIntramuscular: { perKg: [0.2, 0.2], unit: 'mg', concentrationPerMl: 5, maxDose: 10 },
  diazepam: { perKg: [0.15, 0.2], unit: 'mg', concentrationPerMl: 5, maxDose: 10 },
  fluidBolus: { perKg: [10, 20], unit: 'mL' },
  defibrillationFirst: { perKg: [2, 2], unit: 'J', maxDose: ADULT_BIPHASIC_ENERGY_J },
  defibrillationSecond: { perKg: [4, 4], unit: 'J', maxDose: ADULT_BIPHASIC_ENERGY_J },
  defibrillationSubsequent: { perKg: [4, 10], unit: 'J', maxDose: ADULT_BIPHASIC_ENERGY_J },
  cardioversionFirst: { perKg: [0.5, 1], unit: 'J', maxDose: ADULT_BIPHASIC_ENERGY_J },
  cardioversionSecond: { perKg: [2, 2], unit: 'J', maxDose: ADULT_BIPHASIC_ENERGY_J },
} as const satisfies Record<string, DoseRule>;

export type DoseId = keyof typeof DOSE_RULES;
