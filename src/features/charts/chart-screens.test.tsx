import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fillFields, getResultCard, pressButton, pressByRole, selectOption } from '@test/actions';
import { flushUpdates, renderApp } from '@test/render-app';

const getChartDescription = () => screen.getByRole('img', { name: /^Gráfico/ }).props['aria-label'];

async function renderTool(toolId: string) {
  await renderApp(`/tool/${toolId}`);
  // The plot mounts one frame after its card.
  await flushUpdates();
}

async function renderOneYearOldBoy() {
  await renderTool('growth');
  await selectOption('Menino');
  await selectOption('Digitada');
  await fillFields({ Meses: '12', Peso: '9,6' });
}

describe('growth', () => {
  test('asks for the sex before it shows curves', async () => {
    await renderTool('growth');

    expect(screen.getByRole('img', { name: 'Escolha o sexo para ver as curvas' })).toBeVisible();
  });

  test('draws the curves before a measurement is entered', async () => {
    await renderTool('growth');

    await selectOption('Menina');

    expect(getChartDescription()).toMatch(/Curvas: −3, −2, 0, \+2, \+3\.$/);
  });

  test('describes the point and the curves at its age to screen readers', async () => {
    await renderOneYearOldBoy();

    expect(getChartDescription()).toMatch(/Ponto marcado: 12\smeses · 9,6\skg.*−2: 7,7\skg/);
  });

  test('switches to percentile curves', async () => {
    await renderOneYearOldBoy();

    await selectOption('Percentil');

    expect(getChartDescription()).toMatch('Curvas: P3, P15, P50, P85, P97.');
  });

  test('keeps each measurement for the other indicators', async () => {
    await renderOneYearOldBoy();
    await selectOption('Estatura para a idade');
    await fillFields({ Estatura: '75' });

    await selectOption('IMC para a idade');

    expect(getResultCard().getByText(/IMC 17,1/)).toBeVisible();
  });

  test('reads the first age when a drag leaves the plot on the left', async () => {
    await renderOneYearOldBoy();

    act(() => getByGestureTestId('chart-drag').handlers.onUpdate({ x: -20 }));

    expect(screen.getByText('3,3 kg')).toBeVisible();
  });
});

describe('Fenton', () => {
  test('carries the title that its publisher requires', async () => {
    await renderTool('fenton');

    expect(screen.getByText('Fenton 2013 Preterm Growth Chart')).toBeVisible();
  });

  test('plots the length on its own curves', async () => {
    await renderTool('fenton');
    await selectOption('Menina');
    await fillFields({ 'Idade gestacional': '32', Peso: '1650', Comprimento: '41' });

    await selectOption('Gráfico: Comprimento');

    expect(getChartDescription()).toMatch(/^Gráfico: Comprimento \(cm\).*32\ssem · 41\scm/);
  });
});

describe('phototherapy', () => {
  test('draws the three curves of the risk group before a bilirubin is entered', async () => {
    await renderTool('phototherapy');

    await selectOption('38 semanas');
    await pressByRole('checkbox', 'Nenhum destes');

    expect(getChartDescription()).toMatch('Fototerapia, Escalonamento, Exsanguineotransfusão');
  });

  test('plots the worked example', async () => {
    await renderTool('phototherapy');

    await pressButton('Como é calculado');
    await pressButton('Ver exemplo');

    expect(getChartDescription()).toMatch(/48\sh · 12,0\smg\/dL.*Fototerapia: 16,6/);
  });

  test('draws no curves under 35 weeks', async () => {
    await renderTool('phototherapy');

    await selectOption('Menos de 35 semanas');

    expect(screen.queryByText('Limiares da AAP 2022')).toBeNull();
  });
});
