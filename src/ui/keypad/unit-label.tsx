import type { ReactNode } from 'react';

import { Text } from '@/ui/text';

/** A fixed unit inside a KeypadTextInput. It does not scale, since that would hide digits. */
export function UnitLabel({ children }: { children: string }): ReactNode {
  return (
    <Text size="caption" color="muted" maxFontSizeMultiplier={1} className="pl-1.5 pr-3">
      {children}
    </Text>
  );
}
