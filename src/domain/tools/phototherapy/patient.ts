import { differenceInHours } from 'date-fns/differenceInHours';

import type { RiskGroup } from './calculation';
import type { PhototherapyValues } from './inputs';

/** Joins the values of a date input and a time input. */
export function combineMoment(
  date: Date | undefined,
  minutesSinceMidnight: number | undefined,
): Date | undefined {
  if (!date || minutesSinceMidnight === undefined) return undefined;
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), 0, minutesSinceMidnight);
}

/** Returns the completed hours of life at the sample. */
export function getAgeHours(values: Partial<PhototherapyValues>): number | undefined {
  if (values.ageHours !== undefined) return Math.floor(values.ageHours);
  const birth = combineMoment(values.birthDate, values.birthTime);
  const sample = combineMoment(values.sampleDate, values.sampleTime);
  return birth && sample && differenceInHours(sample, birth, { roundingMethod: 'floor' });
}

/** Returns undefined until values select a set of curves. */
export function getRiskGroup({
  gestationalWeeks,
  riskFactors,
  isRising,
}: Partial<PhototherapyValues>): RiskGroup | undefined {
  if (!gestationalWeeks || gestationalWeeks === 'under35' || !riskFactors) return undefined;
  return {
    gestationalAgeWeeks: Number(gestationalWeeks),
    hasNeurotoxicityRiskFactor: riskFactors.length > 0,
    isRisingDespitePhototherapy: isRising === 'yes',
  };
}
