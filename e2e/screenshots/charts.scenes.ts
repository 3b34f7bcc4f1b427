import { type Page, test } from '@playwright/test';

import { fillFields, getButton, getField, selectOption } from '../actions';
import { answerQuestion, fillGrowth, selectWellBaby, touchAndDrag } from '../chart-actions';
import { openApp } from '../open-app';
import { captureScreen } from './capture';

const CHART_TITLE = /^(OMS 200[67]|Fenton 2013 Preterm Growth Chart|Limiares da AAP 2022)$/;

const GROWTH_SCENES: [name: string, indicator: string, textsByField: Record<string, string>][] = [
  ['1-weight', 'Peso para a idade', { Meses: '12', Peso: '9,6' }],
  ['2-newborn', 'PC para a idade', { Meses: '0', Dias: '0', 'Perímetro cefálico': '31' }],
  ['3-nineteen-years', 'Estatura para a idade', { Anos: '19', Meses: '0', Estatura: '181' }],
  ['4-bmi', 'IMC para a idade', { Meses: '18', Peso: '12,4', Estatura: '82' }],
  ['5-weight-for-height', 'Peso para a estatura', { Meses: '40', Peso: '10,5', Estatura: '98' }],
  ['6-extreme', 'Peso para a idade', { Anos: '5', Meses: '0', Peso: '96' }],
  ['7-out-of-range', 'Peso para a idade', { Anos: '7', Meses: '4' }],
];

function captureChart(page: Page, name: string): Promise<void> {
  return captureScreen(page, name, page.getByText(CHART_TITLE));
}

for (const [name, indicator, textsByField] of GROWTH_SCENES) {
  test(`charts: growth ${name}`, async ({ page }) => {
    await openApp(page, '/tool/growth');
    await selectOption(page, indicator);
    await fillGrowth(page, 'Menino', textsByField);
    await captureChart(page, `growth-${name}`);
  });
}

test('charts: growth by dates', async ({ page }) => {
  await openApp(page, '/tool/growth');
  await captureChart(page, 'growth-8-no-sex');
  await selectOption(page, 'Menina');
  await fillFields(page, { Nascimento: '10/03/2024', Medição: '10/02/2024' });
  await captureScreen(page, 'growth-9-invalid', page.getByText('Sexo', { exact: true }));
  await selectOption(page, 'IMC para a idade');
  await page.getByRole('switch', { name: 'Corrigir a prematuridade' }).click();
  await fillFields(page, {
    Medição: '20/08/2024',
    Peso: '3,9',
    Estatura: '58',
    'Idade gestacional': '31',
  });
  await captureScreen(page, 'growth-10-preterm', page.getByText('Posição', { exact: true }));
  await getButton(page, 'Como é calculado').click();
  await captureScreen(page, 'growth-11-steps', page.getByText('L, M e S da tabela'));
  await captureScreen(page, 'growth-12-restricted', page.getByText('Curva de z = −3'));
  await touchAndDrag(page, { x: 60, y: 0 });
  await captureChart(page, 'growth-13-drag');
});

test('charts: growth of an infant', async ({ page }) => {
  await openApp(page, '/tool/growth');
  await fillGrowth(page, 'Menina', { Meses: '1', Peso: '4' });
  await captureScreen(page, 'growth-14-days-required');
  await fillFields(page, { Dias: '28' });
  await selectOption(page, 'Percentil');
  await captureChart(page, 'growth-15-percentiles');
});

test('charts: Fenton', async ({ page }) => {
  await openApp(page, '/tool/fenton');
  await selectOption(page, 'Menino');
  await fillFields(page, { 'Idade gestacional': '22', 'Dias adicionais': '0', Peso: '2,5' });
  await captureScreen(page, 'fenton-1-kilograms', page.getByText('Sexo', { exact: true }));
  await fillFields(page, { Peso: '380' });
  await captureChart(page, 'fenton-2-first-week');
  await fillFields(page, { 'Idade gestacional': '50', Peso: '7300', Comprimento: '60' });
  await captureChart(page, 'fenton-3-last-week');
  await selectOption(page, 'Gráfico: Comprimento');
  await captureChart(page, 'fenton-4-length');
  await captureScreen(page, 'fenton-5-details', getField(page, 'Comprimento'));
});

test('charts: phototherapy', async ({ page }) => {
  await openApp(page, '/tool/phototherapy');
  await captureScreen(page, 'phototherapy-0-no-risk-group', getField(page, 'Horas de vida'));
  await selectWellBaby(page, '38 semanas');
  await fillFields(page, { 'Horas de vida': '48', 'Bilirrubina total': '10' });
  await captureChart(page, 'phototherapy-1-below');
  await captureScreen(
    page,
    'phototherapy-2-follow-up',
    page.getByText('Seguimento', { exact: true }),
  );
  await selectOption(page, 'Transcutânea');
  await fillFields(page, { 'Horas de vida': '1' });
  await captureScreen(page, 'phototherapy-3-notices', getField(page, 'Bilirrubina total'));
  await captureChart(page, 'phototherapy-4-first-hour');
  await selectOption(page, 'Sérica');
  await answerQuestion(page, 'Recebeu fototerapia', 'Sim');
  await answerQuestion(page, 'Bilirrubina subindo', 'Sim');
  await fillFields(page, { 'Horas de vida': '336', 'Bilirrubina total': '22,5' });
  await captureChart(page, 'phototherapy-5-last-hour');
  await answerQuestion(page, 'Sinais de encefalopatia', 'Sim');
  await selectOption(page, 'Por datas');
  await fillFields(page, {
    Nascimento: '10/03/2024',
    'Hora do parto': '08:30',
    Coleta: '13/03/2024',
    'Hora da coleta': '14:10',
  });
  await captureScreen(page, 'phototherapy-6-encephalopathy', page.getByText('Recebeu fototerapia'));
  await selectOption(page, 'Menos de 35 semanas');
  await captureScreen(page, 'phototherapy-7-preterm');
});
