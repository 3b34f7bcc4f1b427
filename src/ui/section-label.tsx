import type { ReactNode } from 'react';

import { Text } from './text';

export function SectionLabel({
  children,
  className = '',
}: {
  children: string;
  className?: string;
}): ReactNode {
  return (
    <Text
      role="heading"
      size="label"
      font="strong"
      color="muted"
      className={`uppercase tracking-[0.6px] ${className}`}
    >
      {children}
    </Text>
  );
}
