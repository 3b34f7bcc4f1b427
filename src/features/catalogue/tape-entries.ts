import type { CatalogueEntry } from './catalogue-entry';

export const TAPE_ENTRIES: readonly CatalogueEntry[] = [];
