import { canBeCode, findRowsByCodePrefix } from './code-column';
import { readDigit } from './packed-columns';
import {
  findLowerBound,
  LAST_GROUP,
  ROLE_COUNT,
  type SearchIndex,
  WORD_ROLES,
} from './search-index';

// How the query's words matched a name, as bits.
const BY_CODE = 1;
const BY_FIRST_WORD = 2;
const BY_PREFIX = 4;
const BY_CONTEXT = 8;
/** "FA" starts many codes, but is more likely an abbreviation or the start of a word. */
const BY_CODE_LETTERS = 16;

// A rank is a sum of penalties, each larger than all of those after it and the name's word count.
const NOT_CODE_PENALTY = 16_384;
const NOT_EXACT_PENALTY = 8192;
const GROUP_PENALTY = 512;
const CONTEXT_PENALTY = 256;
const PREFIX_PENALTY = 128;
const NOT_FIRST_WORD_PENALTY = 64;

/** A sort key is rank × MAX_NAME_COUNT + name index, so that a native numeric sort orders both. */
export const MAX_NAME_COUNT = 65_536;

/** For each name, how many of the query's words have matched it, and how. */
interface Tally {
  wordCounts: Uint8Array;
  flags: Uint8Array;
}

/** Returns the names that have matched every earlier word and that word matches too. */
function matchWord(
  index: SearchIndex,
  queryWords: readonly string[],
  position: number,
  { wordCounts, flags }: Tally,
): number[] {
  const word = queryWords[position] ?? '';
  const nameIndexes: number[] = [];
  function addName(nameIndex: number, matchFlags: number): void {
    wordCounts[nameIndex] = position + 1;
    flags[nameIndex] = (flags[nameIndex] ?? 0) | matchFlags;
    nameIndexes.push(nameIndex);
  }

  if (canBeCode(word, queryWords.length)) {
    const codeFlag = /\d/.test(word) ? BY_CODE : BY_CODE_LETTERS;
    for (const rowIndex of findRowsByCodePrefix(index.codes, word))
      if (wordCounts[rowIndex] === position) addName(rowIndex, codeFlag);
  }
  const roleFlags = { [WORD_ROLES.first]: BY_FIRST_WORD, [WORD_ROLES.context]: BY_CONTEXT };
  let wordIndex = findLowerBound(index.words, word);
  for (; index.words[wordIndex]?.startsWith(word); wordIndex++) {
    const prefixFlag = index.words[wordIndex] === word ? 0 : BY_PREFIX;
    let nameIndex = 0;
    for (const posting of index.readPostings(wordIndex)) {
      const role = posting % ROLE_COUNT;
      nameIndex += (posting - role) / ROLE_COUNT;
      if (wordCounts[nameIndex] === position)
        addName(nameIndex, prefixFlag | (roleFlags[role] ?? 0));
    }
  }
  return nameIndexes;
}

function rankName(
  index: SearchIndex,
  nameIndex: number,
  matchFlags: number,
  queryWordCount: number,
): number {
  if (matchFlags & BY_CODE) return 0;
  const group = readDigit(index.groups, nameIndex);
  const groupRank = NOT_CODE_PENALTY + group * GROUP_PENALTY;
  if (matchFlags & BY_CODE_LETTERS) return groupRank + NOT_EXACT_PENALTY;
  if (matchFlags & BY_CONTEXT) return groupRank + NOT_EXACT_PENALTY + CONTEXT_PENALTY;

  const wordCount = readDigit(index.wordCounts, nameIndex);
  const isExact = wordCount === queryWordCount && !(matchFlags & BY_PREFIX);
  return (
    groupRank +
    (isExact && group !== LAST_GROUP ? 0 : NOT_EXACT_PENALTY) +
    (matchFlags & BY_PREFIX ? PREFIX_PENALTY : 0) +
    (matchFlags & BY_FIRST_WORD ? 0 : NOT_FIRST_WORD_PENALTY) +
    wordCount
  );
}

function keepBestNamePerRow(index: SearchIndex, sortedKeys: Int32Array): number[] {
  const isRowListed = new Uint8Array(index.rowCount);
  const nameIndexes: number[] = [];
  sortedKeys.forEach((sortKey) => {
    const nameIndex = sortKey % MAX_NAME_COUNT;
    const rowIndex = index.getRowIndex(nameIndex);
    if (!isRowListed[rowIndex]) nameIndexes.push(nameIndex);
    isRowListed[rowIndex] = 1;
  });
  return nameIndexes;
}

/** Finds the names in which each of queryWords starts a word or the code, best first. */
export function findNames(index: SearchIndex, queryWords: readonly string[]): number[] {
  const nameCount = index.groups.length;
  const tally = { wordCounts: new Uint8Array(nameCount), flags: new Uint8Array(nameCount) };
  // Long words match few names, so a query without a match ends before its costly short words.
  const words = [...queryWords].sort((first, second) => second.length - first.length);
  let nameIndexes: number[] = [];
  for (let position = 0; position < words.length; position++) {
    nameIndexes = matchWord(index, words, position, tally);
    if (nameIndexes.length === 0) return [];
  }
  const sortKeys = nameIndexes.map((nameIndex) => {
    const rank = rankName(index, nameIndex, tally.flags[nameIndex] ?? 0, words.length);
    return rank * MAX_NAME_COUNT + nameIndex;
  });
  return keepBestNamePerRow(index, new Int32Array(sortKeys).sort());
}
