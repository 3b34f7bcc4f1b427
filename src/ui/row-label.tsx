import { memo } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** The title and caption of a card row. It takes the width that the row's control leaves. */
export const RowLabel = memo(function RowLabel({
  label,
  caption,
}: {
  label: string;
  caption?: string;
}) {
  return (
    <View className="shrink grow">
      <Text size="row" font="strong">
        {label}
      </Text>
      {caption ? (
        <Text size="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
});
