import { screen } from '@testing-library/react-native';

import { fillFields, pressButton } from '@test/actions';
import { renderApp } from '@test/render-app';

async function renderLeftAxis() {
  await renderApp('/tool/cardiac-axis');
  await fillFields({ 'QRS em DI': '9', 'QRS em aVF': '-5' });
}

test('the diagram marks the calculated axis', async () => {
  await renderLeftAxis();

  expect(screen.getByLabelText('Diagrama hexaxial. Eixo: −33°')).toBeVisible();
});

test('clearing the form removes the axis from the diagram', async () => {
  await renderLeftAxis();

  await pressButton('Limpar');

  expect(screen.getByLabelText('Diagrama hexaxial, sem eixo marcado')).toBeVisible();
});
