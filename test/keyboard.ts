import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/**
 * Gives frame to the nearest ancestor of input that measures itself, shows the system keyboard
 * with its top edge at screenY, and returns that ancestor.
 */
export async function showKeyboard(input, frame: { y: number; height: number }, screenY: number) {
  let container = input;
  while (!(container.type === 'View' && container.props.onLayout)) container = container.parent;
  fireEvent(container, 'layout', { persist: () => {}, nativeEvent: { layout: frame } });
  await act(async () => {
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY },
    });
  });
  return container;
}
