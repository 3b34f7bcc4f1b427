import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BandScale as BandScaleData } from '@/domain/tool/bands';
import { useColors } from '@/ui/theme';

/** Above this many items, progress is one bar instead of one segment for each item. */
const MAX_PROGRESS_SEGMENTS = 10;

export function BandScale({ segments, markerPosition }: BandScaleData): ReactNode {
  const colors = useColors();
  return (
    <View className="h-4 flex-row items-center gap-[3px]">
      {segments.map((severity, index) => (
        <View
          key={index}
          className="h-1.5 flex-1 rounded-full"
          style={{ backgroundColor: colors[severity] }}
        />
      ))}
      <View
        className="absolute -ml-2 h-4 w-4 items-center justify-center rounded-full border-[1.5px] border-white bg-result-end"
        style={{ left: `${markerPosition * 100}%` }}
      >
        <View className="h-2 w-2 rounded-full bg-white" />
      </View>
    </View>
  );
}

export interface Progress {
  answeredCount: number;
  requiredCount: number;
}

export function ProgressScale({ answeredCount, requiredCount }: Progress): ReactNode {
  const segments =
    requiredCount > MAX_PROGRESS_SEGMENTS
      ? [
          { weight: answeredCount, isAnswered: true },
          { weight: requiredCount - answeredCount, isAnswered: false },
        ]
      : Array.from({ length: requiredCount }, (_, index) => ({
          weight: 1,
          isAnswered: index < answeredCount,
        }));
  return (
    <View className="h-4 flex-row items-center gap-[3px]">
      {segments.map(({ weight, isAnswered }, index) => (
        <View
          key={index}
          className="h-1.5 rounded-full bg-result-text"
          style={{ flexGrow: weight, opacity: isAnswered ? 1 : 0.22 }}
        />
      ))}
    </View>
  );
}
