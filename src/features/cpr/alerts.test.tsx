import { act, screen } from '@testing-library/react-native';

import { openTab, pressButton, pressByRole } from '@test/actions';
import { setAppState } from '@test/app-state';
import {
  advanceClock,
  endCode,
  readStoredEvents,
  renderRunningCode,
  renderTimer,
} from '@test/cpr-actions';
import { START_MS } from '@test/cpr-codes';
import { createFakeServices } from '@test/fake-services';
import { renderApp } from '@test/render-app';

function listSchedule({ notifications }) {
  return notifications.schedule.map(({ atMs, title }) => `${(atMs - START_MS) / 1000} ${title}`);
}

describe('in the app', () => {
  test('tones mark the start, the cycle end and the first adrenaline on any screen', async () => {
    const services = await renderRunningCode();
    await pressButton('Minimizar');

    for (const durationSeconds of [119, 1, 1, 59, 1]) await advanceClock(services, durationSeconds);

    expect(services.sounds.playedTones).toEqual(['start', 'cycle', 'adrenaline']);
  });

  test.each([
    [198, 'Hora da adrenalina', 'Última dose há 3:18'],
    [300, 'Adrenalina atrasada', 'Última dose há 5:00'],
  ])('%i s after a dose the reminder reads "%s"', async (waitSeconds, title, body) => {
    const services = await renderRunningCode();
    await advanceClock(services, 40);
    await pressButton(/^Adrenalina/);

    await advanceClock(services, waitSeconds);

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByText(body)).toBeVisible();
  });

  test('the metronome plays until ROSC', async () => {
    const { sounds } = await renderRunningCode();
    await pressByRole('switch', /^Metrônomo/);
    expect(sounds.isMetronomeOn).toBe(true);

    await pressButton(/^RCE/);

    expect(sounds.isMetronomeOn).toBe(false);
  });

  test('the screen stays awake until the end', async () => {
    const { keepAwakeTags } = await renderRunningCode();
    expect([...keepAwakeTags]).toEqual(['cpr']);

    await endCode();

    expect([...keepAwakeTags]).toEqual([]);
  });
});

describe('a 90-minute code', () => {
  async function runLongCode() {
    const services = await renderRunningCode();
    for (let minute = 0; minute < 90; minute++) await advanceClock(services, 60);
    return services;
  }

  test('shows the hours', async () => {
    await runLongCode();

    expect(screen.getByRole('timer')).toHaveTextContent('1:30:00');
  });

  test('sounds and logs each of its 45 cycles', async () => {
    const services = await runLongCode();

    expect(services.sounds.playedTones.filter((tone) => tone === 'cycle')).toHaveLength(45);
    expect((await readStoredEvents(services))[0]).toHaveLength(45);
  });

  test('still schedules notifications ahead', async () => {
    const services = await runLongCode();

    expect(listSchedule(services).at(-1)).toBe('12600 Fim do ciclo 105');
  });
});

describe('notifications', () => {
  test('the start schedules exactly 60', async () => {
    const services = await renderRunningCode();

    expect(listSchedule(services)).toEqual([
      '120 Fim do ciclo 1',
      '180 Hora da adrenalina',
      '240 Fim do ciclo 2',
      '300 Adrenalina atrasada',
      ...Array.from({ length: 56 }, (_, index) => `${360 + index * 120} Fim do ciclo ${index + 3}`),
    ]);
  });

  test.each([
    [/^Choque/, ['170 Fim do ciclo 2', '180 Hora da adrenalina', '290 Fim do ciclo 3']],
    [/^Adrenalina/, ['120 Fim do ciclo 1', '230 Hora da adrenalina', '240 Fim do ciclo 2']],
    [/^RCE/, []],
  ])('%s at 50 s reschedules them', async (name, expectedSchedule) => {
    const services = await renderRunningCode();
    await advanceClock(services, 50);

    await pressButton(name);

    expect(listSchedule(services).slice(0, 3)).toEqual(expectedSchedule);
  });

  test('an alert that sounded in the app is no longer pending', async () => {
    const services = await renderRunningCode();
    await advanceClock(services, 170);

    await advanceClock(services, 10);

    expect(listSchedule(services)[0]).toBe('240 Fim do ciclo 2');
  });

  test('no tone doubles them in the background', async () => {
    const services = await renderRunningCode();

    await setAppState('background');
    await advanceClock(services, 120);

    expect(services.sounds.playedTones).toEqual(['start']);
  });

  test('the end cancels them', async () => {
    const services = await renderRunningCode();

    await endCode();

    expect(listSchedule(services)).toEqual([]);
  });

  test('they stay pending when the app is closed', async () => {
    const services = await renderRunningCode();

    await screen.unmountAsync();

    expect(listSchedule(services)).toHaveLength(60);
  });

  test('tapping one opens the timer', async () => {
    const { notifications } = await renderRunningCode();
    await pressButton('Minimizar');

    await act(async () => notifications.emitTap());

    expect(screen).toHavePathname('/cpr');
  });

  test('a failure to schedule is shown', async () => {
    const { notifications } = await renderRunningCode();
    notifications.replaceSchedule = () => Promise.reject(new Error('simulated failure'));

    await pressButton(/^Choque/);

    expect(screen.getByText(/As notificações falharam/)).toBeVisible();
  });
});

describe('permissions', () => {
  test('a refusal shows a banner that opens the system settings', async () => {
    const { notifications } = await renderRunningCode('refused');

    await pressButton(/Sem alertas fora do app/);

    expect(notifications.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a grant in the system settings takes effect on return', async () => {
    const services = await renderRunningCode('refused');

    await setAppState('background');
    services.notifications.permission = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Sem alertas fora do app')).toBeNull();
    expect(listSchedule(services)).toHaveLength(60);
  });
});

describe('exact alarms', () => {
  const ROW_NAME = /^Alertas de PCR sem atraso/;

  async function renderWithExactAlarms(url: string) {
    const services = await createFakeServices();
    services.notifications.openExactAlarmSettings = jest.fn(async () => {});
    return renderApp(url, services);
  }

  test.each(['/cpr', '/settings'])('%s opens their settings', async (url) => {
    const { notifications } = await renderWithExactAlarms(url);

    await pressButton(ROW_NAME);

    expect(notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  });

  test('are not offered in Ajustes during a code', async () => {
    await renderWithExactAlarms('/settings');
    await openTab('PCR');
    await pressButton('Iniciar');

    await pressButton('Minimizar');

    expect(screen.queryByText(ROW_NAME)).toBeNull();
  });

  test('are not offered on a device without their settings', async () => {
    await renderTimer();

    expect(screen.queryByText(ROW_NAME)).toBeNull();
  });
});
