import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_ITEM_POINTS } from '@/domain/tools/snap-iv/calculation';
import type { MeanRow } from '@/domain/tools/snap-iv/details';
import { SeverityChip } from '@/ui/severity-chip';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

/** A subscale's mean as a bar on the rating scale, with a tick at its limit. */
export function MeanBar({
  label,
  caption,
  valueText,
  status,
  meanPosition,
  limitPosition,
}: MeanRow): ReactNode {
  const colors = useColors();
  const limitStyle = { left: `${limitPosition * 100}%` } as const;
  return (
    <View accessible className="gap-1 px-4 pb-1 pt-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text font="strong">{label}</Text>
          <SeverityChip {...status} isSmall />
        </View>
        <Text size="header" font="monoStrong">
          {valueText}
        </Text>
      </View>
      <View className="h-5 justify-center">
        <View className="h-2.5 overflow-hidden rounded-full bg-border">
          <View
            className="h-full"
            style={{ width: `${meanPosition * 100}%`, backgroundColor: colors[status.severity] }}
          />
        </View>
        <View className="absolute -ml-px h-5 w-0.5 rounded-full bg-text" style={limitStyle} />
      </View>
      <View className="flex-row justify-between">
        {[0, MAX_ITEM_POINTS].map((points) => (
          <Text key={points} aria-hidden size="label" font="mono" color="muted">
            {points}
          </Text>
        ))}
        <Text
          size="label"
          color="muted"
          className="absolute -ml-12 w-24 text-center"
          style={limitStyle}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}
