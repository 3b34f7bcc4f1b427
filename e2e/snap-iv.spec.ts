import { expect, type Locator, type Page, test } from '@playwright/test';

import { getButton } from './actions';
import { openApp } from './open-app';

function getRating(page: Page, itemNumber: number, label = 'Bastante'): Locator {
  return page.getByRole('radio', { name: label }).nth(itemNumber - 1);
}

test.beforeEach(({ page }) => openApp(page, '/tool/snap-iv'));

test('SNAP-IV leads from the first item to the subscales with no manual scrolling', async ({
  page,
}) => {
  for (let itemNumber = 1; itemNumber <= 26; itemNumber++) {
    await expect(getRating(page, itemNumber)).toBeInViewport({ ratio: 1 });
    await getRating(page, itemNumber).click();
  }

  await expect(page.getByRole('heading', { name: 'Médias e limites' })).toBeInViewport();
});

test('the SNAP-IV toolbar scrolls back to a skipped item', async ({ page }) => {
  await getRating(page, 1).click();
  await getRating(page, 20).click();

  await getButton(page, 'Ir ao item 2').click();

  await expect(getRating(page, 2)).toBeInViewport({ ratio: 1 });
});
