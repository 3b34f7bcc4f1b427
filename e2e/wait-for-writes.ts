import type { Page } from '@playwright/test';

import { getButton } from './actions';

/**
 * Waits, from any tab, until the database has committed every earlier write. The dialog of
 * "Limpar histórico" opens after a read, and reads queue behind writes. Salvos would not do,
 * because it first draws a prefetched page.
 */
export async function waitForWrites(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Ajustes' }).click();
  await getButton(page, /^Limpar histórico/).click();
  await getButton(page, 'Cancelar').click();
}
