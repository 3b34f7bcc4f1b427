import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@test/actions';
import { renderApp, restartApp } from '@test/render-app';
import { createServicesWithRecords } from '@test/saved-records';

const RECORDS = { calculations: [{ id: 'first' }, { id: 'second' }], codeLogs: [{}] };

async function askToClear(records) {
  const services = await renderApp('/settings', await createServicesWithRecords(records));
  await pressButton(/^Limpar histórico/);
  return services;
}

test.each([
  ['2 cálculos, 1 registro de PCR', RECORDS],
  ['1 cálculo, 0 registros de PCR', { calculations: [{}] }],
])('says that it deletes %s', async (expectedText, records) => {
  await askToClear(records);

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

test('empties Salvos once confirmed', async () => {
  await askToClear(RECORDS);

  await pressButton('Apagar histórico');
  await openTab('Salvos');

  expect(screen.getByText('Nenhum cálculo salvo')).toBeVisible();
});

test('removes the recents from the home screen at once', async () => {
  await restartApp(await renderApp('/tool/ldl'), '/settings');
  await pressButton(/^Limpar histórico/);

  await pressButton('Apagar histórico');
  await openTab('Ferramentas');

  expect(screen.queryByLabelText('Recentes')).toBeNull();
});

test('deletes nothing when cancelled', async () => {
  await askToClear(RECORDS);

  await pressButton('Cancelar');
  await openTab('Salvos');

  expect(screen.getAllByText('Colesterol LDL')).toHaveLength(2);
});

test('says when the write fails', async () => {
  const { connection } = await askToClear(RECORDS);
  connection.failsWrites = true;

  await pressButton('Apagar histórico');

  expect(screen.getByText('Não foi possível limpar. Nada foi apagado.')).toBeOnTheScreen();
});
