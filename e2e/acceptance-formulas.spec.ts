import { expect, type Page, test } from '@playwright/test';

import { getButton, getResultCard, selectOption, typeOnKeypad } from './actions';
import { openApp } from './open-app';

/** Opens CKD-EPI from the home screen and enters a woman of 60. */
async function fillCkdEpi(page: Page, creatinineText: string): Promise<void> {
  await getButton(page, /^CKD-EPI 2021/).click();
  await selectOption(page, 'Feminino');
  await typeOnKeypad(page, 'Idade', '60');
  await typeOnKeypad(page, 'Creatinina', creatinineText);
}

test('1: offline, CKD-EPI gives 64 for a woman of 60 with creatinine 1,0', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);

  await fillCkdEpi(page, '1,0');

  await expect(getResultCard(page)).toContainText('64mL/min/1,73 m²');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('2: "Como é calculado" substitutes 1,0, 60 and the female factors', async ({ page }) => {
  await openApp(page);
  await fillCkdEpi(page, '1,0');

  await getButton(page, 'Como é calculado').click();

  await expect(page.getByRole('img', { name: /≈\s64/ })).toHaveAccessibleName(
    /^142 × mín \( \(1,0\) dividido por \(0,7\) .* \(−0,241\) .* 0,9938 elevado a \(60\) × 1,012 /,
  );
});

test('11: creatinine 50 shows an out-of-range message and no result', async ({ page }) => {
  await openApp(page);

  await fillCkdEpi(page, '50');

  await expect(page.getByText('Fora da faixa aceita: 0,1 a 20 mg/dL.')).toBeVisible();
  await expect(getResultCard(page).getByText('—', { exact: true })).toBeVisible();
});
