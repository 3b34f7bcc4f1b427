import { clampValue } from '@/domain/numbers/arithmetic';
import { appendUnit, formatTrimmed } from '@/domain/numbers/format-number';
import { removeFloatError } from '@/domain/numbers/rounding';

import { DOSE_RULES, type DoseId, type DoseRule, type Range } from './dose-rules';

interface Dose {
  /** In the rule's unit, within its limits. */
  amount: Range;
  /** Null for a fluid or a shock. */
  volumeMl: Range | null;
  /** The limit that changed amount. */
  appliedLimit: 'minimum' | 'maximum' | null;
}

/** The figures of a dose that hold for any weight. */
interface DoseRuleDescription {
  /** "0,01 mg/kg" or "4–10 J/kg". */
  perKgText: string;
  /** "0,1 mg/mL". Null for a fluid or a shock. */
  concentrationText: string | null;
  /** "1 mg". Null when the rule has no maximum. */
  maxDoseText: string | null;
}

interface DoseDescription extends DoseRuleDescription {
  /** "0,105 mg" or "42–105 J", within the limits. */
  doseText: string;
  /** "1,05 mL". Show it only together with concentrationText. Null for a fluid or a shock. */
  volumeText: string | null;
  appliedLimit: Dose['appliedLimit'];
}

function mapRange([min, max]: Range, mapValue: (value: number) => number): Range {
  return [mapValue(min), mapValue(max)];
}

/** Joules are whole. Any other figure has three decimals under 1, two under 10, and then one. */
export function getDoseDecimals(value: number, unitLabel: string): number {
  if (unitLabel === 'J') return 0;
  if (value < 1) return 3;
  return value < 10 ? 2 : 1;
}

function formatRange([min, max]: Range, unitLabel: string): string {
  const minText = formatTrimmed(min, getDoseDecimals(min, unitLabel));
  const maxText = min === max ? minText : formatTrimmed(max, getDoseDecimals(max, unitLabel));
  return appendUnit(minText === maxText ? minText : `${minText}–${maxText}`, unitLabel);
}

function formatFigure(value: number | undefined, unitLabel: string): string | null {
  return value === undefined ? null : formatRange([value, value], unitLabel);
}

function findAppliedLimit(unlimitedAmount: Range, amount: Range): Dose['appliedLimit'] {
  if (amount[1] < unlimitedAmount[1]) return 'maximum';
  return amount[0] > unlimitedAmount[0] ? 'minimum' : null;
}

/** Multiplies doseId's per-kg dose by weightKg, then applies its limits. Nothing is rounded. */
export function calculateDose(doseId: DoseId, weightKg: number): Dose {
  if (!Number.isFinite(weightKg) || weightKg <= 0) {
    throw new RangeError(`weightKg must be a positive number, received ${weightKg}`);
  }
  const rule: DoseRule = DOSE_RULES[doseId];
  const { perKg, concentrationPerMl, minDose = 0, maxDose = Infinity } = rule;
  const unlimitedAmount = mapRange(perKg, (dosePerKg) => removeFloatError(dosePerKg * weightKg));
  const amount = mapRange(unlimitedAmount, (dose) => clampValue(dose, minDose, maxDose));
  return {
    amount,
    volumeMl: concentrationPerMl ? mapRange(amount, (dose) => dose / concentrationPerMl) : null,
    appliedLimit: findAppliedLimit(unlimitedAmount, amount),
  };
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

/** Describes doseId for a child of weightKg, rounded for display. */
export function describeDose(doseId: DoseId, weightKg: number): DoseDescription {
  const { amount, volumeMl, appliedLimit } = calculateDose(doseId, weightKg);
  return {
    ...describeDoseRule(doseId),
    doseText: formatRange(amount, DOSE_RULES[doseId].unit),
    volumeText: volumeMl && formatRange(volumeMl, 'mL'),
    appliedLimit,
  };
}
