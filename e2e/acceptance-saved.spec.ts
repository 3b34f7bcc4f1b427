import { expect, test } from '@playwright/test';

import { getButton, saveCalculation, selectOption } from './actions';
import { openApp } from './open-app';

test('7: a saved CHA₂DS₂-VASc appears in Salvos until it is deleted', async ({ page }) => {
  const emptyMessage = page.getByText('Nenhum cálculo salvo');
  await openApp(page);
  await page.getByRole('tab', { name: 'Salvos' }).click();
  await expect(emptyMessage).toBeVisible();

  await page.getByRole('tab', { name: 'Ferramentas' }).click();
  await getButton(page, /^CHA₂DS₂-VASc/).click();
  await selectOption(page, /^Feminino/);
  await selectOption(page, /^65 a 74/);
  await page.getByRole('checkbox', { name: 'Hipertensão' }).click();
  await saveCalculation(page, 'teste');
  await getButton(page, 'Voltar').click();
  await page.getByRole('tab', { name: 'Salvos' }).click();
  const row = getButton(page, /^CHA₂DS₂-VASc.*teste$/);
  await expect(row).toContainText('3 de 9');

  await row.click();
  await getButton(page, 'Excluir registro').click();
  await getButton(page, 'Excluir').click();

  await expect(emptyMessage).toBeVisible();
});
