import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateRatePerMinute } from '@/domain/vitals/beat-count';
import { classifyRate, getNormalRange } from '@/domain/vitals/normal-ranges';
import { ResultCard } from '@/ui/result-card/result-card';

import { useVitals } from './vitals-store';

export function RateCard(): ReactNode {
  const { t } = useTranslation('vitals');
  const sign = useVitals((state) => state.sign);
  const ageGroup = useVitals((state) => state.ageGroup);
  const isAsleep = useVitals((state) => state.isAsleep);
  const rate = useVitals(({ count }) => calculateRatePerMinute(count));
  const unit = t(`${sign}.unit`);
  const card = { title: t(`${sign}.name`), valueText: rate?.toString(), unit };
  if (!ageGroup) return <ResultCard {...card} summary={t('chooseAge')} />;

  const [min, max] = getNormalRange(sign, ageGroup, isAsleep);
  const classification = rate === null ? undefined : classifyRate(rate, [min, max]);
  return (
    <ResultCard
      {...card}
      summary={t('normalRange', { ageGroup: t(`ageGroups.${ageGroup}`), min, max, unit })}
      chip={classification?.band}
      scale={classification?.scale}
    />
  );
}
