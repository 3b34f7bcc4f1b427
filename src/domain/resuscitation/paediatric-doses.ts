import { clampValue } from '@/domain/numbers/arithmetic';
import { appendUnit, formatTrimmed } from '@/domain/numbers/format-number';
import { removeFloatError } from '@/domain/numbers/rounding';

import { DOSE_RULES, type DoseId, type DoseRule, type Range } from './dose-rules';

/** The figures of a dose that hold for any weight. */
export interface DoseRuleDescription {
  /** "0,01 mg/kg" or "4–10 J/kg". */
  perKgText: string;
  /** "0,1 mg/mL". Null for a fluid or a shock. */
  concentrationText: string | null;
  /** "1 mg". Null when the rule has no maximum. */
  maxDoseText: string | null;
}

export interface DoseDescription extends DoseRuleDescription {
  /** The per-kg dose times the weight, before the limits. */
  unlimitedDoseText: string;
  /** "0,105 mg" or "42–105 J", within the limits. */
  doseText: string;
  /** "1,05 mL". Show it only together with concentrationText. Null for a fluid or a shock. */
  volumeText: string | null;
  /** The limit that changed the dose. */
  appliedLimit: 'minimum' | 'maximum' | null;
}

function mapRange([min, max]: Range, mapValue: (value: number) => number): Range {
  return [removeFloatError(mapValue(min)), removeFloatError(mapValue(max))];
}

/** Joules are whole. Any other figure keeps three significant digits, up to three decimals. */
function getDecimals(value: number, unitLabel: string): number {
  if (unitLabel === 'J') return 0;
  if (value < 1) return 3;
  return value < 10 ? 2 : 1;
}

function formatRange(range: Range, unitLabel: string): string {
  const limitTexts = range.map((value) => formatTrimmed(value, getDecimals(value, unitLabel)));
  return appendUnit([...new Set(limitTexts)].join('–'), unitLabel);
}

function formatFigure(value: number | undefined, unitLabel: string): string | null {
  return value === undefined ? null : formatRange([value, value], unitLabel);
}

function findAppliedLimit(unlimitedDose: Range, dose: Range): DoseDescription['appliedLimit'] {
  if (dose[1] < unlimitedDose[1]) return 'maximum';
  return dose[0] > unlimitedDose[0] ? 'minimum' : null;
}

/** Describes doseId for a child whose weight is unknown. */
export function describeDoseRule(doseId: DoseId): DoseRuleDescription {
  const { perKg, unit, concentrationPerMl, maxDose }: DoseRule = DOSE_RULES[doseId];
  return {
    perKgText: formatRange(perKg, `${unit}/kg`),
    concentrationText: formatFigure(concentrationPerMl, `${unit}/mL`),
    maxDoseText: formatFigure(maxDose, unit),
  };
}

/** Multiplies doseId's per-kg dose by weightKg, applies its limits and rounds for display. */
export function describeDose(doseId: DoseId, weightKg: number): DoseDescription {
  if (!Number.isFinite(weightKg) || weightKg <= 0) {
    throw new RangeError(`weightKg must be a positive number, received ${weightKg}`);
  }
  const rule: DoseRule = DOSE_RULES[doseId];
  const { perKg, unit, concentrationPerMl, minDose = 0, maxDose = Infinity } = rule;
  const unlimitedDose = mapRange(perKg, (dosePerKg) => dosePerKg * weightKg);
  const dose = mapRange(unlimitedDose, (amount) => clampValue(amount, minDose, maxDose));
  const volumeMl = concentrationPerMl
    ? mapRange(dose, (amount) => amount / concentrationPerMl)
    : null;
  return {
    ...describeDoseRule(doseId),
    unlimitedDoseText: formatRange(unlimitedDose, unit),
    doseText: formatRange(dose, unit),
    volumeText: volumeMl && formatRange(volumeMl, 'mL'),
    appliedLimit: findAppliedLimit(unlimitedDose, dose),
  };
}
