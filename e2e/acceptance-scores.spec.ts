import { expect, test } from '@playwright/test';

import { getResultCard, selectOption } from './actions';
import { openApp } from './open-app';

test('4: Glasgow with eye 4, verbal 5 and motor 6 totals 15, in the mild band', async ({
  page,
}) => {
  await openApp(page, '/tool/glasgow');

  for (const name of ['Espontânea', 'Orientada', 'Obedece a comandos'])
    await selectOption(page, name);

  await expect(getResultCard(page).getByText('15', { exact: true })).toBeVisible();
  await expect(getResultCard(page).getByText('Leve', { exact: true })).toBeVisible();
});
