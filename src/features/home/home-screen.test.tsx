import { screen, within } from '@testing-library/react-native';

import { pressButton, selectOption, searchTools } from '@test/actions';
import { renderApp, restartApp } from '@test/render-app';

test('explains how to add the first favourite', async () => {
  await renderApp();

  expect(screen.getByText('Toque na estrela de uma ferramenta para fixá-la aqui')).toBeVisible();
});

test('opens a tool that was found by a synonym typed without accents', async () => {
  await renderApp();
  await searchTools(' PERFIL lipidico');

  await pressButton(/^Colesterol LDL/);

  expect(screen.getByLabelText('Triglicérides')).toBeVisible();
});

test('says when nothing matches', async () => {
  await renderApp();

  await searchTools('xyzzy');

  expect(screen.getByText('Nenhuma ferramenta encontrada')).toBeVisible();
});

test('a category chip hides the tools of other categories', async () => {
  await renderApp();

  await selectOption('Laboratório');

  expect(screen.queryByText('Queimaduras')).toBeNull();
});

test('a search hides the categories', async () => {
  await renderApp();

  await searchTools('ldl');

  expect(screen.queryByText('Categorias')).toBeNull();
});

test('clearing a search returns to the selected category', async () => {
  await renderApp();
  await selectOption('Laboratório');
  await searchTools('glasgow');

  await searchTools('');

  expect(screen.getByRole('radio', { name: 'Laboratório' })).toBeChecked();
});

test('lists the newest favourite first after a restart', async () => {
  const services = await renderApp('/tool/ldl');
  await pressButton('Adicionar aos favoritos');
  await restartApp(services, '/tool/burns');
  await pressButton('Adicionar aos favoritos');

  await restartApp(services);

  expect(screen.getByLabelText('Favoritos')).toHaveTextContent(/^Queimaduras.*LDL/);
});

test('keeps a recent tool after a restart', async () => {
  const services = await renderApp('/tool/ldl');

  await restartApp(services);

  expect(
    within(screen.getByLabelText('Recentes')).getByRole('button', { name: 'LDL' }),
  ).toBeVisible();
});
