import type { Page } from '@playwright/test';

import { getButton } from './actions';
import { openApp } from './open-app';

const START_MS = Date.parse('2027-01-08T09:41:00-03:00');

/** Fixes the page's clock at elapsedSeconds after 08/01/2027 09:41. Timers keep running. */
export function setElapsedSeconds(page: Page, elapsedSeconds: number): Promise<void> {
  return page.clock.setFixedTime(START_MS + elapsedSeconds * 1000);
}

export async function startCode(page: Page, path = '/'): Promise<void> {
  await setElapsedSeconds(page, 0);
  await openApp(page, path);
  await page.getByRole('tab', { name: 'PCR' }).click();
  await getButton(page, 'Iniciar').click();
}
