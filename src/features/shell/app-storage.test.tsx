import { screen } from '@testing-library/react-native';

import { fillLipidPanel, getResultCard, pressButton } from '@test/actions';
import { createFakeServices, createServicesThatCannotOpen } from '@test/fake-services';
import { renderApp } from '@test/render-app';
import { createServicesWithRecords } from '@test/saved-records';

const BANNER_TITLE = 'Não é possível salvar agora';

async function createServicesThatCannotMigrate() {
  const services = await createFakeServices();
  await services.connection.execAsync('CREATE TABLE stats_queue (conflicting_column)');
  return services;
}

async function createServicesWithNewerVersion() {
  const services = await createServicesWithRecords({ calculations: [{}] });
  await services.connection.execAsync('PRAGMA user_version = 999');
  return services;
}

describe.each([
  ['cannot open', createServicesThatCannotOpen],
  ['cannot migrate', createServicesThatCannotMigrate],
  ['has a newer version', createServicesWithNewerVersion],
])('when the database %s', (_description, createServices) => {
  test('a banner says that saving is unavailable', async () => {
    await renderApp('/', await createServices());

    expect(screen.getByText(BANNER_TITLE)).toBeVisible();
  });

  test('a calculator gives its result without offering to save it', async () => {
    await renderApp('/tool/ldl', await createServices());

    await fillLipidPanel();

    expect(getResultCard().getByText('139')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Salvar cálculo' })).toBeDisabled();
  });
});

test.each([
  ['cannot migrate', createServicesThatCannotMigrate],
  ['has a newer version', createServicesWithNewerVersion],
])('changes no byte of a database that %s', async (_description, createServices) => {
  const services = await createServices();
  const storedBytes = services.connection.sqlite.export();
  await renderApp('/tool/ldl', services);

  await pressButton('Adicionar aos favoritos');

  expect(Buffer.compare(services.connection.sqlite.export(), storedBytes)).toBe(0);
});

test.each(['/tool/ldl', '/saved', '/settings'])('%s also shows the banner', async (url) => {
  await renderApp(url, await createServicesThatCannotOpen());

  expect(screen.getByText(BANNER_TITLE)).toBeVisible();
});

test('a working database shows no banner', async () => {
  await renderApp();

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});
