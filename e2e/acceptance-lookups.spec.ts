import { expect, test } from '@playwright/test';

import { getButton, selectOption } from './actions';
import { getLookupField, getLookupRows } from './lookup-actions';
import { openApp } from './open-app';

test('9: J18 lists pneumonia in CID-10, and its equivalent after the switch to CID-11', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Consultas' }).click();

  await getLookupField(page).fill('J18');
  await expect(getLookupRows(page)).toHaveText(Array(6).fill(/^J18.*pneumonia/i));

  await selectOption(page, 'CID-11');
  await expect(getLookupRows(page)).toHaveText([/^CA40\.ZPneumonia, organismo não especificado/]);
});

test('10: Bula online is disabled offline and loads the label list online', async ({
  page,
  context,
}) => {
  await openApp(page, '/lookups?table=drugs&query=novalgina');
  await context.setOffline(true);
  await getLookupRows(page).first().click();

  await expect(page.getByText('Disponível apenas com conexão')).toBeVisible();
  await expect(getButton(page, 'Bula online')).toBeDisabled();

  await context.setOffline(false);
  await getButton(page, 'Bula online').click();
  await expect(page.frameLocator('iframe').getByRole('listitem')).toHaveText([
    'Bula do paciente',
    'Bula do profissional',
  ]);
});
