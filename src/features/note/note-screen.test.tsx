import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { enterText, pressButton } from '@test/actions';
import { flushUpdates, renderApp } from '@test/render-app';

import { openNoteEditor } from './note-request';

beforeEach(async () => {
  await renderApp('/settings');
  act(() => openNoteEditor({ title: 'Editar nota', saveNote: async () => {} }));
  await flushUpdates();
});

test('counts an emoji as one character', async () => {
  await enterText('Nota', 'Alta 🙂');

  expect(screen.getByText('6/500')).toBeOnTheScreen();
});

test('keeps an unsaved note when the user goes back and chooses to continue', async () => {
  await enterText('Nota', 'Leito 4');
  act(() => router.back());
  await flushUpdates();

  await pressButton('Continuar editando');

  expect(screen.getByLabelText('Nota')).toHaveDisplayValue('Leito 4');
});

test('closes without a question while the note is unchanged', async () => {
  await pressButton('Cancelar');

  expect(screen.queryByLabelText('Nota')).toBeNull();
});

test("raises the sheet by the keyboard's height", async () => {
  let container = screen.getByLabelText('Nota');
  while (!(container.type === 'View' && container.props.onLayout)) container = container.parent;
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  fireEvent(container, 'layout', { persist: () => {}, nativeEvent: { layout } });

  await act(async () => {
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 508, height: 336 },
    });
  });

  expect(container).toHaveStyle({ paddingBottom: 336 });
});
