import { expect, test } from '@playwright/test';

import { fillFields, getButton, getField } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

test('saved list', async ({ page }) => {
  await openApp(page, '/saved');
  await captureScreen(page, 'saved-1-empty');
  await openApp(page, '/saved?storage=40');
  await captureScreen(page, 'saved-2-list');
  await page.getByRole('searchbox').fill('leito 4');
  await captureScreen(page, 'saved-3-search');
  await page.getByRole('searchbox').fill('leito 9');
  await captureScreen(page, 'saved-4-no-match');
});

test('saved calculation', async ({ page }) => {
  await openApp(page, '/calculation/sample-0?storage=2');
  await captureScreen(page, 'calculation-1-result');
  await captureScreen(page, 'calculation-2-inputs', page.getByText('Valores informados'));
  await getButton(page, 'Excluir registro').click();
  await captureScreen(page, 'calculation-3-delete');
  await getButton(page, 'Cancelar').click();
  await getButton(page, 'Reabrir').click();
  await captureScreen(page, 'calculation-4-reopened');
  await getButton(page, 'Voltar').click();
  await getButton(page, /^Editar nota/).click();
  await getField(page, 'Nota').fill('Reavaliar a diurese de hora em hora. '.repeat(14));
  await captureScreen(page, 'calculation-5-long-note');
});

test('saved faulty rows', async ({ page }) => {
  await openApp(page, '/saved?storage=faulty');
  await captureScreen(page, 'faulty-list');
  await openApp(page, '/code-log/corrupt');
  await captureScreen(page, 'faulty-code-log');
  for (const id of ['corrupt', 'unknown', 'missing', 'outdated']) {
    await openApp(page, `/calculation/${id}`);
    await captureScreen(page, `faulty-${id}`);
  }
  await getButton(page, 'Reabrir').click();
  await captureScreen(page, 'faulty-outdated-reopened');
});

test('saved storage unavailable', async ({ page }) => {
  await openApp(page, '/tool/ldl?storage=unavailable');
  await captureScreen(page, 'unavailable-1-tool');
  await getButton(page, 'Voltar').click();
  await captureScreen(page, 'unavailable-2-home');
  await page.getByRole('tab', { name: 'Salvos' }).click();
  await captureScreen(page, 'unavailable-3-saved');
});

test('saved failures', async ({ page }) => {
  await openApp(page, '/saved?storage=unreadable');
  await getButton(page, 'Tentar de novo').waitFor();
  await captureScreen(page, 'saved-failure-1-read');
  await openApp(page, '/tool/ldl?storage=readonly');
  await fillFields(page, { 'Colesterol total': '220', HDL: '45', Triglicérides: '180' });
  await getButton(page, 'Salvar cálculo').click();
  await getButton(page, 'Salvar').click();
  await page.getByText(/^Não foi possível salvar/).waitFor();
  await captureScreen(page, 'saved-failure-2-write');
});

test('saved calculation kinds', async ({ page }) => {
  for (const [name, query] of Object.entries({ checklist: 'alvarado', tape: 'broselow' })) {
    await openApp(page, '/saved?storage=35');
    await page.getByRole('searchbox').fill(query);
    const rows = page.getByRole('group', { name: 'Registros salvos' }).getByRole('button');
    await expect(rows).toHaveCount(1);
    await rows.click();
    await getButton(page, 'Reabrir').waitFor();
    await captureScreen(page, `calculation-${name}`);
  }
});
