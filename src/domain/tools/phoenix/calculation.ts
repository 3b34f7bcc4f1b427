import { sumValues } from '@/domain/numbers/arithmetic';
import { roundTo } from '@/domain/numbers/rounding';

/** The mean arterial pressures, in mmHg, under which an age group scores one and two points. */
export const PRESSURE_LIMITS_MMHG = {
  under1Month: [31, 17],
  from1Month: [39, 25],
  from1Year: [44, 31],
  from2Years: [45, 32],
  from5Years: [49, 36],
  from12Years: [52, 38],
} as const;

/** Either ratio under its limit meets the level. */
export const RESPIRATORY_LEVELS = [
  { points: 1, needsInvasiveSupport: false, pao2RatioLimit: 400, spo2RatioLimit: 292 },
  { points: 2, needsInvasiveSupport: true, pao2RatioLimit: 200, spo2RatioLimit: 220 },
  { points: 3, needsInvasiveSupport: true, pao2RatioLimit: 100, spo2RatioLimit: 148 },
];

export const MAX_USABLE_SPO2_PERCENT = 97;
export const SEPSIS_MIN_POINTS = 2;

export const ORGAN_SYSTEMS = [
  'respiratory',
  'cardiovascular',
  'coagulation',
  'neurologic',
] as const;

export const MAX_POINTS = { respiratory: 3, cardiovascular: 6, coagulation: 2, neurologic: 2 };

export const SYSTEM_VARIABLES = {
  respiratory: ['oxygenation'],
  cardiovascular: ['vasoactiveDrugs', 'lactate', 'meanArterialPressure'],
  coagulation: ['platelets', 'inr', 'dDimer', 'fibrinogen'],
  neurologic: ['glasgow', 'pupils'],
} as const;

export type OrganSystem = (typeof ORGAN_SYSTEMS)[number];
export type Variable = (typeof SYSTEM_VARIABLES)[OrganSystem][number];

export interface PhoenixPatient {
  ageGroup: keyof typeof PRESSURE_LIMITS_MMHG;
  hasSuspectedInfection: boolean;
  respiratorySupport?: 'none' | 'non-invasive' | 'invasive';
  fio2Percent?: number;
  spo2Percent?: number;
  pao2MmHg?: number;
  vasoactiveDrugCount?: number;
  lactateMmolL?: number;
  systolicMmHg?: number;
  diastolicMmHg?: number;
  meanArterialMmHg?: number;
  plateletsPerMm3?: number;
  inr?: number;
  dDimerMgLFeu?: number;
  fibrinogenMgDl?: number;
  glasgowPoints?: number;
  hasFixedPupils?: boolean;
}

interface DerivedValues {
  pao2Ratio?: number;
  spo2Ratio?: number;
  /** As measured, or else estimated from the systolic and diastolic pressures. */
  meanArterialMmHg?: number;
}

export interface PhoenixScore extends DerivedValues {
  /** Undefined for a variable that was not measured, which adds nothing to its system. */
  variablePoints: Record<Variable, number | undefined>;
  systemPoints: Record<OrganSystem, number>;
  totalPoints: number;
  hasSepsis: boolean;
  hasSepticShock: boolean;
}

function divideByFio2(
  value: number | undefined,
  fio2Percent: number | undefined,
): number | undefined {
  if (value === undefined || fio2Percent === undefined) return undefined;
  // Unrounded, 55 / 0.55 falls just under the limit of 100.
  return roundTo(value / (fio2Percent / 100), 6);
}

function estimateMeanPressure({ systolicMmHg, diastolicMmHg }: PhoenixPatient): number | undefined {
  if (systolicMmHg === undefined || diastolicMmHg === undefined) return undefined;
  return diastolicMmHg + (systolicMmHg - diastolicMmHg) / 3;
}

function deriveValues(patient: PhoenixPatient): DerivedValues {
  const { pao2MmHg, spo2Percent, fio2Percent } = patient;
  const isSpo2Usable = spo2Percent !== undefined && spo2Percent <= MAX_USABLE_SPO2_PERCENT;
  return {
    pao2Ratio: divideByFio2(pao2MmHg, fio2Percent),
    spo2Ratio: isSpo2Usable ? divideByFio2(spo2Percent, fio2Percent) : undefined,
    meanArterialMmHg: patient.meanArterialMmHg ?? estimateMeanPressure(patient),
  };
}

