import { useCallback } from 'react';

import { useHaptics } from '@/features/shell/use-haptics';

import { useSessionState, useToolSession } from '../session-context';

/** Returns the entry of a tapped input, and a stable function that derives its next entry. */
export function useAnswer(
  inputKey: string,
): [entry: string, updateEntry: (getNextEntry: (entry: string) => string) => void] {
  const session = useToolSession();
  const playHaptic = useHaptics();
  const entry = useSessionState(({ form }) => form.entries[inputKey] ?? '');
  const updateEntry = useCallback(
    (getNextEntry: (currentEntry: string) => string) => {
      playHaptic('selection');
      session.answerInput(
        inputKey,
        getNextEntry(session.store.getState().form.entries[inputKey] ?? ''),
      );
    },
    [inputKey, playHaptic, session],
  );
  return [entry, updateEntry];
}
