import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AppState, type AppStateEvent, Platform } from 'react-native';

import { useHaptics } from '@/features/shell/use-haptics';
import { useServices } from '@/services/services-context';

import { useVitals, useVitalsStore } from './vitals-store';

const TICK_INTERVAL_MS = 100;

/** Android's notification shade takes the taps without changing the app state. */
const LEAVE_EVENTS: AppStateEvent[] = Platform.OS === 'android' ? ['change', 'blur'] : ['change'];

/** Drives a running count, keeps the screen on for it, and interrupts it if the user leaves. */
export function useRunningCount(): void {
  const { keepScreenAwake } = useServices();
  const playHaptic = useHaptics();
  const status = useVitals(({ count }) => count.status);
  const { advanceCount, abortCount } = useVitalsStore().getState();

  useEffect(() => {
    if (status !== 'counting') return;
    const releaseScreen = keepScreenAwake('vitals');
    const intervalId = setInterval(advanceCount, TICK_INTERVAL_MS);
    const subscriptions = LEAVE_EVENTS.map((event) =>
      AppState.addEventListener(event, (appState) => {
        if (appState !== 'active') abortCount('interrupted');
      }),
    );
    return () => {
      releaseScreen();
      clearInterval(intervalId);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }, [status, keepScreenAwake, advanceCount, abortCount]);

  // The user is watching the patient, so the end of the window has to be felt.
  useEffect(() => {
    if (status === 'finished' || status === 'empty') playHaptic('success');
  }, [status, playHaptic]);

  useFocusEffect(useCallback(() => () => abortCount('interrupted'), [abortCount]));
}
