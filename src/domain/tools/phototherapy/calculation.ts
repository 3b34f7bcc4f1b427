import { loadBilirubinTables, type ThresholdCurvesByRisk } from '@/data/curves/curve-tables';
import { removeFloatError, roundTo } from '@/domain/numbers/rounding';
import { convertFromCanonical, type Unit } from '@/domain/numbers/units';

/** In ascending order of urgency. */
export const TREATMENTS = ['phototherapy', 'escalation', 'exchange'] as const;

export type Treatment = (typeof TREATMENTS)[number];
export type TreatmentLevel = Treatment | 'belowThreshold';
/** In mg/dL. */
export type Thresholds = Record<Treatment, number>;

export interface RiskGroup {
  gestationalAgeWeeks: number;
  hasNeurotoxicityRiskFactor: boolean;
  isRisingDespitePhototherapy: boolean;
}

export const FIRST_HOUR = 1;
export const LAST_HOUR = 336;
export const ESCALATION_MARGIN_MG_DL = 2;

const CONFIRMATION_MARGIN_MG_DL = 3;
const CONFIRMATION_LEVEL_MG_DL = 15;

function lookUpThreshold(
  tables: ThresholdCurvesByRisk,
  hasRiskFactor: boolean,
  gestationalAgeWeeks: number,
  ageHours: number,
): number | undefined {
  const curves = hasRiskFactor ? tables.withRiskFactor : tables.withoutRiskFactor;
  const curve = curves.findLast(
    (candidate) => candidate.gestationalAgeWeeks <= gestationalAgeWeeks,
  );
  return curve?.hourlyMgDl[Math.floor(ageHours) - FIRST_HOUR];
}

export function coversAge(ageHours: number): boolean {
  return ageHours >= FIRST_HOUR && Math.floor(ageHours) <= LAST_HOUR;
}

/** AAP 2022, at the completed hour. Returns null under 35 weeks or outside hours 1 to 336. */
export function lookUpThresholds(riskGroup: RiskGroup, ageHours: number): Thresholds | null {
  const { gestationalAgeWeeks, hasNeurotoxicityRiskFactor, isRisingDespitePhototherapy } =
    riskGroup;
  const tables = loadBilirubinTables();
  const usesLowerExchangeCurve = hasNeurotoxicityRiskFactor || isRisingDespitePhototherapy;
  const phototherapy = lookUpThreshold(
    tables.phototherapy,
    hasNeurotoxicityRiskFactor,
    gestationalAgeWeeks,
    ageHours,
  );
  const exchange = lookUpThreshold(
    tables.exchange,
    usesLowerExchangeCurve,
    gestationalAgeWeeks,
    ageHours,
  );
  if (phototherapy === undefined || exchange === undefined) return null;
  return {
    phototherapy,
    escalation: removeFloatError(exchange - ESCALATION_MARGIN_MG_DL),
    exchange,
  };
}

/** Like lookUpThresholds, for a risk group and an age that are known to be covered. */
export function getThresholds(riskGroup: RiskGroup, ageHours: number): Thresholds {
  const thresholds = lookUpThresholds(riskGroup, ageHours);
  if (!thresholds) {
    throw new RangeError(
      `No thresholds for gestationalAgeWeeks ${riskGroup.gestationalAgeWeeks} at ageHours ${ageHours}`,
    );
  }
  return thresholds;
}

export function getDisplayedValue(valueMgDl: number, unit: Unit): number {
  return roundTo(convertFromCanonical(valueMgDl, unit), unit.decimals);
}

/** Returns how far bilirubin is under the threshold, in unit and between the displayed values. */
export function calculateMargin(bilirubinMgDl: number, thresholdMgDl: number, unit: Unit): number {
  return roundTo(
    getDisplayedValue(thresholdMgDl, unit) - getDisplayedValue(bilirubinMgDl, unit),
    unit.decimals,
  );
}

/** Returns the most urgent treatment whose threshold is reached. */
export function findTreatmentLevel(
  bilirubinMgDl: number,
  thresholds: Thresholds,
  unit: Unit,
): TreatmentLevel {
  return (
    TREATMENTS.findLast(
      (treatment) => calculateMargin(bilirubinMgDl, thresholds[treatment], unit) <= 0,
    ) ?? 'belowThreshold'
  );
}

export function requiresSerumConfirmation(
  transcutaneousMgDl: number,
  thresholds: Thresholds,
): boolean {
  const limitMgDl = Math.min(
    thresholds.phototherapy - CONFIRMATION_MARGIN_MG_DL,
    CONFIRMATION_LEVEL_MG_DL,
  );
  return roundTo(transcutaneousMgDl, 1) >= removeFloatError(limitMgDl);
}
