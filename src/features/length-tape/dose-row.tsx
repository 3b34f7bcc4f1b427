import { memo } from 'react';
import { View } from 'react-native';

import type { TapeRow } from '@/domain/tools/length-tape/rows';
import { Banner } from '@/ui/banner';
import { SeverityChip } from '@/ui/severity-chip';
import { Text } from '@/ui/text';

export const DoseRow = memo(function DoseRow({
  label,
  valueText,
  unit,
  caption,
  status,
  note,
  caution,
}: TapeRow) {
  return (
    <View accessible className="min-h-14 justify-center px-3.5 py-2">
      <View className="flex-row items-end gap-3">
        <Text font="strong" className="flex-1">
          {label}
        </Text>
        <Text size="header" font="monoStrong">
          {valueText}
        </Text>
      </View>
      {caption ? (
        // A long caption drops under the concentration, instead of breaking inside a range.
        <View className="flex-row flex-wrap-reverse gap-x-3">
          <Text size="caption" className="shrink">
            {caption}
          </Text>
          {unit ? (
            <Text size="caption" className="ml-auto">
              {unit}
            </Text>
          ) : null}
        </View>
      ) : null}
      {status && (
        <View className="flex-row py-1">
          <SeverityChip {...status} isSmall />
        </View>
      )}
      {note ? (
        <Text size="caption" color="muted">
          {note}
        </Text>
      ) : null}
      {caution ? (
        <View className="pb-1 pt-1.5">
          <Banner severity="warning" text={caution} />
        </View>
      ) : null}
    </View>
  );
});
