import { useCallback } from 'react';

import { useHaptics } from '@/features/shell/use-haptics';

import { useSessionState, useToolSession } from '../session-context';

type UpdateEntry = (getNextEntry: (entry: string) => string) => void;

/** Returns a stable function that derives the next entry of a tapped input from its current one. */
export function useUpdateEntry(inputKey: string): UpdateEntry {
  const session = useToolSession();
  const playHaptic = useHaptics();
  return useCallback(
    (getNextEntry) => {
      playHaptic('selection');
      session.answerInput(
        inputKey,
        getNextEntry(session.store.getState().form.entries[inputKey] ?? ''),
      );
    },
    [inputKey, playHaptic, session],
  );
}

export function useAnswer(inputKey: string): [entry: string, updateEntry: UpdateEntry] {
  return [useSessionState(({ form }) => form.entries[inputKey] ?? ''), useUpdateEntry(inputKey)];
}
