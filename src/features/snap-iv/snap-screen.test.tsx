import { fireEvent, screen } from '@testing-library/react-native';

import { getResultCard, pressButton, searchTools, selectOption } from '@test/actions';
import { flushUpdates, renderApp } from '@test/render-app';

const ITEM_NUMBERS = Array.from({ length: 26 }, (_, index) => index + 1);

async function rateItems(itemNumbers: number[], ratingLabel: string) {
  const buttons = screen.getAllByLabelText(ratingLabel);
  for (const itemNumber of itemNumbers) fireEvent.press(buttons[itemNumber - 1]);
  await flushUpdates();
}

test.each(['SNAP-4', 'tdah'])('a search for "%s" finds it', async (query) => {
  await renderApp();

  await searchTools(query);

  expect(screen.getByText('Triagem de TDAH e de oposição')).toBeVisible();
});

test('the card counts the answered items', async () => {
  await renderApp('/tool/snap-iv');

  await rateItems([1, 2, 20], 'Nem um pouco');

  expect(getResultCard().getByText('TRIAGEM · 3 de 26 itens')).toBeVisible();
});

test('the toolbar offers the first unanswered item', async () => {
  await renderApp('/tool/snap-iv');

  await rateItems([1, 2, 4], 'Bastante');

  expect(screen.getByRole('button', { name: 'Ir ao item 3' })).toBeVisible();
});

test('26 taps give a result', async () => {
  await renderApp('/tool/snap-iv');

  await rateItems(ITEM_NUMBERS, 'Bastante');

  expect(getResultCard().getByText('Triagem positiva')).toBeVisible();
});

test('changing the rater keeps the answers and draws the other limits', async () => {
  await renderApp('/tool/snap-iv');
  await rateItems(ITEM_NUMBERS, 'Bastante');

  await selectOption('Professor');

  expect(screen.getByText('Limite 2,56')).toBeVisible();
});

test('the copied text says that the result is not a diagnosis', async () => {
  const { copyText } = await renderApp('/tool/snap-iv');
  await rateItems(ITEM_NUMBERS, 'Demais');

  await pressButton('Copiar resultado');

  expect(copyText).toHaveBeenCalledWith(
    expect.stringContaining('Instrumento de triagem; não estabelece diagnóstico.'),
  );
});
