const PLAIN_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([.\s]\d{3})+(,\d*)?$/;
const UNFINISHED_GROUP = /^[1-9]\d{0,2}(\.\d{3})*\.\d{0,2}$/;
const SIGN_OR_SEPARATOR = /^[+-]?[.,]?$/;
const MAX_NUMBER_LENGTH = 15;

interface NumberFormat {
  /** Whether "1.500" is one thousand five hundred rather than one and a half. */
  hasThousands: boolean;
}

export interface NumberRange extends NumberFormat {
  min: number;
  max: number;
  isInteger: boolean;
}

function normalizeSign(text: string): string {
  return text.trim().replace(/^[-−–]\s*/, '-');
}

/** Parses one number typed with a decimal comma or point. Returns null for any other text. */
export function parseNumber(text: string, { hasThousands }: NumberFormat): number | null {
  const normalized = normalizeSign(text);
  if (normalized.length > MAX_NUMBER_LENGTH) return null;
  const isGrouped = hasThousands && GROUPED_NUMBER.test(normalized);
  const digits = isGrouped ? normalized.replace(/[.\s]/g, '') : normalized;
  // Adding zero turns negative zero into zero.
  return PLAIN_NUMBER.test(digits) ? Number(digits.replace(',', '.')) + 0 : null;
}

/** Whether typing more characters after text can still produce a value within range. */
export function canBecomeValid(text: string, range: NumberRange): boolean {
  const normalized = normalizeSign(text);
  const isNegative = normalized.startsWith('-');
  if (SIGN_OR_SEPARATOR.test(normalized)) return !isNegative || range.min < 0;
  if (range.hasThousands && UNFINISHED_GROUP.test(normalized)) return true;

  const value = parseNumber(normalized, range);
  if (value === null) return false;
  const magnitude = Math.abs(value);
  const [min, max] = isNegative ? [-range.max, -range.min] : [range.min, range.max];

  const fractionDigits = normalized.match(/[.,](\d*)$/)?.[1];
  if (fractionDigits !== undefined) {
    const upperBound = magnitude + 10 ** -fractionDigits.length;
    return !range.isInteger && magnitude <= max && upperBound > min;
  }
  if (magnitude === 0) return max > 0;
  for (let scale = 1; magnitude * scale <= max; scale *= 10) {
    if ((magnitude + 1) * scale > min) return true;
  }
  return false;
}
