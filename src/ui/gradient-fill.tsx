import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from './theme';

interface GradientFillProps {
  startColor?: string;
  endColor?: string;
}

/** Fills its parent with a diagonal gradient, by default in the result card's colours. */
export const GradientFill = memo(function GradientFill({
  startColor,
  endColor,
}: GradientFillProps) {
  const { resultStart, resultEnd } = useColors();
  return (
    <LinearGradient
      colors={[startColor ?? resultStart, endColor ?? resultEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
});
