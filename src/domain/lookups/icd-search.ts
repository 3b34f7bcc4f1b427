import type { IcdVersion } from '@/data/lookups/lookup-tables';
import { findRowsByCodePrefix } from '@/domain/search/code-column';
import { findNames } from '@/domain/search/find-names';
import { extractKeywords, findSpelling } from '@/domain/search/normalize-text';
import type { Match } from '@/domain/search/search-index';
import {
  NO_MATCHES,
  searchCorrectedWords,
  type SearchResult,
  searchWords,
} from '@/domain/search/search-table';

import { findIcdRowIndex, formatCode, openIcdRows, splitCluster } from './icd-rows';

/** The "CID-10:" before a pasted code. */
const TABLE_NAME = /^\s*cid(?:[\s-]*1[01])?[\s:-]+(?=[a-z]|\d[a-z])/i;
const SPACED_CID10_CATEGORY = /^\s*([a-z])[\s.-]+(?=\d)/i;
const CID10_SEPARATOR = /\b([a-z]\d\d)[\s.,-]+(?=\d\b)/gi;
const CID11_SEPARATOR = /\b([a-z\d][a-z]\d[a-z\d])[.,](?=[a-z\d])/gi;
const CID10_CODE_PREFIX = /^[a-z]\d{1,3}$/;
/** What a medical record adds to a diagnosis that is not yet certain. */
const UNCERTAINTY_MARK = /^\s*(hd[: ]|suspeita de |prov[aá]vel )| a( esclarecer|\/e)\b/gi;
/** A stem of at least four letters, then a common adjective suffix, gender and number. */
const INFLECTED_WORD = /^([a-z]{4,}?)(?:ic|ad|ari)?[aeio]+[ls]?$/;
/** Bounds the work on a long query that has no match. */
const MAX_IGNORED_WORD_COUNT = 3;
/** Words with more matches, such as "síndrome" or "dor", do not name a diagnosis. */
const MAX_DIAGNOSIS_MATCH_COUNT = 100;

/** Makes one word of each code in query: "CID J 18,9" is "J189". */
function joinCodes(query: string): string {
  return query
    .replace(TABLE_NAME, '')
    .replace(SPACED_CID10_CATEGORY, '$1')
    .replace(CID10_SEPARATOR, '$1')
    .replace(CID11_SEPARATOR, '$1');
}

/** Stems let "convulsão febril" find "Convulsões febris". */
function searchPhrase(version: IcdVersion, words: readonly string[]): SearchResult | undefined {
  const rows = openIcdRows(version);
  const stems = words.map((word) => word.replace(INFLECTED_WORD, '$1'));
  const hasInflection = stems.some((stem, index) => stem !== words[index]);
  return (
    searchWords(rows, words) ??
    (hasInflection ? searchWords(rows, stems) : undefined) ??
    searchCorrectedWords(rows, words)
  );
}

/** A diagnosis ends with its qualifiers, which the titles often lack: "entorse de tornozelo direito". */
function searchLeadingWords(version: IcdVersion, query: string): SearchResult {
  const words = extractKeywords(query);
  const minWordCount = Math.max(1, words.length - MAX_IGNORED_WORD_COUNT);
  for (let wordCount = words.length - 1; wordCount >= minWordCount; wordCount--) {
    const result = searchPhrase(version, words.slice(0, wordCount));
    if (!result) continue;
    const ignoredWords = words.slice(wordCount).map((word) => findSpelling(query, word) ?? word);
    return result.matchCount > MAX_DIAGNOSIS_MATCH_COUNT ? NO_MATCHES : { ...result, ignoredWords };
  }
  return NO_MATCHES;
}

/** Lists the CID-11 rows to which WHO maps the CID-10 rows at sourceIndexes. */
function listEquivalents(sourceIndexes: readonly number[]): Match[] {
  const cid10 = openIcdRows('cid10');
  const sourcesByTarget = new Map<string, Set<string>>();
  for (const sourceIndex of sourceIndexes) {
    for (const cluster of cid10.readEquivalents(sourceIndex)) {
      const [target = ''] = splitCluster(cluster);
      const sources = sourcesByTarget.get(target) ?? new Set();
      sourcesByTarget.set(target, sources.add(formatCode(cid10, sourceIndex)));
    }
  }
  return [...sourcesByTarget].map(([target, sources]) => ({
    // A getter, since finding a row scans the codes and a list reads only its first page.
    get rowIndex() {
      return findIcdRowIndex(openIcdRows('cid11'), target) ?? 0;
    },
    alias: { kind: 'equivalent', text: [...sources].join(', ') },
  }));
}

function prependEquivalents(result: SearchResult, sourceIndexes: readonly number[]): SearchResult {
  const equivalents = listEquivalents(sourceIndexes);
  return {
    ...result,
    matchCount: equivalents.length + result.matchCount,
    readMatch: (position) =>
      equivalents[position] ?? result.readMatch(position - equivalents.length),
  };
}

/** Finds the CID-10 rows of a code or, when CID-11 has no match, of a name such as "fibromialgia". */
function findCid10Sources(words: readonly string[], hasCid11Match: boolean): number[] {
  const codePrefix = words.join(' ');
  const isCode = CID10_CODE_PREFIX.test(codePrefix);
  // "C3" or "T4" more likely names a protein or a vertebra than ten CID-10 categories.
  if (hasCid11Match && (!isCode || codePrefix.length < 3)) return [];

  const { index } = openIcdRows('cid10');
  if (isCode) return findRowsByCodePrefix(index.codes, codePrefix);
  const nameIndexes = findNames(index, words);
  return nameIndexes.length > MAX_DIAGNOSIS_MATCH_COUNT ? [] : nameIndexes.map(index.getRowIndex);
}

export function searchIcd(version: IcdVersion, typedQuery: string): SearchResult {
  const query = joinCodes(typedQuery).replace(UNCERTAINTY_MARK, '');
  const words = extractKeywords(query);
  const ownResult = searchPhrase(version, words) ?? { ...NO_MATCHES, queryWords: words };
  const result =
    version === 'cid11'
      ? prependEquivalents(ownResult, findCid10Sources(words, ownResult.matchCount > 0))
      : ownResult;
  return result.matchCount > 0 ? result : searchLeadingWords(version, query);
}
