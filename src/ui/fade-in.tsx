import { type ReactNode, useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { animateValue } from './motion';
import { DURATIONS_MS } from './tokens';

const START_OFFSETS = { expand: -6, sheet: 40 };

/** Fades and slides its content into place when it mounts. */
export function FadeIn({
  motion = 'expand',
  children,
}: {
  motion?: keyof typeof START_OFFSETS;
  children: ReactNode;
}): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void animateValue(progress, 1, DURATIONS_MS[motion]);
  }, [progress, motion]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [START_OFFSETS[motion], 0],
  });
  return (
    <Animated.View style={{ flexShrink: 1, opacity: progress, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
