import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillFields,
  getResultCard,
  pressButton,
  saveCalculation,
  selectOption,
  typeOnKeypad,
} from '@test/actions';
import { flushUpdates, renderApp, restartApp } from '@test/render-app';

// The test window is wide enough for the figure to be drawn at one point per drawing unit.
const TRUNK = { locationX: 110, locationY: 140 };
const HEAD = { locationX: 110, locationY: 35 };

async function touchFrontView(location, travelX = 0) {
  const figure = screen.getByLabelText(/^Diagrama: Frente/);
  fireEvent(figure, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
  fireEvent(figure, 'responderRelease', { nativeEvent: { ...location, pageX: travelX, pageY: 0 } });
  await flushUpdates();
}

async function renderBurnedTrunk() {
  const services = await renderApp('/tool/burns');
  await selectOption('Adulto');
  services.playHaptic.mockClear();
  await touchFrontView(TRUNK);
  return services;
}

test('a tap marks the region', async () => {
  await renderBurnedTrunk();

  expect(getResultCard().getByText('13')).toBeVisible();
});

test('a tap plays a haptic', async () => {
  const { playHaptic } = await renderBurnedTrunk();

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

test('a drag marks nothing', async () => {
  await renderBurnedTrunk();

  await touchFrontView(HEAD, 40);

  expect(getResultCard().getByText('13')).toBeVisible();
});

test('the panel sets a preset fraction', async () => {
  await renderBurnedTrunk();

  await selectOption('½');

  expect(screen.getByText('2º grau · ½ de 13% = 6,5%')).toBeVisible();
});

test('the panel takes a typed fraction', async () => {
  await renderBurnedTrunk();
  await selectOption('Outro');

  await typeOnKeypad('Parte da região', '10');
  await pressButton('Concluir');

  expect(getResultCard().getByText('1,3')).toBeVisible();
});

test('"Desfazer" reverts the last change', async () => {
  await renderBurnedTrunk();
  await touchFrontView(HEAD);

  await pressButton('Desfazer');

  expect(getResultCard().getByText('13')).toBeVisible();
});

test('the eraser removes a mark', async () => {
  await renderBurnedTrunk();
  await selectOption('Apagar');

  await touchFrontView(TRUNK);

  expect(getResultCard().getByText(/^Marque as regiões/)).toBeVisible();
});

test('a change of age keeps the marks and recalculates', async () => {
  await renderBurnedTrunk();
  await touchFrontView(HEAD);

  await selectOption('Menor de 1 ano');

  expect(getResultCard().getByText('22,5')).toBeVisible();
});

test('the list of regions marks like the diagram', async () => {
  await renderBurnedTrunk();
  await pressButton('Lista de regiões');

  await pressButton(/^Coxa direita, frente/);

  expect(getResultCard().getByText('17,8')).toBeVisible();
});

test('a saved burn reopens with the deadline that it had', async () => {
  const services = await renderBurnedTrunk();
  await fillFields({ Peso: '70', 'Queimadura há': '2' });
  await saveCalculation('Leito 4');
  const [{ id }] = await services.connection.getAllAsync('SELECT id FROM saved_calculations');

  services.clock.nowMs += 3 * 3_600_000;
  await restartApp(services, `/tool/burns?saved=${id}`);

  expect(screen.getByText('Até 15:41')).toBeVisible();
});
