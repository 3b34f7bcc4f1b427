import { test } from '@playwright/test';

import { fillFields, getButton, selectOption, tapBody } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

test('burns', async ({ page }) => {
  await openApp(page, '/tool/burns');
  await captureScreen(page, 'burns-1-empty');
  await selectOption(page, 'Adulto');
  await selectOption(page, '3º grau');
  await tapBody(page, 'Frente', { x: 44, y: 184 });
  await tapBody(page, 'Costas', { x: 176, y: 184 });
  await selectOption(page, '2º grau');
  await tapBody(page, 'Frente', { x: 110, y: 140 });
  await tapBody(page, 'Frente', { x: 58, y: 120 });
  await tapBody(page, 'Costas', { x: 162, y: 120 });
  await tapBody(page, 'Costas', { x: 110, y: 130 });
  await selectOption(page, 'Outro');
  await getButton(page, '5').click();
  await getButton(page, '0').click();
  await captureScreen(page, 'burns-3-typed-fraction');
  await getButton(page, 'Concluir').click();
  await captureScreen(page, 'burns-2-diagram');
  await fillFields(page, { Peso: '70', 'Queimadura há': '2', 'Já infundido': '500' });
  const fluidHeading = page.getByRole('heading', { name: 'Reposição' });
  await captureScreen(page, 'burns-4-fluids', fluidHeading);
  await captureScreen(page, 'burns-5-referral', page.getByText('Encaminhar ao centro'));
  await getButton(page, 'Como é calculado').click();
  await captureScreen(page, 'burns-6-steps', getButton(page, 'Como é calculado'));
  await selectOption(page, 'Menor de 1 ano');
  await fillFields(page, { Peso: '8', 'Queimadura há': '7,5', 'Já infundido': '100' });
  await captureScreen(page, 'burns-7-late-infant', page.getByText('Resta pouco tempo'));
  await getButton(page, 'Lista de regiões').click();
  await captureScreen(
    page,
    'burns-8-infant-list',
    page.getByRole('radiogroup', { name: 'Marcar como' }),
  );
});
