import type { CatalogueEntry } from './catalogue-entry';

export const MEASURED_ENTRIES: readonly CatalogueEntry[] = [];
