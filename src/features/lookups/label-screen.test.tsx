import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '@test/actions';
import { LABEL_PAGE_NAME } from '@test/fake-labels';
import { createFakeNetwork, createFakeServices } from '@test/fake-services';
import { advanceTime, renderApp } from '@test/render-app';

async function openDrugOnline() {
  return renderApp(
    '/drug/insulina-glargina?brand=Lantus',
    await createFakeServices({ network: createFakeNetwork(true) }),
  );
}

async function openLabel(outcome = 'page') {
  const services = await openDrugOnline();
  services.labels.outcome = outcome;
  await pressButton('Bula online');
  return services;
}

test('losing the connection disables the button and says why', async () => {
  const services = await openDrugOnline();

  await act(async () => services.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Bula online' })).toBeDisabled();
  expect(screen.getByText('Disponível apenas com conexão')).toBeVisible();
});

test('the label is that of the selected brand, and is named', async () => {
  await openDrugOnline();

  await selectOption('Toujeo');
  await pressButton('Bula online');

  expect(screen.getByRole('heading', { name: 'Bula de Toujeo' })).toBeVisible();
});

test.each(['null', 'throw'])(
  'the label is unavailable when the source gives %s',
  async (outcome) => {
    await openLabel(outcome);

    expect(screen.getByText('Bula indisponível')).toBeVisible();
  },
);

test('a load error makes the label unavailable', async () => {
  await openLabel();

  fireEvent(screen.getByLabelText(LABEL_PAGE_NAME), 'error');

  expect(screen.getByText('Bula indisponível')).toBeVisible();
});

test('a failed label leaves the drug page as it was', async () => {
  await openLabel('throw');

  await pressButton('Voltar');

  expect(screen.getByText('Apresentações de Lantus')).toBeVisible();
});

test.each([
  ['source', 'timeout'],
  ['page', 'page'],
])('a silent %s is reported after 8 s and not before', async (_stage, outcome) => {
  await openLabel(outcome);

  await advanceTime(7800);
  expect(screen.queryByText('A bula está demorando')).toBeNull();
  await advanceTime(200);
  expect(screen.getByText('A bula está demorando')).toBeVisible();
});

test('a page that has loaded does not time out', async () => {
  await openLabel();
  fireEvent(screen.getByLabelText(LABEL_PAGE_NAME), 'load');

  await advanceTime(8000);

  expect(screen.queryByText('A bula está demorando')).toBeNull();
});

test('a retry after a timeout requests the label again', async () => {
  const services = await openLabel('timeout');
  await advanceTime(8000);
  services.labels.outcome = 'page';

  await pressButton('Tentar de novo');

  expect(screen.getByLabelText(LABEL_PAGE_NAME)).toBeVisible();
});

test('the browser gets the address of the page', async () => {
  const services = await openDrugOnline();
  services.labelSource.getLabelUrl = async () => 'https://labels.invalid/1';
  await pressButton('Bula online');

  await pressButton('Abrir no navegador');

  expect(services.openInBrowser).toHaveBeenCalledWith('https://labels.invalid/1');
});
