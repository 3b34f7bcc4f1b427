import type { IcdVersion } from '@/data/lookups/lookup-tables';
import { findRowsByCodePrefix } from '@/domain/search/code-column';
import type { Match } from '@/domain/search/search-index';
import { type SearchResult, searchTable } from '@/domain/search/search-table';

import { findIcdRowIndex, formatCode, openIcdRows, splitCluster } from './icd-rows';

/** The "CID-10:" before a pasted code. */
const TABLE_NAME = /^\s*cid(?:[\s-]*1[01])?[\s:-]+(?=[a-z]|\d[a-z])/i;
const SPACED_CID10_CATEGORY = /^\s*([a-z])[\s.-]+(?=\d)/i;
const CID10_SEPARATOR = /\b([a-z]\d\d)[\s.,-]+(?=\d\b)/gi;
const CID11_SEPARATOR = /\b([a-z\d][a-z]\d[a-z\d])[.,](?=[a-z\d])/gi;
const CID10_CODE_PREFIX = /^[a-z]\d{1,3}$/;

/** Makes one word of each code in query: "CID J 18,9" is "J189". */
function joinCodes(query: string): string {
  return query
    .replace(TABLE_NAME, '')
    .replace(SPACED_CID10_CATEGORY, '$1')
    .replace(CID10_SEPARATOR, '$1')
    .replace(CID11_SEPARATOR, '$1');
}

/** Lists the CID-11 rows to which WHO maps the CID-10 codes that start with codePrefix. */
function listEquivalents(codePrefix: string): Match[] {
  const cid10 = openIcdRows('cid10');
  const sourcesByTarget = new Map<string, Set<string>>();
  for (const sourceIndex of findRowsByCodePrefix(cid10.index.codes, codePrefix)) {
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

export function searchIcd(version: IcdVersion, query: string): SearchResult {
  const result = searchTable(openIcdRows(version), joinCodes(query));
  const codePrefix = result.queryWords.join(' ');
  if (version === 'cid10' || !CID10_CODE_PREFIX.test(codePrefix)) return result;
  // "C3" or "T4" more likely names a protein or a vertebra than ten CID-10 categories.
  if (codePrefix.length < 3 && result.matchCount > 0) return result;

  const equivalents = listEquivalents(codePrefix);
  return {
    ...result,
    matchCount: equivalents.length + result.matchCount,
    readMatch: (position) =>
      equivalents[position] ?? result.readMatch(position - equivalents.length),
  };
}
