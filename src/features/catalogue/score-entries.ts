import type { CatalogueEntry } from './catalogue-entry';

export const SCORE_ENTRIES: readonly CatalogueEntry[] = [];
