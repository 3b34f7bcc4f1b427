import type { ReactNode } from 'react';

import { Text } from './text';

/** A short figure at the end of a row, such as an option's points. */
export function Badge({ text, isSelected }: { text: string; isSelected?: boolean }): ReactNode {
  return (
    <Text
      size="caption"
      font="monoStrong"
      color={isSelected ? 'onPrimary' : 'muted'}
      className={`min-w-8 shrink-0 rounded-badge px-1.5 py-1 text-center ${isSelected ? 'bg-primary' : 'bg-surface-alt'}`}
    >
      {text}
    </Text>
  );
}
