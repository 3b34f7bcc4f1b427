import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@test/actions';
import { advanceClock, endCode, readStoredEvents, renderRunningCode } from '@test/cpr-actions';
import { renderApp } from '@test/render-app';
import { createServicesWithRecords } from '@test/saved-records';

async function renderSavedLog() {
  const services = await renderRunningCode();
  await advanceClock(services, 75);
  await pressButton(/^Choque/);
  await advanceClock(services, 20);
  await endCode();
  return services;
}

test('declining the confirmation leaves the code running', async () => {
  const services = await renderRunningCode();

  await pressButton('Encerrar e salvar registro');
  await pressButton('Continuar atendimento');
  await advanceClock(services, 4);

  expect(screen.getByRole('timer')).toHaveTextContent('00:04');
});

test('ending opens the log, with each event in clock and elapsed time', async () => {
  await renderSavedLog();

  for (const text of ['09:42:15', 'Choque 1', '01:15'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the copied text includes an edited note', async () => {
  const { copyText } = await renderSavedLog();
  await pressButton('Adicionar nota');
  await enterText('Nota', 'Sala vermelha');
  await pressButton('Salvar');

  await pressButton('Copiar registro');

  expect(copyText).toHaveBeenCalledWith(expect.stringMatching(/Choque 1\n\nNota: Sala vermelha$/));
});

test('deleting removes the log', async () => {
  const services = await renderSavedLog();

  await pressButton('Excluir registro');
  await pressButton('Excluir');

  expect(await readStoredEvents(services)).toEqual([]);
});

test('a link to a deleted log says that it is missing', async () => {
  await renderApp('/code-log/deleted');

  expect(screen.getByText('Registro não encontrado')).toBeVisible();
});

describe('a corrupt log', () => {
  async function renderCorruptLog(assignment: string) {
    const services = await createServicesWithRecords({ codeLogs: [{ id: 'corrupt' }] });
    await services.connection.execAsync(`UPDATE code_logs SET ${assignment}`);
    return renderApp('/code-log/corrupt', services);
  }

  test.each(["events = '{'", "started_at = 'ontem'", 'ended_at = 9e18', "weight_kg = 'dez'"])(
    'with %s shows its outcome and a warning',
    async (assignment) => {
      await renderCorruptLog(assignment);

      expect(screen.getByText('3 choques · RCE')).toBeVisible();
      expect(screen.getByText(/^Parte deste registro está danificada/)).toBeVisible();
    },
  );

  test('can be deleted', async () => {
    const services = await renderCorruptLog("events = '{'");

    await pressButton('Excluir registro');
    await pressButton('Excluir');

    expect(await readStoredEvents(services)).toEqual([]);
  });
});
