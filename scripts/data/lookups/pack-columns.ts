import type { PackedDigits, PackedLists, PackedTexts } from '@/data/lookups/lookup-tables';
import {
  FINAL_DIGIT_BASE,
  FINAL_DIGIT_START,
  LEADING_DIGIT_BASE,
  LEADING_DIGIT_START,
} from '@/domain/search/packed-columns';

import { countValues } from './frequency';

function packInteger(integer: number): string {
  if (!Number.isSafeInteger(integer) || integer < 0)
    throw new RangeError(`integer must be a non-negative integer, received ${integer}`);
  const charCodes = [FINAL_DIGIT_START + (integer % FINAL_DIGIT_BASE)];
  let leadingValue = Math.floor(integer / FINAL_DIGIT_BASE);
  while (leadingValue > 0) {
    charCodes.unshift(LEADING_DIGIT_START + (leadingValue % LEADING_DIGIT_BASE));
    leadingValue = Math.floor(leadingValue / LEADING_DIGIT_BASE);
  }
  return String.fromCharCode(...charCodes);
}

export function packDigits(digits: readonly number[]): PackedDigits {
  const oversizedDigit = digits.find((digit) => digit >= FINAL_DIGIT_BASE);
  if (oversizedDigit)
    throw new RangeError(`digits must be below ${FINAL_DIGIT_BASE}, received ${oversizedDigit}`);
  return digits.map(packInteger).join('');
}

export function packLists(lists: readonly (readonly number[])[]): PackedLists {
  return lists
    .map((integers) => integers.map(packInteger).join(''))
    .join(' ')
    .trimEnd();
}

/** Frequent words come first in the dictionary, where an index takes one character. */
export function packTexts(texts: readonly string[]): PackedTexts {
  const wordLists = texts.map((text) => (text === '' ? [] : text.split(' ')));
  const words = countValues(wordLists.flat()).map(({ value }) => value);
  const indexesByWord = new Map(words.map((word, index) => [word, index]));
  return {
    words: words.map(encodeURI).join(' '),
    rows: packLists(wordLists.map((list) => list.map((word) => indexesByWord.get(word) ?? -1))),
  };
}
