import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { typeOnKeypad } from '@test/actions';
import { renderApp } from '@test/render-app';

test('the back button closes the keypad and stays on the tool', async () => {
  await renderApp('/tool/ldl');
  await typeOnKeypad('HDL', '45');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByRole('button', { name: 'Limpar' })).toBeVisible();
});
