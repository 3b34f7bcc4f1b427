import type { ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';

import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of a set of filters, `switch` for an independent toggle. */
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
}

export function Chip({ label, onPress, role = 'button', isSelected }: ChipProps): ReactNode {
  const surfaceClasses = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={4}
      className={`min-h-9 justify-center rounded-full border px-3.5 active:opacity-70 ${surfaceClasses}`}
    >
      <Text size="caption" font="strong" color={isSelected ? 'onPrimary' : 'muted'}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A row of chips that scrolls to the screen's edges from inside the screen margin. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-margin -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-margin py-1"
    >
      {children}
    </ScrollView>
  );
}
