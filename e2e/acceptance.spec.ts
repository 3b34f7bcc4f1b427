import { expect, test } from '@playwright/test';

import { getButton, getResultCard, typeOnKeypad } from './actions';
import { openApp } from './open-app';

test('3: triglycerides of 450 invalidate Friedewald and offer Martin/Hopkins', async ({ page }) => {
  await openApp(page, '/tool/ldl');

  await typeOnKeypad(page, 'Triglicérides', '450');

  await expect(getResultCard(page)).toContainText('Friedewald é inválida');
  await expect(getButton(page, 'Usar Martin/Hopkins')).toBeVisible();
});

test('12: a starred tool is first in Favoritos after a restart', async ({ page }) => {
  await openApp(page);
  for (const name of [/^Queimaduras Lund-Browder e/, /^Colesterol LDL/]) {
    await getButton(page, name).click();
    await getButton(page, 'Adicionar aos favoritos').click();
    await getButton(page, 'Voltar').click();
  }
  // Reads queue behind writes, so a loaded Salvos tab shows that the star has been committed.
  await page.getByRole('tab', { name: 'Salvos' }).click();
  await page.getByText('Nenhum cálculo salvo').waitFor();

  await openApp(page);

  await expect(page.getByRole('group', { name: 'Favoritos' }).getByRole('button')).toHaveText([
    /^LDL/,
    /^Queimaduras/,
  ]);
});
