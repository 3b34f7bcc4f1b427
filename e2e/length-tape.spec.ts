import { expect, test } from '@playwright/test';

import { getButton, getField, selectOption } from './actions';
import { openApp } from './open-app';

test('one tap on a colour brings the first shock into view', async ({ page }) => {
  await openApp(page, '/tool/length-tape');

  await selectOption(page, 'Roxa');

  await expect(page.getByText('21 J', { exact: true })).toBeInViewport();
});

test('"Limpar" brings the length back into view', async ({ page }) => {
  await openApp(page, '/tool/length-tape');
  await selectOption(page, 'Roxa');
  await expect(getField(page, 'Comprimento')).not.toBeInViewport();

  await getButton(page, 'Limpar').click();

  await expect(getField(page, 'Comprimento')).toBeInViewport();
});
