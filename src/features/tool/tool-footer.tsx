import type { ReactNode } from 'react';

import type { Tool } from '@/domain/tool/definition';
import { findNextKeypadKey } from '@/domain/tool/progress';
import { NumericKeypad } from '@/ui/keypad/numeric-keypad';

import { ActionBar } from './action-bar';
import { useSessionState, useToolSession } from './session-context';
import type { ToolViews } from './tool-views';

interface ToolFooterProps {
  tool: Tool;
  editors: ToolViews['editors'];
}

function InputEditor({
  activeKey,
  editors,
}: {
  activeKey: string;
  editors: ToolViews['editors'];
}): ReactNode {
  const session = useToolSession();
  const { inputs } = session.definition;
  const input = inputs[activeKey];
  const hasNextField = useSessionState(
    ({ evaluation }) => findNextKeypadKey(inputs, evaluation, activeKey) !== undefined,
  );

  const CustomEditor = editors?.[activeKey];
  if (CustomEditor) return <CustomEditor />;
  // The comma stays enabled in whole-number fields: ignoring it would turn "2,5" into 25.
  return (
    <NumericKeypad
      allowsDecimals={input?.kind === 'number'}
      allowsNegative={input?.kind === 'number' && input.min < 0}
      hasNextField={hasNextField}
      onPressKey={session.pressKey}
      onSubmit={session.submitField}
      onHide={session.deactivateInput}
    />
  );
}

/** The action bar or, while an input is active, its keypad or editor. */
export function ToolFooter({ tool, editors }: ToolFooterProps): ReactNode {
  const activeKey = useSessionState((state) => state.activeKey);
  return activeKey === undefined ? (
    <ActionBar tool={tool} />
  ) : (
    <InputEditor activeKey={activeKey} editors={editors} />
  );
}
