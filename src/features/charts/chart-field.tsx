import { type ReactNode, useDeferredValue, useEffect } from 'react';

import {
  DeferredEvaluationContext,
  useSessionState,
  useToolSession,
} from '@/features/tool/session-context';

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

/** Hosts a chart among the inputs. Like an Output view, it follows the result card by one frame. */
export function ChartField({ children }: { children: ReactNode }): ReactNode {
  const [evaluation] = useSessionState((state) => [state.evaluation] as const);
  useScrollToResult();
  return (
    <DeferredEvaluationContext value={useDeferredValue(evaluation)}>
      {children}
    </DeferredEvaluationContext>
  );
}
