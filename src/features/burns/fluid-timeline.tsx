import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clampValue } from '@/domain/numbers/arithmetic';
import { formatQuantity } from '@/domain/numbers/format-number';
import {
  FIRST_PHASE_HOURS,
  type FluidPlan,
  RESUSCITATION_HOURS,
} from '@/domain/tools/burns/fluids';
import {
  getPlannedVolumeMl,
  type InfusionPeriod,
  listInfusionPeriods,
} from '@/domain/tools/burns/timeline';
import { Text } from '@/ui/text';

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;
const MIN_LABELLED_HEIGHT = 18;
const MIN_LABELLED_HOURS = 5.5;
/** Keeps a centred axis label inside the card at both ends of the axis. */
const LABEL_INSET_HOURS = 1.2;

const BAR_CLASSES = {
  elapsed: 'bg-neutral',
  firstPhase: 'bg-primary',
  secondPhase: 'bg-primary-tint',
};

function AxisLabel({
  hours,
  text,
  isEmphasized,
}: {
  hours: number;
  text: string;
  isEmphasized?: boolean;
}): ReactNode {
  const position =
    clampValue(hours, LABEL_INSET_HOURS, RESUSCITATION_HOURS - LABEL_INSET_HOURS) /
    RESUSCITATION_HOURS;
  return (
    <Text
      size="label"
      font={isEmphasized ? 'strong' : 'regular'}
      color={isEmphasized ? 'primary' : 'muted'}
      className="absolute -ml-7 w-14 text-center"
      style={{ left: `${position * 100}%` }}
    >
      {text}
    </Text>
  );
}

interface PeriodBarProps {
  period: InfusionPeriod;
  maxMlPerHour: number;
  volumeMl: number | undefined;
}

function PeriodBar({ period, maxMlPerHour, volumeMl }: PeriodBarProps): ReactNode {
  const { kind, durationHours, mlPerHour } = period;
  const height = clampValue(
    (mlPerHour / maxMlPerHour) * MAX_BAR_HEIGHT,
    MIN_BAR_HEIGHT,
    MAX_BAR_HEIGHT,
  );
  const fitsLabel = durationHours >= MIN_LABELLED_HOURS && height >= MIN_LABELLED_HEIGHT;
  return (
    <View className="px-px" style={{ width: `${(durationHours / RESUSCITATION_HOURS) * 100}%` }}>
      <View
        className={`items-center justify-center rounded-md ${BAR_CLASSES[kind]}`}
        style={{ height }}
      >
        {volumeMl !== undefined && fitsLabel && (
          <Text
            size="label"
            font="strong"
            color={kind === 'firstPhase' ? 'onPrimary' : 'text'}
            numberOfLines={1}
            // The bar does not grow with the font scale, and a truncated volume could be misread.
            maxFontSizeMultiplier={1}
          >
            {formatQuantity(volumeMl, 'mL')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Bars over the first 24 h: width is time and height is rate, so area is volume. */
export function FluidTimeline({ plan }: { plan: FluidPlan }): ReactNode {
  const { t } = useTranslation('burns');
  const periods = listInfusionPeriods(plan);
  if (periods.length === 0) return null;
  const maxMlPerHour = Math.max(
    ...periods.filter(({ kind }) => kind !== 'elapsed').map(({ mlPerHour }) => mlPerHour),
  );

  return (
    <View accessible role="img" aria-label={t('timeline.label')} className="mx-4 mt-1.5">
      <View className="h-5">
        <AxisLabel hours={plan.timeSinceBurnHours} text={t('timeline.now')} isEmphasized />
      </View>
      <View className="flex-row items-end pt-1.5">
        {periods.map((period) => (
          <PeriodBar
            key={period.kind}
            period={period}
            maxMlPerHour={maxMlPerHour}
            volumeMl={getPlannedVolumeMl(period, plan)}
          />
        ))}
        <View
          className="absolute bottom-0 top-0 -ml-[0.5px] w-px bg-primary"
          style={{ left: `${(plan.timeSinceBurnHours / RESUSCITATION_HOURS) * 100}%` }}
        />
      </View>
      <View className="mt-1 h-5">
        {[0, FIRST_PHASE_HOURS, RESUSCITATION_HOURS].map((hours) => (
          <AxisLabel key={hours} hours={hours} text={t('timeline.hours', { hours })} />
        ))}
      </View>
    </View>
  );
}
