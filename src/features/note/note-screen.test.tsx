import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Modal } from 'react-native';

import { enterText, pressButton } from '@test/actions';
import { showKeyboard } from '@test/keyboard';
import { advanceTime, flushUpdates, renderApp } from '@test/render-app';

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

test('asks about discarding without a second native modal', async () => {
  await enterText('Nota', 'Leito 4');

  await pressButton('Cancelar');

  expect(screen.getByText('Descartar a nota?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('returns to the note when the user goes back from the question', async () => {
  await enterText('Nota', 'Leito 4');
  await pressButton('Cancelar');

  act(() => router.back());
  await flushUpdates();

  expect(screen.getByLabelText('Nota')).toHaveDisplayValue('Leito 4');
});

test('announces an oversized note to a screen reader', async () => {
  await enterText('Nota', 'a'.repeat(501));

  await advanceTime(1000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'A nota passa de 500 caracteres.',
  );
});

test('closes without a question while the note is unchanged', async () => {
  await pressButton('Cancelar');

  expect(screen.queryByLabelText('Nota')).toBeNull();
});

test("raises the sheet by the keyboard's height", async () => {
  const container = await showKeyboard(screen.getByLabelText('Nota'), { y: 0, height: 844 }, 508);

  expect(container).toHaveStyle({ paddingBottom: 336 });
});
