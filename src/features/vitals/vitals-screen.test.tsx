import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { getResultCard, pressButton, selectOption } from '@test/actions';
import { emitAppStateEvent } from '@test/app-state';
import { createFakeServices } from '@test/fake-services';
import { advanceTime, renderApp } from '@test/render-app';

/** Date.now follows Jest's fake timers, so the clock and the ticks advance together. */
async function renderVitals() {
  return renderApp('/vitals', await createFakeServices({ getNowMs: () => Date.now() }));
}

const getTapArea = () => screen.getByRole('button', { name: /^Toque / });

/** Starts the count with one tap, then taps tapCount times. */
async function tapBeats(tapCount: number) {
  const tapArea = getTapArea();
  fireEvent(tapArea, 'pressIn');
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    await advanceTime(500);
    fireEvent(tapArea, 'pressIn');
  }
}

async function finishCount(tapCount: number) {
  await tapBeats(tapCount);
  await advanceTime(61_000);
}

test('drops no tap at 220 per minute', async () => {
  await renderVitals();
  const tapArea = getTapArea();
  const startMs = Date.now();

  // Beat 0 starts the count. userEvent sends the responder events of a real touch.
  for (let beatIndex = 0; beatIndex <= 55; beatIndex++) {
    await advanceTime(startMs + Math.floor((beatIndex * 60_000) / 220) - Date.now());
    await userEvent.press(tapArea);
  }
  await advanceTime(1000);

  expect(getResultCard().getByText('220')).toBeVisible();
});

test('shows the count before the finger lifts', async () => {
  await renderVitals();

  await tapBeats(3);

  expect(screen.getByText('3')).toBeVisible();
});

test('counts the seconds down', async () => {
  await renderVitals();
  await pressButton('Iniciar');

  await advanceTime(6500);

  expect(screen.getByText('9 s')).toBeVisible();
});

test('plays a haptic for the start, for each beat and for the end', async () => {
  const { playHaptic } = await renderVitals();

  await finishCount(2);

  expect(playHaptic.mock.calls.flat()).toEqual(['impact', 'impact', 'impact', 'success']);
});

test('shows the arithmetic of the selected window', async () => {
  await renderVitals();
  await selectOption('30 segundos');

  await finishCount(36);

  expect(screen.getByText('36 × 60 ÷ 30 = 72 bpm')).toBeVisible();
});

test('counts breaths for 60 s by default', async () => {
  await renderVitals();
  await selectOption('Frequência respiratória');

  await finishCount(16);

  expect(screen.getByText('16 × 60 ÷ 60 = 16 irpm')).toBeVisible();
});

test('classifies no rate without an age group', async () => {
  await renderVitals();

  await finishCount(18);

  expect(getResultCard().queryByText('Normal')).toBeNull();
});

test('shows the normal range of the age group', async () => {
  await renderVitals();

  await selectOption('3 a 5 anos');

  expect(getResultCard().getByText('3 a 5 anos: normal de 80 a 120 bpm')).toBeVisible();
});

test.each([
  ['Em vigília', 'Abaixo do normal'],
  ['Dormindo', 'Normal'],
])('classifies 72 bpm at 3 to 5 years, %s, as "%s"', async (wakefulness, expected) => {
  await renderVitals();
  await finishCount(18);

  await selectOption('3 a 5 anos');
  await selectOption(wakefulness);

  expect(getResultCard().getByText(expected)).toBeVisible();
});

test.each(['Frequência respiratória', '60 segundos'])(
  'selecting "%s" discards the rate',
  async (option) => {
    await renderVitals();
    await finishCount(18);

    await selectOption(option);

    expect(getResultCard().getByText('—')).toBeVisible();
  },
);

test('a new count starts from zero', async () => {
  await renderVitals();
  await finishCount(18);

  await pressButton('Nova contagem');
  await finishCount(20);

  expect(getResultCard().getByText('80')).toBeVisible();
});

test('copies the rate with its count', async () => {
  const { copyText } = await renderVitals();
  await finishCount(18);

  await pressButton('Copiar resultado');

  expect(copyText).toHaveBeenCalledWith('Frequência cardíaca: 72 bpm (18 batimentos em 15 s)');
});

test('says that a count was stopped early', async () => {
  await renderVitals();
  await tapBeats(10);

  await pressButton('Parar');

  expect(screen.getByText('Contagem incompleta')).toBeVisible();
});

test('says that a window had no tap', async () => {
  await renderVitals();

  await finishCount(0);

  expect(screen.getByText('Nenhum toque em 15 s')).toBeVisible();
});

test.each([
  ['change', 'background'],
  Platform.OS === 'android' ? ['blur', undefined] : ['change', 'inactive'],
])('the app event %s (%s) interrupts the count', async (eventName, appState) => {
  await renderVitals();
  await tapBeats(10);

  await emitAppStateEvent(eventName, appState);
  await advanceTime(15_000);

  expect(screen.getByText('Contagem interrompida')).toBeVisible();
});

test('opening another screen interrupts the count', async () => {
  await renderVitals();
  await tapBeats(10);

  act(() => router.push('/tool/ldl'));
  await advanceTime(15_000);
  act(() => router.back());

  expect(screen.getByText('Contagem interrompida')).toBeVisible();
});

test('keeps the screen on during a count', async () => {
  const { keepAwakeTags } = await renderVitals();

  await pressButton('Iniciar');

  expect([...keepAwakeTags]).toEqual(['vitals']);
});

test('lets the screen turn off after a count', async () => {
  const { keepAwakeTags } = await renderVitals();

  await finishCount(18);

  expect([...keepAwakeTags]).toEqual([]);
});
