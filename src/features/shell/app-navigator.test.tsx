import { screen } from '@testing-library/react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import { selectOption } from '@test/actions';
import { showKeyboard } from '@test/keyboard';
import { renderApp } from '@test/render-app';

test('paints the native container behind a transition in the chosen theme', async () => {
  await renderApp('/settings');

  await selectOption('Escuro');

  expect(screen.UNSAFE_getByType(ScreenStack).props.nativeContainerStyle).toEqual({
    backgroundColor: '#0C1615',
  });
});

test("limits a chart screen's back swipe to the edge", async () => {
  await renderApp('/tool/growth');

  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  expect(topScreen.props.fullScreenSwipeEnabled).toBe(false);
});

test("ends a tab's content above the keyboard", async () => {
  await renderApp();
  const searchField = screen.getByLabelText(/^Buscar/);

  const container = await showKeyboard(searchField, { y: 47, height: 700 }, 508);

  expect(container).toHaveStyle({ flexGrow: 1, paddingBottom: 239 });
});
