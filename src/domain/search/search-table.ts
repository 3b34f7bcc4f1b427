import { type Correction, findCorrections } from './correct-typo';
import { findNames } from './find-names';
import { highlightText } from './highlight';
import { extractKeywords, tokenizeText } from './normalize-text';
import type { Match, SearchIndex } from './search-index';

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
  /** The queries that a mistyped one may have meant, when none was chosen. */
  suggestions?: string[];
}

function hasEveryWord(name: string, queryWords: readonly string[]): boolean {
  const nameWords = tokenizeText(name);
  return queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord)));
}

function createResult(
  { index, readName }: SearchableTable,
  queryWords: readonly string[],
  nameIndexes: readonly number[],
): SearchResult {
  return {
    matchCount: nameIndexes.length,
    queryWords,
    readMatch(position) {
      const { rowIndex, alias } = index.readMatch(nameIndexes[position] ?? 0);
      // An alias only explains a match that the row's own name does not.
      return alias && !hasEveryWord(readName(rowIndex), queryWords)
        ? { rowIndex, alias }
        : { rowIndex };
    },
  };
}

/** The index has no accents, so the word takes its spelling from its best match. */
function spellWord(table: SearchableTable, { word, nameIndexes }: Correction): string {
  const { rowIndex, alias } = table.index.readMatch(nameIndexes[0] ?? 0);
  const segments = highlightText(alias?.text ?? table.readName(rowIndex), [word]);
  return segments.find(({ isMatch }) => isMatch)?.text.toLowerCase() ?? word;
}

/** Searches table for query and, when nothing matches, for query with one letter changed. */
export function searchTable(table: SearchableTable, query: string): SearchResult {
  const queryWords = extractKeywords(query);
  const result = createResult(table, queryWords, findNames(table.index, queryWords));
  if (result.matchCount > 0) return result;

  const corrections = findCorrections(table.index, queryWords);
  const [correction] = corrections;
  if (!correction) return result;
  if (corrections.length > 1 && table.onAmbiguousTypo === 'suggest')
    return { ...result, suggestions: corrections.map((each) => each.queryWords.join(' ')) };
  return {
    ...createResult(table, correction.queryWords, correction.nameIndexes),
    correctedWord: spellWord(table, correction),
  };
}
