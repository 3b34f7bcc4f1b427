import type { ReactNode } from 'react';

import { formatDuration } from '@/domain/cpr/duration';
import { Text, type TextProps } from '@/ui/text';

import { useCodeStatus } from './session-context';

export function ElapsedClock(props: TextProps): ReactNode {
  const elapsedText = useCodeStatus((_status, elapsedMs) => formatDuration(elapsedMs));
  return (
    <Text role="timer" font="monoStrong" {...props}>
      {elapsedText}
    </Text>
  );
}
