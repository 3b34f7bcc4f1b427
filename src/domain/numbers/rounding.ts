const SIGNIFICANT_DIGITS = 12;

/** Removes binary floating-point error, so that 130.2 - 30.2 compares equal to 100. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

/** Rounds half away from zero. Never returns negative zero. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  const magnitude = Math.round(removeFloatError(Math.abs(value) * scale)) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
