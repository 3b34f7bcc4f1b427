import type { PackedDigits, PackedLists, PackedTexts } from '@/data/lookups/lookup-tables';

/*
 * An integer is any number of leading digits and one final digit. The two alphabets are the
 * printable ASCII ranges on either side of the backslash, so JSON escapes nothing.
 */
export const FINAL_DIGIT_START = 35;
export const FINAL_DIGIT_BASE = 57;
export const LEADING_DIGIT_START = 93;
export const LEADING_DIGIT_BASE = 34;

export type Column<Value> = (rowIndex: number) => Value;

export function readDigit(digits: PackedDigits, rowIndex: number): number {
  return digits.charCodeAt(rowIndex) - FINAL_DIGIT_START;
}

function unpackIntegers(packedIntegers: string): number[] {
  const integers: number[] = [];
  let leadingValue = 0;
  for (let offset = 0; offset < packedIntegers.length; offset++) {
    const charCode = packedIntegers.charCodeAt(offset);
    if (charCode >= LEADING_DIGIT_START) {
      leadingValue = leadingValue * LEADING_DIGIT_BASE + charCode - LEADING_DIGIT_START;
    } else {
      integers.push(leadingValue * FINAL_DIGIT_BASE + charCode - FINAL_DIGIT_START);
      leadingValue = 0;
    }
  }
  return integers;
}

/** Splits on the first read, so that a column of the detail page costs a search nothing. */
function openCells(joinedCells: string): Column<string> {
  let cells: string[] | undefined;
  return (rowIndex) => {
    cells ??= joinedCells.split(' ');
    return cells[rowIndex] ?? '';
  };
}

export function openLists(lists: PackedLists): Column<number[]> {
  const readCell = openCells(lists);
  return (rowIndex) => unpackIntegers(readCell(rowIndex));
}

export function openTexts({ words, rows }: PackedTexts): Column<string> {
  const readWord = openCells(words);
  const readWordIndexes = openLists(rows);
  return (rowIndex) => decodeURI(readWordIndexes(rowIndex).map(readWord).join(' '));
}
