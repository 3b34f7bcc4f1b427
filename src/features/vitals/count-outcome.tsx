import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PointerOff from 'lucide-react-native/icons/pointer-off';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressRing } from '@/ui/progress-ring';
import { useAnnouncement } from '@/ui/use-announcement';

import { RingLayout, useRingDimensions } from './ring-layout';
import { useCountFigures } from './use-count-figures';

const ICONS = {
  finished: Check,
  empty: PointerOff,
  stopped: Hourglass,
  interrupted: TimerOff,
};

/** Takes the place of the tap area. It holds no control, since taps go on after the window ends. */
export function CountOutcome({ status }: { status: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation('vitals');
  const figures = useCountFigures();
  const ring = useRingDimensions();
  const isFinished = status === 'finished';
  const title = t(`outcomes.${status}.title`, figures);
  useAnnouncement(title);

  return (
    <Card className="grow">
      <RingLayout title={title} message={t(`outcomes.${status}.message`, figures)}>
        <ProgressRing {...ring} fraction={isFinished ? 1 : 0}>
          <Icon
            glyph={ICONS[status]}
            size={ring.size / 3}
            color={isFinished ? 'primary' : 'muted'}
          />
        </ProgressRing>
      </RingLayout>
    </Card>
  );
}
