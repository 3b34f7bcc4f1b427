import type { CatalogueEntry } from './catalogue-entry';

export const CPR_ENTRIES: readonly CatalogueEntry[] = [];
