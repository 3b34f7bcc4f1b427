import { screen, within } from '@testing-library/react-native';

import { pressButton } from './actions';
import { formatEvents } from './cpr-codes';
import { createFakeServices } from './fake-services';
import { advanceTime, renderApp } from './render-app';

/** Opens the timer, not yet started, and returns the app's services. */
export async function renderTimer(permission = 'granted') {
  const services = await createFakeServices();
  services.notifications.permission = permission;
  return renderApp('/cpr', services);
}

export async function renderRunningCode(permission = 'granted') {
  const services = await renderTimer(permission);
  await pressButton('Iniciar');
  return services;
}

/** Moves the injected clock by durationSeconds, then lets the timer tick once. */
export async function advanceClock(services, durationSeconds: number) {
  services.clock.nowMs += durationSeconds * 1000;
  await advanceTime(1000);
}

export async function endCode() {
  await pressButton('Encerrar e salvar registro');
  await pressButton('Encerrar e salvar');
}

export function getRecentEvents() {
  return within(screen.getByLabelText('Últimos eventos'));
}

/** Reads each stored log's events as "type@seconds", oldest log first. */
export async function readStoredEvents({ connection }) {
  const rows = await connection.getAllAsync('SELECT events FROM code_logs ORDER BY started_at');
  return rows.map(({ events }) => formatEvents(JSON.parse(events)));
}