function scoreOxygenation(
  { respiratorySupport }: PhoenixPatient,
  { pao2Ratio, spo2Ratio }: DerivedValues,
): number | undefined {
  if (respiratorySupport === 'none') return 0;
  if (!respiratorySupport || (pao2Ratio ?? spo2Ratio) === undefined) return undefined;
  const highestLevel = RESPIRATORY_LEVELS.findLast(
    ({ needsInvasiveSupport, pao2RatioLimit, spo2RatioLimit }) =>
      (respiratorySupport === 'invasive' || !needsInvasiveSupport) &&
      ((pao2Ratio ?? Infinity) < pao2RatioLimit || (spo2Ratio ?? Infinity) < spo2RatioLimit),
  );
  return highestLevel?.points ?? 0;
}

/** Applies transform to a value that was measured, and returns undefined for one that was not. */
export function mapMeasured<Value, Result>(
  value: Value | undefined,
  transform: (measuredValue: Value) => Result,
): Result | undefined {
  return value === undefined ? undefined : transform(value);
}

function scoreVariables(
  patient: PhoenixPatient,
  derived: DerivedValues,
): PhoenixScore['variablePoints'] {
  return {
    oxygenation: scoreOxygenation(patient, derived),
    vasoactiveDrugs: mapMeasured(patient.vasoactiveDrugCount, (count) => Math.min(count, 2)),
    lactate: mapMeasured(
      patient.lactateMmolL,
      (mmolL) => [5, 11].filter((limit) => mmolL >= limit).length,
    ),
    meanArterialPressure: mapMeasured(
      derived.meanArterialMmHg,
      (mmHg) => PRESSURE_LIMITS_MMHG[patient.ageGroup].filter((limit) => mmHg < limit).length,
    ),
    platelets: mapMeasured(patient.plateletsPerMm3, (perMm3) => (perMm3 < 100_000 ? 1 : 0)),
    inr: mapMeasured(patient.inr, (inr) => (inr > 1.3 ? 1 : 0)),
    dDimer: mapMeasured(patient.dDimerMgLFeu, (mgL) => (mgL > 2 ? 1 : 0)),
    fibrinogen: mapMeasured(patient.fibrinogenMgDl, (mgDl) => (mgDl < 100 ? 1 : 0)),
    glasgow: mapMeasured(patient.glasgowPoints, (points) => (points <= 10 ? 1 : 0)),
    pupils: mapMeasured(patient.hasFixedPupils, (areFixed) => (areFixed ? 2 : 0)),
  };
}

/** Schlapbach and Sanchez-Pinto, 2024. */
export function calculatePhoenix(patient: PhoenixPatient): PhoenixScore {
  const derived = deriveValues(patient);
  const variablePoints = scoreVariables(patient, derived);

  function scoreSystem(system: OrganSystem): number {
    const points = SYSTEM_VARIABLES[system].map((variable) => variablePoints[variable] ?? 0);
    return Math.min(sumValues(points), MAX_POINTS[system]);
  }

  const systemPoints = {
    respiratory: scoreSystem('respiratory'),
    cardiovascular: scoreSystem('cardiovascular'),
    coagulation: scoreSystem('coagulation'),
    neurologic: scoreSystem('neurologic'),
  };
  const totalPoints = sumValues(Object.values(systemPoints));
  const hasSepsis = patient.hasSuspectedInfection && totalPoints >= SEPSIS_MIN_POINTS;
  const hasSepticShock = hasSepsis && systemPoints.cardiovascular >= 1;
  return { ...derived, variablePoints, systemPoints, totalPoints, hasSepsis, hasSepticShock };
}

export function listUnmeasured(score: PhoenixScore, system: OrganSystem): Variable[] {
  return SYSTEM_VARIABLES[system].filter(
    (variable) => score.variablePoints[variable] === undefined,
  );
}

/** Whether at least one variable of system was measured. */
export function hasMeasurement(score: PhoenixScore, system: OrganSystem): boolean {
  return listUnmeasured(score, system).length < SYSTEM_VARIABLES[system].length;
}
