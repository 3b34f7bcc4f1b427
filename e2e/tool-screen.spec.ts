import { expect, test } from '@playwright/test';

import {
  fillFields,
  getButton,
  getField,
  getResultCard,
  saveCalculation,
  selectOption,
  tapBody,
  typeOnKeypad,
} from './actions';
import { openApp } from './open-app';

test('burns work from search to saved result with the network off', async ({ page, context }) => {
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('parkland');
  await getButton(page, /^Queimaduras/).click();
  await selectOption(page, 'Adulto');
  await tapBody(page, 'Frente', { x: 110, y: 140 });
  await fillFields(page, { Peso: '70' });

  await saveCalculation(page, 'Leito 4');
  await getButton(page, 'Voltar').click();
  await page.getByRole('tab', { name: 'Salvos' }).click();

  await expect(getButton(page, /13%.*Médio queimado.*Leito 4/)).toBeVisible();
});

test('"Próximo" moves the keypad to the next field', async ({ page }) => {
  await openApp(page, '/tool/ldl');
  await typeOnKeypad(page, 'Colesterol total', '220');

  await getButton(page, 'Próximo').click();
  await getButton(page, '4').click();

  await expect(getField(page, 'HDL')).toHaveValue('4');
});

test('a hardware keyboard fills the form with Enter between fields', async ({ page }) => {
  await openApp(page, '/tool/ldl');
  await getField(page, 'Colesterol total').click();

  await page.keyboard.type('220\n45\n180.0\n', { delay: 50 });

  await expect(getResultCard(page)).toContainText('139');
});

test('the next field scrolls above the keypad on a short screen', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page, '/tool/burns');
  await typeOnKeypad(page, 'Peso', '70');

  await getButton(page, 'Próximo').click();
  await getButton(page, 'Próximo').click();

  await expect(getField(page, 'Já infundido')).toBeInViewport({ ratio: 1 });
});

test('the result card keeps its height across its states', async ({ page }) => {
  await openApp(page, '/tool/ldl');
  const heights = new Set([(await getResultCard(page).boundingBox())?.height]);

  for (const triglyceridesText of ['180', '450', '9999']) {
    await fillFields(page, {
      'Colesterol total': '220',
      HDL: '45',
      Triglicérides: triglyceridesText,
    });
    heights.add((await getResultCard(page).boundingBox())?.height);
  }

  expect(heights.size).toBe(1);
});

test('the warning button on the result card scrolls to the warning', async ({ page }) => {
  await openApp(page, '/tool/ldl');
  await fillFields(page, { 'Colesterol total': '180', HDL: '40', Triglicérides: '300' });

  await getButton(page, 'Ver 1 aviso').click();

  await expect(page.getByText('Os métodos divergem quanto à faixa')).toBeInViewport({ ratio: 1 });
});
