import { router } from 'expo-router';

import type { ToolAction } from '@/domain/tool/result';

import type { ToolSession } from './tool-session';

/** Turns a tool's declared action into the props of a button. */
export function bindAction(
  session: ToolSession,
  action: ToolAction | undefined,
): { label: string; onPress: () => void } | undefined {
  return (
    action && {
      label: action.label,
      onPress: () =>
        'toolId' in action
          ? router.push(`/tool/${action.toolId}`)
          : session.changeEntries(action.entries),
    }
  );
}
