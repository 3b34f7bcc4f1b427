import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterText, openTab, pressButton, selectOption, typeOnKeypad } from '@test/actions';
import {
  advanceClock,
  getRecentEvents,
  readStoredEvents,
  renderRunningCode,
  renderTimer,
} from '@test/cpr-actions';
import { normalizeSpaces } from '@test/normalize-spaces';
import { advanceTime, renderApp } from '@test/render-app';

describe('start', () => {
  test('takes two taps from a tab', async () => {
    const services = await renderApp('/saved');

    await openTab('PCR');
    await pressButton('Iniciar');
    await advanceClock(services, 7);

    expect(screen.getByRole('timer')).toHaveTextContent('00:07');
  });

  test('does not wait for the permission prompt', async () => {
    const services = await renderTimer('askable');
    services.notifications.requestPermission.mockReturnValue(new Promise(() => {}));

    await pressButton('Iniciar');
    await advanceClock(services, 3);

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('timer')).toHaveTextContent('00:03');
  });
});

describe('events', () => {
  test.each([
    [/^Choque/, 'shock@15'],
    [/^Adrenalina/, 'adrenaline@15'],
    [/^Amiodarona/, 'amiodarone@15'],
    [/^(RCE|Nova parada)/, 'rosc@15'],
  ])('a double tap on %s stores only %s', async (name, expectedEvent) => {
    const services = await renderRunningCode();
    await advanceClock(services, 15);

    await pressButton(name);
    services.clock.nowMs += 300;
    await pressButton(name);

    expect(await readStoredEvents(services)).toEqual([[expectedEvent]]);
  });

  test('a double tap on undo removes one event', async () => {
    const services = await renderRunningCode();
    await pressButton(/^Choque/);
    await pressButton(/^Adrenalina/);

    await pressButton(/^Desfazer/);
    await pressButton(/^Desfazer/);

    expect(await readStoredEvents(services)).toEqual([['shock@0']]);
  });

  test('an event is announced to a screen reader', async () => {
    await renderRunningCode();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton(/^Choque/);
    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choque 1');
  });

  test('a note joins the log', async () => {
    await renderRunningCode();

    await pressButton('Anotar');
    await enterText('Nota', 'IOT 7,5');
    await pressButton('Salvar');

    expect(getRecentEvents().getByText('Nota: IOT 7,5')).toBeVisible();
  });

  test('a new arrest resumes the same log', async () => {
    const services = await renderRunningCode();
    await pressButton(/^RCE/);
    await advanceClock(services, 600);

    await pressButton(/^Nova parada/);
    await advanceClock(services, 120);

    expect(await readStoredEvents(services)).toEqual([['rosc@0', 'rearrest@600', 'cycleEnd@720']]);
  });
});

describe('doses', () => {
  test('none shows until adult or child is chosen', async () => {
    await renderRunningCode();

    expect(screen.queryAllByText(/\d\s(mg|J)/)).toEqual([]);
  });

  test('a choice made before the start applies', async () => {
    await renderTimer();
    await selectOption('Adulto');

    await pressButton('Iniciar');

    expect(screen.getByText('300 mg · 1ª dose')).toBeVisible();
  });

  test('a choice made without starting is forgotten', async () => {
    await renderTimer();
    await selectOption('Adulto');

    await pressButton('Voltar');
    await openTab('PCR');

    expect(screen.getByRole('radio', { name: 'Adulto' })).not.toBeChecked();
  });

  test.each([
    ['10,5', '0,105 mg · 1ª dose'],
    ['3500', '0,01 mg/kg · 1ª dose'],
  ])('the weight %s gives a child "%s"', async (weightText, expectedDose) => {
    await renderRunningCode();
    await selectOption('Criança');
    await pressButton('Informar peso');

    await typeOnKeypad('Peso', weightText);
    await pressButton(/PCR em andamento/);

    expect(screen.getByText(expectedDose)).toBeVisible();
  });
});

describe('on other screens', () => {
  test('a bar shows the time', async () => {
    const services = await renderRunningCode();

    await pressButton('Minimizar');
    await advanceClock(services, 65);

    expect(screen.getByRole('button', { name: /PCR em andamento/ })).toHaveTextContent(/01:05/);
  });

  test('the bar returns to the timer', async () => {
    await renderRunningCode();
    await pressButton('Minimizar');

    await pressButton(/PCR em andamento/);

    expect(screen).toHavePathname('/cpr');
  });

  test('the timeline reaches back to the start', async () => {
    const services = await renderRunningCode();
    await advanceClock(services, 600);

    await pressButton('Ver linha do tempo');

    expect(screen.getByText('Início da RCP')).toBeOnTheScreen();
  });

  test('the reversible causes are listed', async () => {
    await renderRunningCode();

    await pressButton('5 Hs e 5 Ts');

    expect(screen.getByText('Tamponamento cardíaco')).toBeVisible();
  });
});

describe('rendering', () => {
  /** Runs action and returns the content of each Text that it rendered. */
  async function listRenderedTexts(action: () => Promise<void>) {
    const listProps = () => screen.getAllByText(/./).map(({ props }) => props);
    const previousProps = new Set(listProps());
    await action();
    return listProps()
      .filter((props) => !previousProps.has(props))
      .map(({ children }) => normalizeSpaces(children));
  }

  test('a tick renders only the clocks', async () => {
    const services = await renderRunningCode();

    const texts = await listRenderedTexts(() => advanceClock(services, 1));

    expect(texts).toEqual([
      '00:01',
      'CICLO 1',
      '1:59',
      'para checar o ritmo',
      'Nenhuma dose · 0:01',
    ]);
  });

  test('a tap renders the rows of the log and no button', async () => {
    await renderRunningCode();
    await pressButton(/^Choque/);
    await pressButton(/^Adrenalina/);

    const texts = await listRenderedTexts(() => pressButton(/^Amiodarona/));

    expect(texts).toEqual([
      '00:00',
      'Amiodarona · 1ª dose',
      '00:00',
      'Adrenalina · 1ª dose',
      '00:00',
      'Choque 1',
    ]);
  });
});
