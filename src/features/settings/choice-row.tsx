import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { RowLabel } from '@/ui/row-label';
import { SegmentedControl } from '@/ui/segmented-control';

type ChoiceRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  caption?: string;
};

/** A card row with a segmented control under its label. */
export function ChoiceRow<Value extends string>({
  caption,
  ...controlProps
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <View className="gap-2 px-3.5 pb-3.5 pt-3">
      <RowLabel label={controlProps.label} caption={caption} />
      <SegmentedControl {...controlProps} />
    </View>
  );
}
