import { test } from '@playwright/test';

import { COLOR_LABELS } from '@/domain/tools/length-tape/strings';
import { tape } from '@/i18n/pt-br/tape';

import {
  fillFields,
  getButton,
  getField,
  saveCalculation,
  selectOption,
  typeOnKeypad,
} from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

test('tape zones', async ({ page }) => {
  await openApp(page, '/tool/length-tape');
  for (const [color, label] of Object.entries(COLOR_LABELS)) {
    await selectOption(page, label);
    if (color === 'grey') {
      await captureScreen(page, 'tape-1-grey-question');
      await selectOption(page, '4 kg');
    }
    await captureScreen(page, `tape-2-${color}`);
  }
});

test('tape situations', async ({ page }) => {
  await openApp(page, '/tool/length-tape');
  await selectOption(page, 'Verde');
  for (const [situation, name] of Object.entries(tape.situations)) {
    await selectOption(page, name);
    await captureScreen(page, `tape-3-${situation}`, page.getByRole('radio', { name }));
  }
});

test('tape inputs', async ({ page }) => {
  await openApp(page, '/tool/length-tape');
  await typeOnKeypad(page, 'Comprimento', '80');
  await captureScreen(page, 'tape-4-keypad');
  await typeOnKeypad(page, 'Peso medido', '105');
  await captureScreen(page, 'tape-5-outlier-keypad');
  await getButton(page, 'Concluir').click();
  await captureScreen(page, 'tape-6-outlier');
  await getButton(page, 'Confirmar 105 kg').click();
  await captureScreen(page, 'tape-7-confirmed', getField(page, 'Peso medido'));
  await fillFields(page, { 'Peso medido': '', Comprimento: '150' });
  await captureScreen(page, 'tape-8-invalid');
});

test('tape saved', async ({ page }) => {
  await openApp(page, '/tool/length-tape');
  await selectOption(page, 'Roxa');
  await saveCalculation(page, 'Leito 3');
  await getButton(page, 'Voltar').click();
  await page.getByRole('tab', { name: 'Salvos' }).click();
  await getButton(page, /Leito 3/).click();
  await captureScreen(page, 'tape-9-saved');
});
