import type { CatalogueEntry } from './catalogue-entry';

export const CHART_ENTRIES: readonly CatalogueEntry[] = [];
