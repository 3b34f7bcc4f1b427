import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './text';
import { SHADOWS } from './tokens';

export interface Segment<Value extends string> {
  value: Value;
  label: string;
  /** Read by screen readers in place of an abbreviated label. */
  accessibilityLabel?: string;
  /** Drawn before the label. */
  marker?: ReactNode;
}

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

const SELECTED_STYLE = { boxShadow: SHADOWS.control };

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const hasSelection = segments.some(({ value }) => value === selectedValue);
  const paddingClass = segments.length > 2 ? 'px-1' : 'px-2.5';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-field border border-border bg-control p-0.5"
    >
      {segments.map((segment, index) => {
        const isSelected = segment.value === selectedValue;
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={segment.accessibilityLabel ?? segment.label}
            onPress={() => onSelect(segment.value)}
            hitSlop={{ top: 3, bottom: 3 }}
            className={`min-h-[38px] min-w-11 shrink grow flex-row items-center justify-center gap-1.5 rounded-tile py-0.5 active:opacity-60 ${paddingClass} ${isSelected ? 'bg-control-selected' : 'bg-control'}`}
            style={isSelected ? SELECTED_STYLE : undefined}
          >
            {index > 0 && !hasSelection && (
              <View className="absolute left-0 h-4 w-px bg-neutral opacity-60" />
            )}
            {segment.marker}
            <Text
              size="caption"
              font="strong"
              color={isSelected ? 'primary' : 'muted'}
              className="shrink text-center"
            >
              {segment.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
