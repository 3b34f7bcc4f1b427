import { type ReactNode, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { DeferredEvaluationContext, useToolSession } from './session-context';

/** Serves useEvaluation one frame after the field and the result card, so that typing stays fast. */
export function DeferredEvaluation({ children }: { children: ReactNode }): ReactNode {
  const evaluation = useStore(useToolSession().store, (state) => state.evaluation);
  return (
    <DeferredEvaluationContext value={useDeferredValue(evaluation)}>
      {children}
    </DeferredEvaluationContext>
  );
}
