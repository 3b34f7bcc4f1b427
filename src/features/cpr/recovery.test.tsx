import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '@test/actions';
import { setAppState } from '@test/app-state';
import {
  advanceClock,
  endCode,
  getRecentEvents,
  readStoredEvents,
  renderRunningCode,
} from '@test/cpr-actions';
import { createServicesThatCannotOpen } from '@test/fake-services';
import { renderApp, restartApp } from '@test/render-app';

/** No timer runs meanwhile, as in a suspended app. */
async function suspendApp(services, durationSeconds: number) {
  await setAppState('background');
  services.clock.nowMs += durationSeconds * 1000;
  await setAppState('active');
}

describe('after the background', () => {
  test('3 minutes later the time is right and the cycle alert is logged', async () => {
    const services = await renderRunningCode();

    await suspendApp(services, 180);

    expect(screen.getByRole('timer')).toHaveTextContent('03:00');
    expect(getRecentEvents().getByText('Fim do ciclo 1')).toBeVisible();
  });

  test('missed alerts make no sound', async () => {
    const services = await renderRunningCode();

    await suspendApp(services, 600);
    await advanceClock(services, 1);

    expect(services.sounds.playedTones).toEqual(['start']);
  });
});

describe('after a restart', () => {
  async function restartAfterShock() {
    const services = await renderRunningCode();
    await selectOption('Adulto');
    await advanceClock(services, 10);
    await pressButton(/^Choque/);
    services.clock.nowMs += 300_000;
    await restartApp(services, '/cpr');
    return services;
  }

  test('the timer returns with its time, patient and events', async () => {
    await restartAfterShock();

    expect(screen.getByRole('timer')).toHaveTextContent('05:10');
    expect(screen.getByText('120–200 J · 2º choque')).toBeVisible();
  });

  test('each missed cycle is stored once, however many restarts follow', async () => {
    const services = await restartAfterShock();

    await restartApp(services);

    expect(await readStoredEvents(services)).toEqual([
      ['shock@10', 'cycleEnd@130', 'cycleEnd@250'],
    ]);
  });

  test('missed alerts make no sound', async () => {
    const services = await restartAfterShock();

    await advanceClock(services, 1);

    expect(services.sounds.playedTones).toEqual(['start']);
  });
});

describe('when a write fails', () => {
  async function renderFailedShock() {
    const services = await renderRunningCode();
    services.connection.failsWrites = true;
    await pressButton(/^Choque/);
    return services;
  }

  async function recoverDatabase(services) {
    services.connection.failsWrites = false;
    for (let second = 0; second < 3; second++) await advanceClock(services, 1);
  }

  test('the timer says so and keeps running', async () => {
    const services = await renderFailedShock();

    await advanceClock(services, 5);

    expect(screen.getByText('Registro ainda não gravado')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('00:05');
  });

  test('the write is retried', async () => {
    const services = await renderFailedShock();

    await recoverDatabase(services);

    expect(await readStoredEvents(services)).toEqual([['shock@0']]);
    expect(screen.queryByText('Registro ainda não gravado')).toBeNull();
  });

  test('the ended log can be copied', async () => {
    const { copyText } = await renderFailedShock();
    await endCode();

    await pressButton('Copiar registro');

    expect(copyText).toHaveBeenCalledWith(expect.stringContaining('(00:00) Choque 1'));
  });

  test('the ended log is still retried after the next code starts', async () => {
    const services = await renderFailedShock();
    await endCode();
    await advanceClock(services, 60);
    await pressButton('Iniciar');

    await recoverDatabase(services);

    expect(await readStoredEvents(services)).toEqual([['shock@0'], []]);
  });

  test('a code runs without a database', async () => {
    await renderApp('/cpr', await createServicesThatCannotOpen());

    await pressButton('Iniciar');
    await pressButton(/^Choque/);

    expect(getRecentEvents().getByText('Choque 1')).toBeVisible();
  });
});

describe('after 30 minutes with no user event', () => {
  async function renderIdleCode() {
    const services = await renderRunningCode();
    await selectOption('Adulto');
    await pressButton(/^Choque/);
    await suspendApp(services, 1800);
    return services;
  }

  test('"Nova PCR" saves the old log and starts an empty one', async () => {
    const services = await renderIdleCode();

    await pressButton('Nova PCR');

    expect(await readStoredEvents(services)).toEqual([['shock@0', 'abandoned@0'], []]);
  });

  test("the new code does not inherit the old patient's doses", async () => {
    await renderIdleCode();

    await pressButton('Nova PCR');

    expect(screen.queryAllByText(/\d\s(mg|J)/)).toEqual([]);
  });

  test('the old code can continue', async () => {
    await renderIdleCode();

    await pressButton('É o mesmo paciente');

    expect(screen.getByRole('timer')).toHaveTextContent('30:00');
  });

  test('a timer that stayed in view offers a new code without a dialog', async () => {
    const services = await renderRunningCode();

    await advanceClock(services, 1800);

    expect(screen.getByRole('button', { name: 'Nova PCR' })).toBeVisible();
    expect(screen.queryByText('É o mesmo paciente')).toBeNull();
  });
});
