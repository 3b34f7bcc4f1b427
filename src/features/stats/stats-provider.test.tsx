import { screen } from '@testing-library/react-native';

import { fillLipidPanel, openTab, pressButton, pressByRole } from '@test/actions';
import { renderApp, restartApp } from '@test/render-app';

const SWITCH_LABEL = 'Estatísticas anônimas';

async function renderWithStatsOn() {
  const services = await renderApp('/settings');
  await pressByRole('switch', SWITCH_LABEL);
  return services;
}

const listQueuedRows = ({ connection }) =>
  connection.getAllAsync('SELECT tool_id FROM stats_queue');

test('statistics are off after the first launch', async () => {
  await renderApp('/settings');

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
});

test('queues nothing while the setting is off', async () => {
  const services = await renderApp('/tool/ldl');

  expect(await listQueuedRows(services)).toEqual([]);
});

test('does not load the client while the setting is off', async () => {
  const { getStats } = await renderApp('/tool/ldl');

  expect(getStats).not.toHaveBeenCalled();
});

test('queues an open event as soon as the setting is on', async () => {
  const services = await renderWithStatsOn();

  await openTab('Ferramentas');
  await pressButton(/^Colesterol LDL/);

  expect(await listQueuedRows(services)).toEqual([{ tool_id: 'ldl' }]);
});

test('sends only the tool and the time of a completed calculation', async () => {
  const services = await renderWithStatsOn();
  services.network.setOnline(true);
  await restartApp(services, '/tool/ldl');

  await fillLipidPanel();

  expect(services.stats.events).toStrictEqual([
    { toolId: 'ldl', event: 'open', at: '2027-01-08T12:41:00.000Z' },
  ]);
});

test('turning the setting off empties the queue', async () => {
  const services = await renderWithStatsOn();
  await services.connection.execAsync(
    "INSERT INTO stats_queue (tool_id, opened_at) VALUES ('ldl', 0)",
  );

  await pressByRole('switch', SWITCH_LABEL);

  expect(await listQueuedRows(services)).toEqual([]);
});

test('stops queueing as soon as the setting is off', async () => {
  const services = await renderWithStatsOn();
  await pressByRole('switch', SWITCH_LABEL);

  await openTab('Ferramentas');
  await pressButton(/^Colesterol LDL/);

  expect(await listQueuedRows(services)).toEqual([]);
});
