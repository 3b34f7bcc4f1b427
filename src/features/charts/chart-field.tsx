import { type ReactNode, useEffect } from 'react';

import { useToolSession } from '@/features/tool/session-context';

/** Scrolls to the chart when the keypad closes on a result. A tap on a choice must not scroll. */
function useScrollToResult(): void {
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

/** Hosts a chart among the inputs. */
export function ChartField({ children }: { children: ReactNode }): ReactNode {
  useScrollToResult();
  return children;
}
