import { memo } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** The longest one-word label still fits beside a field on a narrow phone. */
const MAX_LABEL_FONT_SCALE = 1.2;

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
      <Text size="row" font="strong" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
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
