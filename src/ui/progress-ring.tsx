import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { clampValue } from '@/domain/numbers/arithmetic';

import { useColors } from './theme';
import type { ColorName } from './tokens';

interface ProgressRingProps {
  /** The outer diameter. */
  size: number;
  /** The part of the ring that is filled, clockwise from the top, between 0 and 1. */
  fraction: number;
  color?: ColorName;
  strokeWidth?: number;
  /** Centred inside the ring. They must state the progress, since the ring is decoration. */
  children?: ReactNode;
}

export function ProgressRing({
  size,
  fraction,
  color = 'primary',
  strokeWidth = 12,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const centre = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth, fill: 'none' };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - clampValue(fraction, 0, 1))}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
