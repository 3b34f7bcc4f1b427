import { expect, type Page, test } from '@playwright/test';

import { getButton } from './actions';
import { getLookupField, LOOKUP_RESULTS_SELECTOR } from './lookup-actions';
import { openApp } from './open-app';

async function scrollUntilVisible(page: Page, rowName: RegExp): Promise<void> {
  await page.locator(LOOKUP_RESULTS_SELECTOR).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getButton(page, rowName)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
}

test('scrolling reaches the last of several pages of matches', async ({ page }) => {
  await openApp(page, '/lookups?table=cid10&query=W0');

  await scrollUntilVisible(page, /^W09\.9/);
});

test('a new query starts at its first match', async ({ page }) => {
  await openApp(page, '/lookups?table=cid10&query=W0');
  await scrollUntilVisible(page, /^W09\.9/);

  await getLookupField(page).fill('W1');

  await expect(getButton(page, /^W10 /)).toBeInViewport();
});

test('a query that follows a scrolled one also reaches its last match', async ({ page }) => {
  await openApp(page, '/lookups?table=cid10&query=W0');
  await scrollUntilVisible(page, /^W09\.9/);

  await getLookupField(page).fill('W1');

  await scrollUntilVisible(page, /^W19\.9/);
});
