import { useTranslation } from 'react-i18next';

import { formatQuantity } from '@/domain/numbers/format-number';
import { calculateRatePerMinute } from '@/domain/vitals/beat-count';

import { useVitals } from './vitals-store';

type CountFigures = {
  signName: string;
  tapCount: number;
  /** The count with its noun, such as "18 batimentos". */
  beatsText: string;
  windowSeconds: number;
  /** Empty unless the count has a rate. */
  rateText: string;
};

/** Returns the values that the texts about an ended count interpolate. */
export function useCountFigures(): CountFigures {
  const { t } = useTranslation('vitals');
  const sign = useVitals((state) => state.sign);
  const count = useVitals((state) => state.count);
  const rate = calculateRatePerMinute(count);
  return {
    signName: t(`${sign}.name`),
    tapCount: count.tapCount,
    beatsText: t(`${sign}.beats`, { count: count.tapCount }),
    windowSeconds: count.windowSeconds,
    rateText: rate === null ? '' : formatQuantity(rate, t(`${sign}.unit`)),
  };
}
