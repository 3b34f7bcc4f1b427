import { AccessibilityInfo, Animated } from 'react-native';

/** Animates value to toValue over durationMs, or sets it at once under reduced motion. */
export async function animateValue(
  value: Animated.Value,
  toValue: number,
  durationMs: number,
): Promise<void> {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : durationMs;
  Animated.timing(value, { toValue, duration, useNativeDriver: true }).start();
}
