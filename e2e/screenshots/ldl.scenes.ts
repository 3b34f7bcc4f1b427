import { test } from '@playwright/test';

import { fillFields, getButton, getField, selectOption, typeOnKeypad } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

test('LDL result', async ({ page }) => {
  await openApp(page, '/tool/ldl');
  await captureScreen(page, 'ldl-1-empty');
  await fillFields(page, { 'Colesterol total': '220', HDL: '45' });
  await typeOnKeypad(page, 'Triglicérides', '180');
  await captureScreen(page, 'ldl-2-keypad');
  await selectOption(page, 'Martin/Hopkins');
  await getButton(page, /^Risco cardiovascular/).click();
  await selectOption(page, 'Alto');
  await captureScreen(page, 'ldl-3-targets', getButton(page, /^Risco cardiovascular/));
  await getButton(page, 'Como é calculado').click();
  await captureScreen(page, 'ldl-4-steps', getButton(page, 'Como é calculado'));
  await selectOption(page, 'Sampson/NIH');
  await captureScreen(page, 'ldl-5-sampson', page.getByText('VLDL estimado'));
  await captureScreen(page, 'ldl-6-guide', page.getByText('Interpretação'));
  await getButton(page, 'Salvar cálculo').click();
  await getField(page, 'Nota').fill('Repetir em 3 meses');
  await captureScreen(page, 'note-1-editor');
  await getButton(page, 'Cancelar').click();
  await captureScreen(page, 'note-2-discard');
});

test('LDL refusals', async ({ page }) => {
  await openApp(page, '/tool/ldl');
  await fillFields(page, { Triglicérides: '450' });
  await captureScreen(page, 'ldl-7-not-applicable');
  await fillFields(page, { 'Colesterol total': '5,2', HDL: '130' });
  await captureScreen(page, 'ldl-8-invalid');
});
