import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** A short figure at the end of a row, such as an option's points. */
export function Badge({ text, isSelected }: { text: string; isSelected?: boolean }): ReactNode {
  return (
    <View
      className={`min-w-8 items-center rounded-badge px-1.5 py-1 ${isSelected ? 'bg-primary' : 'bg-surface-alt'}`}
    >
      <Text size="caption" font="monoStrong" color={isSelected ? 'onPrimary' : 'muted'}>
        {text}
      </Text>
    </View>
  );
}
