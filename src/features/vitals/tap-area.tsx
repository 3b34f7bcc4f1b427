import Heart from 'lucide-react-native/icons/heart';
import Wind from 'lucide-react-native/icons/wind';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet } from 'react-native';

import { formatQuantity } from '@/domain/numbers/format-number';
import { getRemainingSeconds } from '@/domain/vitals/beat-count';
import { useHaptics } from '@/features/shell/use-haptics';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { animateValue } from '@/ui/motion';
import { ProgressRing } from '@/ui/progress-ring';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { DURATIONS_MS } from '@/ui/tokens';

import { RingLayout, useHasLargeRing, useRingDimensions } from './ring-layout';
import { useVitals, useVitalsStore } from './vitals-store';

const SIGN_ICONS = { heart: Heart, breathing: Wind };
const PULSE_SCALE = 1.05;
/** A screen reader's double tap sends no press-in event on Android. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function CountdownRing({ children }: { children: ReactNode }): ReactNode {
  const fraction = useVitals(({ count }) => getRemainingSeconds(count) / count.windowSeconds);
  return (
    <ProgressRing {...useRingDimensions()} fraction={fraction}>
      {children}
    </ProgressRing>
  );
}

function LiveCount(): ReactNode {
  const tapCount = useVitals(({ count }) => count.tapCount);
  const remainingSeconds = useVitals(({ count }) => Math.ceil(getRemainingSeconds(count)));
  return (
    <>
      <Text role="status" size="result" font="monoStrong">
        {tapCount}
      </Text>
      <Text size="header" font="strong" color="muted">
        {formatQuantity(remainingSeconds, 's')}
      </Text>
    </>
  );
}

/** The first tap starts the count and is beat zero. Each later one counts as the finger lands. */
export function TapArea(): ReactNode {
  const { t } = useTranslation('vitals');
  const store = useVitalsStore();
  const sign = useVitals((state) => state.sign);
  const isCounting = useVitals(({ count }) => count.status === 'counting');
  const playHaptic = useHaptics();
  const colors = useColors();
  const hasLargeRing = useHasLargeRing();
  const [pulse] = useState(() => new Animated.Value(0));

  function handleTap(): void {
    const { count, startCount, addTap } = store.getState();
    if (count.status === 'idle') startCount();
    else addTap();
    if (store.getState().count.status !== 'counting') return;
    playHaptic('impact');
    pulse.setValue(1);
    void animateValue(pulse, 0, DURATIONS_MS.expand);
  }

  const instruction = isCounting ? t(`${sign}.instruction`) : t('tapToStart');
  const scale = pulse.interpolate({ inputRange: [0, 1], outputRange: [1, PULSE_SCALE] });
  return (
    <Card className="grow">
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.primarySoft, opacity: pulse }]}
      />
      <Pressable
        role="button"
        onPressIn={handleTap}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleTap}
        className="grow"
      >
        <RingLayout title={instruction} message={t(`${sign}.hint`)}>
          <Animated.View style={{ transform: [{ scale }] }}>
            <CountdownRing>
              {hasLargeRing && <Icon glyph={SIGN_ICONS[sign]} size={32} color="primary" />}
              <LiveCount />
            </CountdownRing>
          </Animated.View>
        </RingLayout>
      </Pressable>
    </Card>
  );
}
