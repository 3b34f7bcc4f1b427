import { expect, test } from '@playwright/test';

import { getButton, getField, getResultCard, selectOption, typeOnKeypad } from './actions';
import { openApp } from './open-app';

test('6: a length of 80 cm shows the purple zone with its weight and doses', async ({ page }) => {
  await openApp(page, '/tool/length-tape');

  await typeOnKeypad(page, 'Comprimento', '80');
  await getButton(page, 'Fechar teclado').click();

  await expect(getResultCard(page)).toContainText(/Roxa.*10–11.*Doses para 10,5\skg/);
  await expect(getResultCard(page)).toHaveCSS('background-color', 'rgb(86, 36, 137)');
  await expect(page.getByText('0,01 mg/kg = 0,105 mg')).toBeInViewport();
  await expect(page.getByText(/^[\d,–]+\s(mL|J|mm)$/)).toContainText([
    '1,05 mL',
    '1,05 mL',
    '21 J',
    '105–210 mL',
    '3,5 mm',
  ]);
});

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
