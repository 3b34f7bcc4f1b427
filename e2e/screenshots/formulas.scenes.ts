import { type Page, test } from '@playwright/test';

import { fillFields, getButton, selectOption } from '../actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

async function selectPolarity(page: Page, lead: string, polarity: string): Promise<void> {
  await page
    .getByRole('radiogroup', { name: `QRS em ${lead}`, exact: true })
    .getByRole('radio', { name: polarity })
    .click();
}

async function captureSteps(page: Page, name: string): Promise<void> {
  await getButton(page, 'Como é calculado').click();
  await captureScreen(page, name, getButton(page, 'Como é calculado'));
}

test('formulas: kidney function', async ({ page }) => {
  await openApp(page, '/tool/ckd-epi');
  await selectOption(page, 'Feminino');
  await fillFields(page, { Idade: '60', Creatinina: '50' });
  await captureScreen(page, 'formulas-renal-1-invalid');
  await getButton(page, /^Usar 50/).click();
  await captureSteps(page, 'formulas-renal-2-si-steps');
  await captureScreen(page, 'formulas-renal-3-bands', page.getByText('Interpretação'));
  await openApp(page, '/tool/cockcroft-gault');
  await selectOption(page, 'Masculino');
  await fillFields(page, { Idade: '55', Creatinina: '1,2', Peso: '118', Altura: '172' });
  await captureScreen(page, 'formulas-renal-4-obesity', page.getByText(/Pelo peso ajustado/));
});

test('formulas: gestational age', async ({ page }) => {
  const timelineHeading = page.getByText('Linha do tempo');
  await openApp(page, '/tool/gestational-age');
  await fillFields(page, { DUM: '10/03/2025' });
  await captureScreen(page, 'formulas-gestation-1-past');
  await fillFields(page, { 'IG em': '20/08/2025' });
  await captureScreen(page, 'formulas-gestation-2-timeline', timelineHeading);
  await fillFields(page, { 'IG em': '31/12/2025' });
  await captureScreen(page, 'formulas-gestation-3-post-term', timelineHeading);
  await selectOption(page, 'DUM e USG');
  await fillFields(page, {
    'Data do USG': '20/05/2025',
    'Semanas no USG': '8',
    'Dias no USG': '3',
  });
  await captureScreen(page, 'formulas-gestation-4-both', page.getByRole('radiogroup'));
  await captureScreen(
    page,
    'formulas-gestation-5-redating',
    page.getByRole('heading', { name: 'Data provável do parto' }),
  );
  await getButton(page, 'Como é calculado').click();
  await captureScreen(
    page,
    'formulas-gestation-6-steps',
    page.getByText('Diferença entre as datações'),
  );
});

test('formulas: cardiac axis', async ({ page }) => {
  const diagramHeading = page.getByText('Sistema hexaxial');
  await openApp(page, '/tool/cardiac-axis');
  await fillFields(page, { 'QRS em DI': '0', 'QRS em aVF': '0' });
  await captureScreen(page, 'formulas-axis-1-indeterminate');
  await fillFields(page, { 'QRS em DI': '6', 'QRS em aVF': '-6' });
  await captureScreen(page, 'formulas-axis-2-degrees', diagramHeading);
  await selectOption(page, 'Por quadrante');
  await selectPolarity(page, 'DI', 'Positivo');
  await selectPolarity(page, 'aVF', 'Negativo');
  await selectPolarity(page, 'DII', 'Negativo');
  await captureScreen(page, 'formulas-axis-3-lead-ii', page.getByRole('radiogroup').first());
  await selectPolarity(page, 'DI', 'Negativo');
  await selectPolarity(page, 'aVF', 'Positivo');
  await captureScreen(page, 'formulas-axis-4-quadrant', diagramHeading);
});

test('formulas: QTc', async ({ page }) => {
  await openApp(page, '/tool/qtc');
  await selectOption(page, 'Masculino');
  await fillFields(page, { 'Intervalo QT': '370', 'Frequência cardíaca': '118' });
  await captureScreen(page, 'formulas-qtc-1-fast', page.getByRole('radio', { name: 'Bazett' }));
  await getButton(page, 'Usar Fridericia').click();
  await captureSteps(page, 'formulas-qtc-2-fridericia');
});

test('formulas: BMI of a child', async ({ page }) => {
  await openApp(page, '/tool/bmi');
  await selectOption(page, 'Até 18 anos');
  await captureScreen(page, 'formulas-bmi-child');
});
