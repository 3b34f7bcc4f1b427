import { test } from '@playwright/test';

import { fillFields, getButton, selectOption, tapBody } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

test('burns', async ({ page }) => {
  await openApp(page, '/tool/burns');
  await selectOption(page, '5 a 9 anos');
  await captureScreen(page, 'burns-1-child');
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
  await captureScreen(page, 'burns-5-referral', page.getByRole('heading', { name: 'Critérios' }));
  await getButton(page, 'Como é calculado').click();
  await captureScreen(page, 'burns-6-steps', getButton(page, 'Como é calculado'));
  await selectOption(page, 'Menor de 1 ano');
  await fillFields(page, { Peso: '8', 'Queimadura há': '7,5', 'Já infundido': '100' });
  await captureScreen(page, 'burns-7-late-infant', page.getByText('Resta pouco tempo'));
  await captureScreen(
    page,
    'burns-8-infant',
    page.getByRole('radiogroup', { name: 'Marcar como' }),
  );
  await getButton(page, 'Lista de regiões').click();
  await captureScreen(page, 'burns-9-list', getButton(page, 'Lista de regiões'));
});

test('burns with a known area', async ({ page }) => {
  await openApp(page, '/tool/burns');
  await selectOption(page, '10 a 14 anos');
  await selectOption(page, 'SCQ já conhecida');
  await selectOption(page, 'ATLS/ABLS');
  await fillFields(page, { 'SCQ total': '15', Peso: '40' });
  const ageControl = page.getByRole('radiogroup', { name: 'Idade', exact: true });
  await captureScreen(page, 'burns-10-known-area', ageControl);
  await captureScreen(page, 'burns-11-atls', page.getByRole('heading', { name: 'Reposição' }));
  await selectOption(page, 'Elétrica');
  const fluidCardHeading = page.getByRole('heading', { name: 'Ringer lactato' });
  await captureScreen(page, 'burns-12-untimed', fluidCardHeading);
  await fillFields(page, { 'Queimadura há': '12', 'Já infundido': '2000' });
  await captureScreen(page, 'burns-13-second-phase', fluidCardHeading);
});
