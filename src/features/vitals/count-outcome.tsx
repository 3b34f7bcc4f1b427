import Hourglass from 'lucide-react-native/icons/hourglass';
import PointerOff from 'lucide-react-native/icons/pointer-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateRatePerMinute } from '@/domain/vitals/beat-count';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressRing } from '@/ui/progress-ring';
import { Text } from '@/ui/text';
import { useAnnouncement } from '@/ui/use-announcement';

import { RingLayout, useRingDimensions } from './ring-layout';
import { useCountFigures } from './use-count-figures';
import { useVitals } from './vitals-store';

const NO_RATE_ICONS = { empty: PointerOff, stopped: Hourglass, interrupted: TimerOff };

/** Filled, so that the end of the count shows at a glance and the rate is not read as a tap count. */
function RateDisc({ size }: { size: number }): ReactNode {
  const { t } = useTranslation('vitals');
  const sign = useVitals((state) => state.sign);
  const rate = useVitals(({ count }) => calculateRatePerMinute(count));
  return (
    <View
      className="items-center justify-center rounded-full border-8 border-primary-tint bg-primary-soft"
      style={{ width: size, height: size }}
    >
      <Text size="result" font="display" color="primary">
        {rate}
      </Text>
      <Text size="header" font="strong" color="primary">
        {t(`${sign}.unit`)}
      </Text>
    </View>
  );
}

/** Takes the place of the tap area. It holds no control, since taps go on after the window ends. */
export function CountOutcome({
  status,
}: {
  status: 'finished' | keyof typeof NO_RATE_ICONS;
}): ReactNode {
  const { t } = useTranslation('vitals');
  const figures = useCountFigures();
  const ring = useRingDimensions();
  const title = t(`outcomes.${status}.title`, figures);
  useAnnouncement(title);

  return (
    <Card className="grow">
      <RingLayout title={title} message={t(`outcomes.${status}.message`, figures)}>
        {status === 'finished' ? (
          <RateDisc size={ring.size} />
        ) : (
          <ProgressRing {...ring} fraction={0}>
            <Icon glyph={NO_RATE_ICONS[status]} size={ring.size / 3} color="muted" />
          </ProgressRing>
        )}
      </RingLayout>
    </Card>
  );
}
