import { memo, type ReactNode, use, useDeferredValue } from 'react';
import { View } from 'react-native';

import { useColors } from '@/ui/theme';
import type { Palette } from '@/ui/tokens';

import { type CardContent, CardContentContext, type Progress } from './card-content';

/** Above this many items, progress is one bar instead of one segment for each item. */
const MAX_PROGRESS_SEGMENTS = 10;

interface SegmentProps {
  color: string;
  weight: number;
}

function listProgressSegments(
  { answeredCount, requiredCount }: Progress,
  colors: Palette,
): SegmentProps[] {
  if (requiredCount > MAX_PROGRESS_SEGMENTS) {
    return [
      { color: colors.resultText, weight: answeredCount },
      { color: colors.whiteOverlay, weight: requiredCount - answeredCount },
    ].filter(({ weight }) => weight > 0);
  }
  return Array.from({ length: requiredCount }, (_, index) => ({
    color: index < answeredCount ? colors.resultText : colors.whiteOverlay,
    weight: 1,
  }));
}

const Track = memo(function Track({ scale, progress }: Pick<CardContent, 'scale' | 'progress'>) {
  const colors = useColors();
  const segments = progress
    ? listProgressSegments(progress, colors)
    : scale?.segments.map((severity) => ({ color: colors[severity], weight: 1 }));
  if (!segments) return <View className="h-1" />;
  return (
    <View className="mt-1 h-4 flex-row items-center gap-[3px]">
      {segments.map(({ color, weight }, index) => (
        <View
          key={index}
          className="h-1.5 rounded-full"
          style={{ backgroundColor: color, flexGrow: weight }}
        />
      ))}
      {scale && (
        <View
          className="absolute -ml-2 h-4 w-4 items-center justify-center rounded-full border-[1.5px] border-white bg-result-end"
          style={{ left: `${scale.markerPosition * 100}%` }}
        >
          <View className="h-2 w-2 rounded-full bg-white" />
        </View>
      )}
    </View>
  );
});

/** The band scale with its marker, or the form's progress. It is drawn one frame after the value. */
export function CardScale(): ReactNode {
  const { scale, progress } = useDeferredValue(use(CardContentContext));
  return <Track scale={scale} progress={progress} />;
}
