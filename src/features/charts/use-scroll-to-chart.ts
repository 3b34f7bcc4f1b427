import { useEffect } from 'react';

import { useToolSession } from '@/features/tool/session-context';

/** Scrolls to the chart when the keypad closes on a result. A tap on a choice must not scroll. */
export function useScrollToChart(): void {
  const session = useToolSession();
  useEffect(
    () =>
      session.store.subscribe((state, previousState) => {
        const hasKeypadClosed =
          previousState.activeKey !== undefined && state.activeKey === undefined;
        if (
          hasKeypadClosed &&
          state.form === previousState.form &&
          state.evaluation.outcome.status === 'complete'
        ) {
          session.scrollToInput('chart');
        }
      }),
    [session],
  );
}
