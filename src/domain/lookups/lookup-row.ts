import type { IcdVersion } from '@/data/lookups/lookup-tables';
import type { Alias } from '@/domain/search/search-index';

export type LookupId = IcdVersion | 'drugs';

export const LOOKUP_IDS: readonly LookupId[] = ['cid10', 'cid11', 'drugs'];

/** What a list shows of a chapter, a block, a code or a drug. */
export interface LookupRow {
  lookupId: LookupId;
  /** Names the row in the address of its detail page. */
  id: string;
  /** A code or the number of a chapter. */
  code?: string;
  title: string;
  /** How many leading characters of title, such as "Cloridrato de ", alphabetical order skips. */
  saltPrefixLength?: number;
  /** The code range of a block or the class of a drug. */
  caption?: string;
  alias?: Alias;
}

export interface RowList {
  rowCount: number;
  readRow(position: number): LookupRow;
}
