import { act } from '@testing-library/react-native';
import { AppState, type AppStateEvent, type AppStateStatus } from 'react-native';

import { flushUpdates } from './render-app';

const subscriptions = new Set<{ eventName: AppStateEvent; listener }>();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((eventName, listener) => {
    const subscription = { eventName, listener };
    subscriptions.add(subscription);
    return { remove: () => void subscriptions.delete(subscription) };
  });
});

export async function emitAppStateEvent(emittedName: AppStateEvent, appState?: AppStateStatus) {
  act(() => {
    for (const { eventName, listener } of subscriptions) {
      if (eventName === emittedName) listener(appState);
    }
  });
  await flushUpdates();
}

export const setAppState = (appState: AppStateStatus) => emitAppStateEvent('change', appState);
