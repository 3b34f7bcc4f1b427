import { tokenizeText } from '@/domain/search/normalize-text';
import { type SearchResult, searchTable } from '@/domain/search/search-table';

import { openDrugRows } from './drug-rows';
import { openIcdRows, readIcdRow } from './icd-rows';
import { searchIcd } from './icd-search';
import type { LookupId, RowList } from './lookup-row';

export const MAX_QUERY_LENGTH = 100;
/** The strength, dose form and hydration that a prescription or a box adds to a name. */
const NON_NAME_WORD =
  /^(\d.*|mc?g?|g|ml|ui|\w*idratad[oa]|tri|cp|comp(rimidos?)?|caps(ulas?)?|revestidos?|gotas|gts|xarope|xpe|amp(olas?)?|inj(etavel)?|sol(ucao)?|susp(ensao)?|spray|oral|creme|pomada|colirio|ev|iv|im|sc|vo)$/;
/** The number of "vitamina B 6" is part of the name, and not a strength. */
const SPACED_VITAMIN = /\b(vit\w*\.? b)[ -](?=\d{1,2}\b)/i;
/** Joins the ingredients of a combination. A last "e" is the letter of "vitamina E". */
const CONJUNCTION = / (com|e)(?= )/g;

export interface LookupResult extends RowList, Omit<SearchResult, 'matchCount' | 'readMatch'> {
  /** Why the query was not searched. */
  rejection?: 'tooLong' | 'noWords';
}

function findRejection(query: string): LookupResult['rejection'] {
  if (query.length > MAX_QUERY_LENGTH) return 'tooLong';
  return tokenizeText(query).length === 0 ? 'noWords' : undefined;
}

/** The index has names only, so "losartana 50 mg" is searched without its strength. */
function searchDrugs(typedQuery: string): SearchResult {
  const rows = openDrugRows();
  const words = tokenizeText(typedQuery.replace(SPACED_VITAMIN, '$1'));
  const query = words.join(' ');
  const result = searchTable(rows, query);
  const name = words
    .filter((word) => !NON_NAME_WORD.test(word))
    .join(' ')
    .replace(CONJUNCTION, '');
  const isFoundAsTyped = result.matchCount > 0 && !result.correctedWord;
  return isFoundAsTyped || name === query ? result : searchTable(rows, name);
}

export function searchLookup(lookupId: LookupId, typedQuery: string): LookupResult {
  const rejection = findRejection(typedQuery);
  const query = rejection ? '' : typedQuery;
  const { matchCount, readMatch, ...result } =
    lookupId === 'drugs' ? searchDrugs(query) : searchIcd(lookupId, query);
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
