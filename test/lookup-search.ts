import { searchLookup } from '@/domain/lookups/search-lookup';

export function searchRows(lookupId, query: string, maxCount = Infinity) {
  const { rowCount, readRow } = searchLookup(lookupId, query);
  return Array.from({ length: Math.min(rowCount, maxCount) }, (_, position) => readRow(position));
}

export function searchIds(lookupId, query: string, maxCount?: number) {
  return searchRows(lookupId, query, maxCount).map(({ id }) => id);
}
