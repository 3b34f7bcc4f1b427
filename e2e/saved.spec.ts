import { expect, test } from '@playwright/test';

import { getButton, getField } from './actions';
import { openApp } from './open-app';

test('scrolling Salvos reaches the records beyond its first page', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-31T12:00-03:00');
  await openApp(page, '/saved?storage=120');
  await page.getByRole('group', { name: 'Registros salvos' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('2 de janeiro de 2027', { exact: true })).toBeInViewport({
      timeout: 500,
    });
  }).toPass({ intervals: [100] });
});

test('the note and its button fit above the keyboard of a small phone', async ({ page }) => {
  await openApp(page, '/calculation/sample-0?storage=1');
  await getButton(page, /^Editar nota/).click();

  await page.setViewportSize({ width: 360, height: 300 });

  await expect(getField(page, 'Nota')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Salvar')).toBeInViewport({ ratio: 1 });
});
