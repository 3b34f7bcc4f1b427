import { useDeferredValue } from 'react';

import type { ToolContext, ToolDefinition } from '@/domain/tool/definition';
import type { Inputs, InputValues } from '@/domain/tool/inputs';
import { findResult } from '@/domain/tool/result';
import { useEvaluation, useSessionState } from '@/features/tool/session-context';

interface ChartState<Definitions extends Inputs, Output> {
  values: Partial<InputValues<Definitions>>;
  units: ToolContext['units'];
  output: Output | undefined;
}

export function useChartState<Definitions extends Inputs, Output>(
  definition: ToolDefinition<Definitions, Output>,
): ChartState<Definitions, Output> {
  const { values, outcome } = useEvaluation(definition);
  // Deferred like the evaluation, so that the axis and the point change unit in the same frame.
  const units = useDeferredValue(useSessionState(({ form }) => form.units));
  return {
    values,
    units,
    output: findResult(outcome)?.output,
  };
}
