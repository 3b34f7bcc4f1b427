import { type Correction, findCorrections } from './correct-typo';
import { findNames } from './find-names';
import { findSpelling, hasEveryPrefix, tokenizeText } from './normalize-text';
import { findCompletion, type Match, type SearchIndex } from './search-index';

export interface SearchableTable {
  index: SearchIndex;
  readName(rowIndex: number): string;
  /** What to do when several words are one letter away from a mistyped one. */
  onAmbiguousTypo: 'useMostFrequent' | 'suggest';
}

export interface SearchResult {
  matchCount: number;
  /** Matches are read on demand, since one letter can match half of a table. */
  readMatch(position: number): Match;
  /** The words to highlight. */
  queryWords: readonly string[];
  /** The word that was searched in place of a mistyped one. */
  correctedWord?: string;
  /** The last words of the query, as typed, when only those before them have a match. */
  ignoredWords?: string[];
  /** The queries that a mistyped one may have meant, when none was chosen. */
  suggestions?: string[];
}

export const NO_MATCHES: SearchResult = {
  matchCount: 0,
  queryWords: [],
  readMatch(position) {
    throw new RangeError(`position must be below the matchCount of 0, received ${position}`);
  },
};

/** A correction has no accents and may be only the start of a word, so its best match spells it. */
function spellWord(table: SearchableTable, { word, nameIndexes }: Correction): string {
  const { rowIndex, alias } = table.index.readMatch(nameIndexes[0] ?? 0);
  const names = `${alias?.text ?? ''} ${table.readName(rowIndex)}`;
  return findSpelling(names, word) ?? findCompletion(table.index, word) ?? word;
}

function spellQuery(table: SearchableTable, correction: Correction): string {
  return correction.queryWords.map((word) => spellWord(table, { ...correction, word })).join(' ');
}

/** Searches table for queryWords; undefined when nothing matches. */
export function searchWords(
  { index, readName }: SearchableTable,
  queryWords: readonly string[],
): SearchResult | undefined {
  const firstPage = index.readFirstPage(queryWords.join(' '));
  let nameIndexes = firstPage?.nameIndexes ?? findNames(index, queryWords);
  if (nameIndexes.length === 0) return undefined;
  return {
    matchCount: firstPage?.matchCount ?? nameIndexes.length,
    queryWords,
    readMatch(position) {
      if (position >= nameIndexes.length) nameIndexes = findNames(index, queryWords);
      const { rowIndex, alias } = index.readMatch(nameIndexes[position] ?? 0);
      // An alias only explains a match that the row's own name does not.
      return alias && !hasEveryPrefix(tokenizeText(readName(rowIndex)), queryWords)
        ? { rowIndex, alias }
        : { rowIndex };
    },
  };
}

/** Searches table for queryWords with one letter changed; undefined when no change gives a match. */
export function searchCorrectedWords(
  table: SearchableTable,
  queryWords: readonly string[],
): SearchResult | undefined {
  const corrections = findCorrections(table.index, queryWords);
  const [correction] = corrections;
  if (!correction) return undefined;
  if (table.onAmbiguousTypo === 'suggest') {
    const suggestions = [...new Set(corrections.map((each) => spellQuery(table, each)))];
    if (suggestions.length > 1) return { ...NO_MATCHES, suggestions };
  }
  const result = searchWords(table, correction.queryWords);
  return result && { ...result, correctedWord: spellWord(table, correction) };
}
