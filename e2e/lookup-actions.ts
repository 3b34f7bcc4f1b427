import type { Locator, Page } from '@playwright/test';

export const LOOKUP_RESULTS_SELECTOR = '[aria-label="Resultados da consulta"]';

export function getLookupField(page: Page): Locator {
  return page.getByRole('searchbox', { name: /^Buscar (código|genérico)/ });
}

export function getLookupRows(page: Page): Locator {
  return page.locator(LOOKUP_RESULTS_SELECTOR).getByRole('button');
}
