import { expect, type Page, test } from '@playwright/test';

import { getButton, getResultCard, saveCalculation, selectOption, typeOnKeypad } from './actions';
import { getChart, plotOneYearOldBoy } from './chart-actions';
import { setElapsedSeconds, startCode } from './cpr-actions';
import { getLookupField, getLookupRows } from './lookup-actions';
import { openApp } from './open-app';
import { waitForWrites } from './wait-for-writes';

/** The preview's AppState follows the document's visibility. */
async function setVisibility(page: Page, visibilityState: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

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

test('3: triglycerides of 450 invalidate Friedewald and offer Martin/Hopkins', async ({ page }) => {
  await openApp(page, '/tool/ldl');

  await typeOnKeypad(page, 'Triglicérides', '450');

  await expect(getResultCard(page)).toContainText('Friedewald é inválida');
  await expect(getButton(page, 'Usar Martin/Hopkins')).toBeVisible();
});

test('4: Glasgow with eye 4, verbal 5 and motor 6 totals 15, in the mild band', async ({
  page,
}) => {
  await openApp(page, '/tool/glasgow');

  for (const name of ['Espontânea', 'Orientada', 'Obedece a comandos'])
    await selectOption(page, name);

  await expect(getResultCard(page).getByText('15', { exact: true })).toBeVisible();
  await expect(getResultCard(page).getByText('Leve', { exact: true })).toBeVisible();
});

test('5: a boy of 12 months and 9.6 kg is plotted near z 0 and percentile 50', async ({ page }) => {
  await plotOneYearOldBoy(page);

  await expect(getResultCard(page)).toContainText('−0,04');
  await expect(getResultCard(page)).toContainText('Percentil 48,3');
  await expect(getChart(page)).toContainText('12 meses · 9,6 kg');
  await expect(getChart(page).locator('circle')).toBeInViewport();
});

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

test('8: after 3 minutes in the background the CPR timer is right and has logged a cycle', async ({
  page,
}) => {
  await startCode(page);

  await setVisibility(page, 'hidden');
  await setElapsedSeconds(page, 180);
  await setVisibility(page, 'visible');

  await expect(page.getByRole('timer')).toHaveText('03:00');
  await expect(page.getByRole('group', { name: 'Últimos eventos' })).toHaveText(
    /^02:00\s*Fim do ciclo 1/,
  );
});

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

test('11: creatinine 50 shows an out-of-range message and no result', async ({ page }) => {
  await openApp(page);

  await fillCkdEpi(page, '50');

  await expect(page.getByText('Fora da faixa aceita: 0,1 a 20 mg/dL.')).toBeVisible();
  await expect(getResultCard(page).getByText('—', { exact: true })).toBeVisible();
});

test('12: a starred tool is first in Favoritos after a restart', async ({ page }) => {
  await openApp(page);
  for (const name of [/^Queimaduras Lund-Browder e/, /^Colesterol LDL/]) {
    await getButton(page, name).click();
    await getButton(page, 'Adicionar aos favoritos').click();
    await getButton(page, 'Voltar').click();
  }
  await waitForWrites(page);

  await openApp(page);

  await expect(page.getByRole('group', { name: 'Favoritos' }).getByRole('button')).toHaveText([
    /^LDL/,
    /^Queimaduras/,
  ]);
});
