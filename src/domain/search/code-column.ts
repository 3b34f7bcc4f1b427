/*
 * Codes are stored without their dot, at a fixed width and each after a marker, so that the
 * engine's native indexOf finds a prefix and its offset gives the row.
 */
const CODE_MARKER = '|';
const MAX_CODE_LENGTH = 6;
const CELL_WIDTH = CODE_MARKER.length + MAX_CODE_LENGTH;

function toCellPrefix(code: string): string {
  return CODE_MARKER + code.replace('.', '').toUpperCase();
}

export function toCodeCell(code: string): string {
  return toCellPrefix(code).padEnd(CELL_WIDTH);
}

export function readCode(codes: string, rowIndex: number): string {
  return codes.slice(rowIndex * CELL_WIDTH + 1, (rowIndex + 1) * CELL_WIDTH).trimEnd();
}

export function findRowByCode(codes: string, code: string): number | undefined {
  const offset = /^[\w.]+$/.test(code) ? codes.indexOf(toCodeCell(code)) : -1;
  return offset < 0 ? undefined : offset / CELL_WIDTH;
}

export function findRowsByCodePrefix(codes: string, prefix: string): number[] {
  if (prefix.length > MAX_CODE_LENGTH) return [];
  const cellPrefix = toCellPrefix(prefix);
  const rowIndexes: number[] = [];
  let offset = codes.indexOf(cellPrefix);
  while (offset >= 0) {
    rowIndexes.push(offset / CELL_WIDTH);
    offset = codes.indexOf(cellPrefix, offset + CELL_WIDTH);
  }
  return rowIndexes;
}

/** Among other words, the "2" of "diabetes tipo 2" is not the start of a code. */
export function canBeCode(word: string, queryWordCount: number): boolean {
  return word.length < 3 ? queryWordCount === 1 : /\d/.test(word);
}
