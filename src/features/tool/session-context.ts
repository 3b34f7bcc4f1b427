import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ToolDefinition } from '@/domain/tool/definition';
import type { Evaluation } from '@/domain/tool/evaluate-tool';
import type { Inputs } from '@/domain/tool/inputs';
import { useRequiredContext } from '@/services/use-required-context';

import type { SessionState, ToolSession } from './tool-session';

export const ToolSessionContext = createContext<ToolSession | null>(null);

export const DeferredEvaluationContext = createContext<Evaluation | null>(null);

export function useToolSession(): ToolSession {
  return useRequiredContext(ToolSessionContext, 'ToolSessionContext');
}

/** Subscribes to part of the session. The component renders when that part changes shallowly. */
export function useSessionState<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useToolSession().store, useShallow(select));
}

/** Gives a field or an Output view the deferred evaluation, typed by the tool's definition. */
export function useEvaluation<Definitions extends Inputs, Output>(
  definition: ToolDefinition<Definitions, Output>,
): Evaluation<Definitions, Output> {
  const session = useToolSession();
  const evaluation = use(DeferredEvaluationContext);
  const isOfDefinition = (candidate: unknown): candidate is Evaluation<Definitions, Output> =>
    candidate !== null && session.definition.inputs === definition.inputs;
  if (!isOfDefinition(evaluation)) {
    throw new Error(
      'useEvaluation must be called from a view of the tool that definition describes',
    );
  }
  return evaluation;
}
