import { type Page, test } from '@playwright/test';

import { fillFields, getButton, selectOption, showExample } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

function captureFromText(page: Page, name: string, text: string): Promise<void> {
  return captureScreen(page, name, page.getByText(text, { exact: true }).first());
}

async function rateItems(page: Page, firstNumber: number, ratings: string): Promise<void> {
  for (const [index, rating] of [...ratings].entries()) {
    const group = page.getByRole('radiogroup', { name: new RegExp(`^${firstNumber + index}\\.`) });
    await group.getByRole('radio').nth(Number(rating)).click();
  }
}

test('MELD 3.0', async ({ page }) => {
  await openApp(page, '/tool/meld');
  await selectOption(page, 'MELD 3.0');
  await showExample(page);
  await captureFromText(page, 'meld-1-form', 'Creatinina');
  await captureFromText(page, 'meld-2-steps', 'Déficit de albumina (A)');
});

test('Rodwell refusals', async ({ page }) => {
  await openApp(page, '/tool/rodwell');
  await fillFields(page, { Segmentados: '80', Bastonetes: '30', Plaquetas: '135' });
  await captureFromText(page, 'rodwell-1-invalid', 'Bastonetes');
  await fillFields(page, {
    'Idade na coleta': '200',
    'Peso ao nascer': '1200',
    Leucócitos: '3.000',
    Segmentados: '0',
    Bastonetes: '0',
    Plaquetas: '235.000',
  });
  await selectOption(page, 'Não');
  await captureFromText(page, 'rodwell-1-no-neutrophils', 'Plaquetas');
});

test('Rodwell criteria', async ({ page }) => {
  await openApp(page, '/tool/rodwell');
  await showExample(page);
  await captureFromText(page, 'rodwell-2-form', 'Promielócitos');
  await captureFromText(page, 'rodwell-3-criteria', 'Critérios e limites usados');
  await captureFromText(page, 'rodwell-4-reference', 'Faixa normal de neutrófilos');
});

test('Phoenix with few measurements', async ({ page }) => {
  await openApp(page, '/tool/phoenix');
  await page.getByRole('radio', { name: 'Sim' }).first().click();
  await selectOption(page, '2 a 4 anos');
  await captureScreen(page, 'phoenix-1-nothing-measured');
  await selectOption(page, 'Ar ambiente');
  await captureFromText(page, 'phoenix-2-partial', 'Neurológico');
});

test('Phoenix subscores', async ({ page }) => {
  await openApp(page, '/tool/phoenix');
  await showExample(page);
  await captureFromText(page, 'phoenix-3-form', 'PA diastólica');
  await captureFromText(page, 'phoenix-4-subscores', 'Subescores');
  await captureFromText(page, 'phoenix-5-steps', 'Pontos da PAM para a idade');
  await captureFromText(page, 'phoenix-6-bands', 'Interpretação');
});

test('SNAP-IV answers', async ({ page }) => {
  await openApp(page, '/tool/snap-iv');
  await rateItems(page, 1, '3212');
  await rateItems(page, 6, '313121');
  await captureScreen(page, 'snap-1-partial');
  await rateItems(page, 12, '211212111001200');
  await rateItems(page, 5, '2');
  await captureFromText(page, 'snap-2-complete', 'Contagem de sintomas');
  await captureFromText(page, 'snap-3-means', 'Médias e limites');
  await getButton(page, 'Como é calculado').click();
  await captureFromText(page, 'snap-4-limits', 'Limites das médias');
});
