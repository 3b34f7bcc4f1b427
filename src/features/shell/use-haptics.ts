import { useCallback } from 'react';

import type { HapticKind } from '@/services/services';
import { useServices } from '@/services/services-context';

import { useAppStorage } from './app-storage';

/** Returns a stable function that plays a haptic unless the setting is off. */
export function useHaptics(): (kind: HapticKind) => void {
  const { playHaptic } = useServices();
  const { preferences } = useAppStorage();
  return useCallback(
    (kind) => {
      if (preferences.getState().settings.haptics) playHaptic(kind);
    },
    [playHaptic, preferences],
  );
}
