import { appendUnit, formatTrimmed } from '@/domain/numbers/format-number';
import { canBecomeValid, type NumberRange, parseNumber } from '@/domain/numbers/parse-number';
import { removeFloatError } from '@/domain/numbers/rounding';
import { convertFromCanonical, convertToCanonical, type Unit } from '@/domain/numbers/units';

import type { NumberInput } from './inputs';
import type { Reading } from './reading';
import { TOOL_STRINGS } from './strings';

const THOUSANDS_THRESHOLD = 1000;
/** Such as "12,500", which is twelve and a half in Portuguese and 12500 in English. */
const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2},\d{3}$/;

function getRange(input: NumberInput, unit: Unit): NumberRange {
  const max = convertFromCanonical(input.max, unit);
  return {
    min: convertFromCanonical(input.min, unit),
    max,
    hasThousands: max >= THOUSANDS_THRESHOLD,
    isInteger: Boolean(input.isInteger) && !unit.conversion,
  };
}

/** Describes the limits of input in unit. Converted limits round inwards, so both are accepted. */
export function describeRange(input: NumberInput, unit: Unit): string {
  const { min, max } = getRange(input, unit);
  const scale = 10 ** (unit.conversion ? unit.decimals : 3);
  return TOOL_STRINGS.describeRange(
    formatTrimmed(Math.ceil(removeFloatError(min * scale)) / scale),
    formatTrimmed(Math.floor(removeFloatError(max * scale)) / scale),
  );
}

/** Parses text typed in unit into the canonical unit, without checking the limits. */
export function parseQuantity(input: NumberInput, text: string, unit: Unit): number | null {
  const value = parseNumber(text, getRange(input, unit));
  return value === null ? null : convertToCanonical(value, unit);
}

function findError(
  input: NumberInput,
  text: string,
  entryUnit: Unit,
  displayUnit: Unit,
): string | undefined {
  const value = parseQuantity(input, text, entryUnit);
  const { isInteger, max } = getRange(input, entryUnit);
  if (value === null) return isInteger ? TOOL_STRINGS.notAnInteger : TOOL_STRINGS.notANumber;
  if (value < input.min || value > input.max) {
    const rangeText = appendUnit(describeRange(input, displayUnit), displayUnit.label);
    const hint = value < input.min ? input.belowMinHint : input.aboveMaxHint;
    return [TOOL_STRINGS.describeOutOfRange(rangeText), hint].filter(Boolean).join(' ');
  }
  // "2,000" equals the integer 2, but was probably meant as two thousand.
  const hasDecimals = !Number.isInteger(value) || /,\d{3}/.test(text);
  if (isInteger && hasDecimals) return TOOL_STRINGS.notAnInteger;
  const isAmbiguous = COMMA_GROUPED_NUMBER.test(text) && Number(text.replace(',', '')) <= max;
  return isAmbiguous ? TOOL_STRINGS.ambiguousComma : undefined;
}

export function readNumber(
  input: NumberInput,
  text: string,
  entryUnit: Unit,
  displayUnit: Unit,
): Reading<number> {
  const value = parseQuantity(input, text, entryUnit);
  const error = findError(input, text, entryUnit, displayUnit);
  if (value === null || error) {
    const validUnit = input.units.find((unit) => !findError(input, text, unit, unit));
    return {
      error,
      isUnfinished: canBecomeValid(text, getRange(input, entryUnit)),
      suggestedUnitLabel: validUnit?.label,
    };
  }
  const caution = input.cautions?.find(
    ({ below = -Infinity, above = Infinity }) => value < below || value > above,
  );
  return { value, caution: caution?.message };
}
