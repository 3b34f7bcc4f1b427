import { ALIAS_KINDS, type PackedIndex } from '@/data/lookups/lookup-tables';
import { groupBy } from '@/domain/lookups/group-by';
import { toCodeCell } from '@/domain/search/code-column';
import { findCorrections, isSpellingVariant } from '@/domain/search/correct-typo';
import { findNames, MAX_NAME_COUNT } from '@/domain/search/find-names';
import { extractKeywords } from '@/domain/search/normalize-text';
import {
  FIRST_PAGE_SIZE,
  openSearchIndex,
  ROLE_COUNT,
  type SearchIndex,
  WORD_ROLES,
} from '@/domain/search/search-index';

import { packDigits, packLists, packTexts } from './pack-columns';

export interface IndexedName {
  text: string;
  /** Words that find the name without being part of it. */
  context?: string;
  /** Among inexact matches, a lower group comes first. */
  group: number;
}

export interface IndexedAlias extends IndexedName {
  kind: (typeof ALIAS_KINDS)[number];
  rowIndex: number;
}

interface IndexContent {
  rowNames: readonly IndexedName[];
  aliases: readonly IndexedAlias[];
  codes?: readonly string[];
}

/** No query is long enough to equal a name with more words. */
const MAX_WORD_COUNT = 50;
const WORD_CHARACTERS = 'abcdefghijklmnopqrstuvwxyz0123456789';
const BROAD_MATCH_COUNT = 300;

interface Posting {
  word: string;
  nameIndex: number;
  role: number;
}

function listPostings({ text, context = '' }: IndexedName, nameIndex: number): Posting[] {
  const ownWords = extractKeywords(text);
  const contextWords = extractKeywords(context).filter((word) => !ownWords.includes(word));
  return [
    ...ownWords.map((word, position) => {
      return { word, nameIndex, role: position === 0 ? WORD_ROLES.first : WORD_ROLES.later };
    }),
    ...contextWords.map((word) => ({ word, nameIndex, role: WORD_ROLES.context })),
  ];
}

function encodePostings(postings: readonly Posting[]): number[] {
  return postings.map(
    ({ nameIndex, role }, position) =>
      (nameIndex - (postings[position - 1]?.nameIndex ?? 0)) * ROLE_COUNT + role,
  );
}

/** wordsWithoutNames are indexed with no posting. */
function packNames(
  { rowNames, aliases, codes = [] }: IndexContent,
  wordsWithoutNames: readonly string[],
): PackedIndex {
  const names = [...rowNames, ...aliases];
  if (names.length > MAX_NAME_COUNT)
    throw new RangeError(`An index holds ${MAX_NAME_COUNT} names, received ${names.length}`);
  const postingsByWord = groupBy(names.flatMap(listPostings), ({ word }) => word);
  const words = [...postingsByWord.keys(), ...wordsWithoutNames].sort();
  return {
    codes: codes.map(toCodeCell).join(''),
    words: words.join(' '),
    postings: packLists(words.map((word) => encodePostings(postingsByWord.get(word) ?? []))),
    groups: packDigits(names.map(({ group }) => group)),
    wordCounts: packDigits(
      names.map(({ text }) => Math.min(extractKeywords(text).length, MAX_WORD_COUNT)),
    ),
    aliasTexts: packTexts(aliases.map(({ text }) => text)),
    aliasLinks: packLists(
      aliases.map(({ rowIndex, kind }) => [rowIndex, ALIAS_KINDS.indexOf(kind)]),
    ),
    broadPrefixes: '',
    firstPages: '',
  };
}

function listBroadPrefixes(index: SearchIndex, parentPrefix = ''): string[] {
  return [...WORD_CHARACTERS]
    .map((character) => parentPrefix + character)
    .filter((prefix) => findNames(index, [prefix]).length >= BROAD_MATCH_COUNT)
    .flatMap((prefix) => [prefix, ...listBroadPrefixes(index, prefix)]);
}

function packFirstPages(index: SearchIndex): Pick<PackedIndex, 'broadPrefixes' | 'firstPages'> {
  const prefixes = listBroadPrefixes(index);
  const pages = prefixes.map((prefix) => {
    const nameIndexes = findNames(index, [prefix]);
    return [nameIndexes.length, ...nameIndexes.slice(0, FIRST_PAGE_SIZE)];
  });
  return { broadPrefixes: prefixes.join(' '), firstPages: packLists(pages) };
}

/**
 * Also indexes each word of referenceTexts that the search would otherwise take for a typo of a
 * different word, as "macrossomia" for "macrostomia".
 */
export function packIndex(content: IndexContent, referenceTexts: readonly string[]): PackedIndex {
  const index = openSearchIndex(packNames(content, []), content.rowNames.length);
  const lookAlikeWords = extractKeywords(referenceTexts.join(' ')).filter((word) => {
    const [correction] = findCorrections(index, [word]);
    return correction && !isSpellingVariant(word, correction.word);
  });
  return { ...packNames(content, lookAlikeWords), ...packFirstPages(index) };
}
