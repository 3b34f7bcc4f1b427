import { tokenizeText } from '@/domain/search/normalize-text';
import { NO_MATCHES, type SearchResult } from '@/domain/search/search-table';

import { openDrugRows } from './drug-rows';
import { searchDrugs } from './drug-search';
import { openIcdRows, readIcdRow } from './icd-rows';
import { searchIcd } from './icd-search';
import type { LookupId, RowList } from './lookup-row';

export const MAX_QUERY_LENGTH = 100;

export interface LookupResult extends RowList, Omit<SearchResult, 'matchCount' | 'readMatch'> {
  /** Why the query was not searched. */
  rejection?: 'tooLong' | 'noWords';
}

function findRejection(query: string): LookupResult['rejection'] {
  if (query.length > MAX_QUERY_LENGTH) return 'tooLong';
  return tokenizeText(query).length === 0 ? 'noWords' : undefined;
}

function searchTable(lookupId: LookupId, query: string): SearchResult {
  return lookupId === 'drugs' ? searchDrugs(query) : searchIcd(lookupId, query);
}

export function searchLookup(lookupId: LookupId, query: string): LookupResult {
  const rejection = findRejection(query);
  const { matchCount, readMatch, ...result } = rejection
    ? NO_MATCHES
    : searchTable(lookupId, query);
  return {
    ...result,
    rejection,
    rowCount: matchCount,
    readRow(position) {
      const { rowIndex, alias } = readMatch(position);
      const row =
        lookupId === 'drugs'
          ? openDrugRows().readRow(rowIndex)
          : readIcdRow(openIcdRows(lookupId), rowIndex);
      return { ...row, alias };
    },
  };
}
