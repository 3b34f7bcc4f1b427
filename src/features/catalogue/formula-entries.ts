import type { CatalogueEntry } from './catalogue-entry';

export const FORMULA_ENTRIES: readonly CatalogueEntry[] = [];
