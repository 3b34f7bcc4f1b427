import { type ReactNode, useState } from 'react';
import { Animated, Pressable, type PressableProps } from 'react-native';

import { animateValue } from './motion';
import { DURATIONS_MS } from './tokens';

const PRESSED_SCALE = 0.97;

interface ScalePressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
}

/** A button that shrinks while pressed. className lays it out; the child carries its look. */
export function ScalePressable({ children, ...props }: ScalePressableProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  return (
    <Pressable
      role="button"
      onPressIn={() => void animateValue(scale, PRESSED_SCALE, DURATIONS_MS.press)}
      onPressOut={() => void animateValue(scale, 1, DURATIONS_MS.press)}
      {...props}
    >
      <Animated.View style={{ flexGrow: 1, transform: [{ scale }] }}>{children}</Animated.View>
    </Pressable>
  );
}
