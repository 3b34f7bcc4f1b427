import { roundTo } from './rounding';

export const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';
const UNSPACED_UNITS = ['%', '°'];

/** Formats value in Brazilian notation with exactly `decimals` decimals: 1234.5 is "1.234,5". */
export function formatNumber(value: number, decimals = 0): string {
  const rounded = roundTo(value, decimals);
  const [integerDigits = '', fractionDigits] = Math.abs(rounded).toFixed(decimals).split('.');
  const sign = rounded < 0 ? MINUS_SIGN : '';
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, '.');
  return `${sign}${groupedDigits}${fractionDigits ? `,${fractionDigits}` : ''}`;
}

/** Formats value like formatNumber, with a plus sign when it is positive. */
export function formatSignedNumber(value: number, decimals: number): string {
  return `${roundTo(value, decimals) > 0 ? '+' : ''}${formatNumber(value, decimals)}`;
}

function trimZeros(numberText: string): string {
  return numberText.replace(/(,\d*[1-9])0+$|,0+$/, '$1');
}

/** Formats value with at most maxDecimals decimals and no trailing zeros. */
export function formatTrimmed(value: number, maxDecimals = 3): string {
  return trimZeros(formatNumber(value, maxDecimals));
}

/** Formats value like formatTrimmed, with a plus sign when it is positive. */
export function formatSignedTrimmed(value: number, maxDecimals = 3): string {
  return trimZeros(formatSignedNumber(value, maxDecimals));
}

/** Joins a formatted number to its unit so that no line break separates them. */
export function appendUnit(numberText: string, unitLabel: string | undefined): string {
  if (!unitLabel) return numberText;
  return `${numberText}${UNSPACED_UNITS.includes(unitLabel) ? '' : NO_BREAK_SPACE}${unitLabel}`;
}

/** Formats value like formatTrimmed, followed by unitLabel. */
export function formatQuantity(value: number, unitLabel: string, maxDecimals = 0): string {
  return appendUnit(formatTrimmed(value, maxDecimals), unitLabel);
}
