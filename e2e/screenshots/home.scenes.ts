import { test } from '@playwright/test';

import { getButton } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

test('home', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'home-1-empty');
  for (const name of [
    /^CKD-EPI 2021/,
    /^Escala de Coma/,
    /^Colesterol LDL/,
    /^Queimaduras Lund-Browder e/,
  ]) {
    await getButton(page, name).click();
    await getButton(page, 'Adicionar aos favoritos').click();
    await getButton(page, 'Voltar').click();
  }
  await captureScreen(page, 'home-2-favourites', page.getByRole('heading', { name: 'Favoritos' }));
  await page.getByRole('searchbox').fill('co');
  await captureScreen(page, 'home-3-search');
  await page.getByRole('searchbox').fill('dipirona');
  await captureScreen(page, 'home-4-no-match');
});

test('not found', async ({ page }) => {
  await openApp(page, '/tool/unknown');
  await captureScreen(page, 'not-found');
});
