import type { CatalogueEntry } from './catalogue-entry';

export const LOOKUP_ENTRIES: readonly CatalogueEntry[] = [];
