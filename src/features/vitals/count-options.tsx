import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatQuantity } from '@/domain/numbers/format-number';
import { WINDOWS_SECONDS } from '@/domain/vitals/beat-count';
import { AGE_GROUPS, hasSleepRange, VITAL_SIGNS } from '@/domain/vitals/normal-ranges';
import { Chip, ChipRow } from '@/ui/chip';
import { SegmentedControl } from '@/ui/segmented-control';

import { useVitals, useVitalsStore } from './vitals-store';

const MeasurementControls = memo(function MeasurementControls() {
  const { t } = useTranslation('vitals');
  const sign = useVitals((state) => state.sign);
  const windowSeconds = useVitals(({ count }) => count.windowSeconds);
  const { selectSign, selectWindow } = useVitalsStore().getState();
  return (
    <View className="flex-row gap-2">
      <View className="flex-[2]">
        <SegmentedControl
          label={t('sign')}
          segments={VITAL_SIGNS.map((value) => ({
            value,
            label: t(`${value}.abbreviation`),
            accessibilityLabel: t(`${value}.name`),
          }))}
          selectedValue={sign}
          onSelect={selectSign}
        />
      </View>
      <View className="flex-[3]">
        <SegmentedControl
          label={t('window')}
          segments={WINDOWS_SECONDS.map((seconds) => ({
            value: String(seconds),
            label: formatQuantity(seconds, 's'),
            accessibilityLabel: t('seconds', { seconds }),
          }))}
          selectedValue={String(windowSeconds)}
          onSelect={(value) => selectWindow(Number(value))}
        />
      </View>
    </View>
  );
});

const PatientChips = memo(function PatientChips() {
  const { t } = useTranslation('vitals');
  const sign = useVitals((state) => state.sign);
  const ageGroup = useVitals((state) => state.ageGroup);
  const isAsleep = useVitals((state) => state.isAsleep);
  const { toggleAgeGroup, setIsAsleep } = useVitalsStore().getState();
  return (
    <>
      <ChipRow>
        {AGE_GROUPS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`ageGroups.${value}`)}
            isSelected={value === ageGroup}
            onPress={() => toggleAgeGroup(value)}
          />
        ))}
      </ChipRow>
      {ageGroup && hasSleepRange(sign, ageGroup) && (
        <SegmentedControl
          label={t('wakefulness')}
          segments={[
            { value: 'awake', label: t('awake') },
            { value: 'asleep', label: t('asleep') },
          ]}
          selectedValue={isAsleep ? 'asleep' : 'awake'}
          onSelect={(value) => setIsAsleep(value === 'asleep')}
        />
      )}
    </>
  );
});

/** Locked but still in place during a count, so that a stray tap changes nothing and nothing moves. */
export function CountOptions(): ReactNode {
  const isLocked = useVitals(({ count }) => count.status === 'counting');
  return (
    <View
      role="group"
      aria-disabled={isLocked}
      // On a phone the disabled state does not reach the children, which a screen reader could press.
      accessibilityElementsHidden={isLocked}
      importantForAccessibility={isLocked ? 'no-hide-descendants' : 'auto'}
      className={`gap-3 ${isLocked ? 'opacity-40' : ''}`}
      pointerEvents={isLocked ? 'none' : 'auto'}
    >
      <MeasurementControls />
      <PatientChips />
    </View>
  );
}
