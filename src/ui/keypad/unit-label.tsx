import type { ReactNode } from 'react';

import { Text } from '@/ui/text';

/** A fixed unit inside a KeypadTextInput. */
export function UnitLabel({ children }: { children: string }): ReactNode {
  return (
    <Text size="caption" color="muted" className="pl-1.5 pr-3">
      {children}
    </Text>
  );
}
