import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { launchApp } from '@test/render-app';

const DISCLAIMER = /não substitui o julgamento clínico/;

test('a first launch shows the disclaimer', async () => {
  await launchApp();

  expect(screen.getByText(DISCLAIMER)).toBeVisible();
});

test('an accepted disclaimer does not return after a restart', async () => {
  const services = await launchApp();
  await pressButton('Entendi, começar');
  screen.unmount();

  await launchApp('/', services);

  expect(screen.queryByText(DISCLAIMER)).toBeNull();
  expect(screen.getByText('Favoritos')).toBeVisible();
});

test('the disclaimer returns until it is accepted', async () => {
  const services = await launchApp();
  screen.unmount();

  await launchApp('/', services);

  expect(screen.getByText(DISCLAIMER)).toBeVisible();
});

test('a link does not skip the disclaimer', async () => {
  await launchApp('/tool/ldl');

  expect(screen.getByText(DISCLAIMER)).toBeVisible();
  expect(screen.queryByLabelText('Triglicérides')).toBeNull();
});

test("a link's target opens once the disclaimer is accepted", async () => {
  await launchApp('/tool/ldl');

  await pressButton('Entendi, começar');

  expect(screen.getByLabelText('Triglicérides')).toBeVisible();
});
