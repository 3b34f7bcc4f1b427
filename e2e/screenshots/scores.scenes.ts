import { type Page, test } from '@playwright/test';

import { getButton, selectOption } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

async function selectOptions(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await selectOption(page, name);
}

test('score states: Glasgow', async ({ page }) => {
  await openApp(page, '/tool/glasgow');
  await selectOption(page, 'Espontânea');
  await captureScreen(page, 'glasgow-1-partial', getButton(page, /^Abertura ocular/));
  await selectOption(page, 'Não testável');
  await captureScreen(page, 'glasgow-2-motor', getButton(page, /^Resposta motora/));
  await selectOption(page, 'Localiza');
  await captureScreen(
    page,
    'glasgow-3-not-testable',
    page.getByRole('radiogroup', { name: 'Versão' }),
  );
});

test('score states: Ranson', async ({ page }) => {
  await openApp(page, '/tool/ranson');
  await getButton(page, 'Como é calculado').click();
  await captureScreen(page, 'ranson-1-scheme', getButton(page, 'Como é calculado'));
  await page.getByRole('checkbox', { name: 'Idade' }).click();
  await captureScreen(page, 'ranson-2-partial', page.getByRole('group', { name: 'Em 48 horas' }));
});

test('score states: TIMI', async ({ page }) => {
  await openApp(page, '/tool/timi');
  await selectOptions(page, 'Com supra de ST', '75 anos ou mais');
  await page.getByRole('checkbox', { name: 'PAS' }).click();
  await captureScreen(page, 'timi-1-stemi');
  await captureScreen(page, 'timi-2-bands', page.getByText('Interpretação'));
});

test('score states: Wood-Downes', async ({ page }) => {
  await openApp(page, '/tool/wood-downes');
  await captureScreen(page, 'wood-downes-1-guide', page.getByText('Interpretação'));
  await selectOptions(
    page,
    'Bronquiolite (Ferrés)',
    'Ausentes',
    'Ausente',
    '≤ 30 irpm',
    '≤ 120 bpm',
    'Tórax silencioso',
    'Ausente',
  );
  await captureScreen(page, 'wood-downes-2-alarm', getButton(page, /^Frequência cardíaca/));
});
