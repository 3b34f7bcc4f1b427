import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/services/services-context';

import { createFakeServices } from './fake-services';

const FRAME_MS = 20;

/** Runs the timers due within durationMs. The fake services' clock does not move. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises settle and draws the next frames. */
export async function flushUpdates() {
  for (let frameIndex = 0; frameIndex < 3; frameIndex++) await advanceTime(FRAME_MS);
}

/** Starts the whole app at url and returns its services. A first launch stops at the disclaimer. */
export async function launchApp(url = '/', existingServices?) {
  const services = existingServices ?? (await createFakeServices());
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  return services;
}

/** Launches the app like launchApp, and accepts the disclaimer of a first launch. */
export async function renderApp(url = '/', existingServices?) {
  const services = await launchApp(url, existingServices);
  const acceptButton = screen.queryByText('Entendi, começar');
  if (acceptButton) {
    fireEvent.press(acceptButton);
    await flushUpdates();
  }
  return services;
}

/** Discards all state in memory and starts the app again on the same database. */
export async function restartApp(services, url = '/') {
  screen.unmount();
  await renderApp(url, services);
}
