import { ALIAS_KINDS, type PackedIndex } from '@/data/lookups/lookup-tables';

import { type Column, openLists, openTexts } from './packed-columns';

/**
 * A posting is ROLE_COUNT times the distance from the word's previous name, plus the word's role.
 * A context word finds a name without being part of it, as the generic name does for a brand.
 */
export const WORD_ROLES = { first: 0, later: 1, context: 2 };
export const ROLE_COUNT = 3;

/** Names in this group come last even when they equal the query. */
export const LAST_GROUP = 8;

/** How many rows a list reads before the user scrolls it. */
export const FIRST_PAGE_SIZE = 20;

/** Another name by which a row was found. */
export interface Alias {
  kind: (typeof ALIAS_KINDS)[number] | 'equivalent';
  text: string;
}

export interface Match {
  rowIndex: number;
  alias?: Alias;
}

export interface SearchIndex extends Pick<PackedIndex, 'codes' | 'groups' | 'wordCounts'> {
  words: string[];
  rowCount: number;
  readPostings: Column<number[]>;
  getRowIndex(nameIndex: number): number;
  readMatch(nameIndex: number): Match;
  /** Undefined unless query is a broad prefix. */
  readFirstPage(query: string): { matchCount: number; nameIndexes: number[] } | undefined;
}

export function openSearchIndex(packedIndex: PackedIndex, rowCount: number): SearchIndex {
  const readAliasText = openTexts(packedIndex.aliasTexts);
  const readAliasLink = openLists(packedIndex.aliasLinks);
  const broadPrefixes = packedIndex.broadPrefixes.split(' ');
  const readPage = openLists(packedIndex.firstPages);
  return {
    codes: packedIndex.codes,
    groups: packedIndex.groups,
    wordCounts: packedIndex.wordCounts,
    words: packedIndex.words.split(' '),
    rowCount,
    readPostings: openLists(packedIndex.postings),
    getRowIndex: (nameIndex) =>
      nameIndex < rowCount ? nameIndex : (readAliasLink(nameIndex - rowCount)[0] ?? 0),
    readMatch(nameIndex) {
      if (nameIndex < rowCount) return { rowIndex: nameIndex };
      const [rowIndex = 0, kindIndex = 0] = readAliasLink(nameIndex - rowCount);
      const kind = ALIAS_KINDS[kindIndex] ?? 'synonym';
      return { rowIndex, alias: { kind, text: readAliasText(nameIndex - rowCount) } };
    },
    readFirstPage(query) {
      const prefixIndex = broadPrefixes.indexOf(query);
      if (prefixIndex < 0) return undefined;
      const [matchCount = 0, ...nameIndexes] = readPage(prefixIndex);
      return { matchCount, nameIndexes };
    },
  };
}

/** Returns the index of the first of sortedWords that does not sort before word. */
export function findLowerBound(sortedWords: readonly string[], word: string): number {
  let lowIndex = 0;
  let highIndex = sortedWords.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((sortedWords[middleIndex] ?? '') < word) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns the first indexed word that starts with prefix. */
export function findCompletion({ words }: SearchIndex, prefix: string): string | undefined {
  const word = words[findLowerBound(words, prefix)];
  return word?.startsWith(prefix) ? word : undefined;
}
