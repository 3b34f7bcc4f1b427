import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clampValue } from '@/domain/numbers/arithmetic';
import { DAYS_PER_WEEK } from '@/domain/tools/gestational-age/calculation';
import { formatAge } from '@/domain/tools/gestational-age/strings';
import { MILESTONE_WEEKS } from '@/domain/tools/gestational-age/timeline';
import { Text } from '@/ui/text';

const { start, secondTrimester, thirdTrimester, dueDate, postTerm } = MILESTONE_WEEKS;

const TRIMESTERS = [
  { startWeeks: start, endWeeks: secondTrimester },
  { startWeeks: secondTrimester, endWeeks: thirdTrimester },
  { startWeeks: thirdTrimester, endWeeks: postTerm },
];

/** Keeps the centred age label inside the card at both ends of the bar. */
const LABEL_INSET_WEEKS = 4;

function getPercentage(weeks: number, startWeeks = start, endWeeks = postTerm): `${number}%` {
  return `${clampValue((weeks - startWeeks) / (endWeeks - startWeeks), 0, 1) * 100}%`;
}

/** The three trimesters from 0 to 42 weeks, filled up to ageDays, with a mark at the due date. */
export function TrimesterBar({ ageDays }: { ageDays: number }): ReactNode {
  const { t } = useTranslation('formulas');
  const ageWeeks = ageDays / DAYS_PER_WEEK;
  const labelWeeks = clampValue(ageWeeks, LABEL_INSET_WEEKS, postTerm - LABEL_INSET_WEEKS);
  const currentIndex = TRIMESTERS.findLastIndex(({ startWeeks }) => ageWeeks >= startWeeks);
  return (
    <View
      accessible
      role="img"
      aria-label={t('pregnancy.progress', { age: formatAge(ageDays), trimester: currentIndex + 1 })}
      className="mx-1"
    >
      <View className="-ml-12 mb-2 w-24 items-center" style={{ left: getPercentage(labelWeeks) }}>
        <View className="rounded-full bg-primary px-2.5 py-0.5">
          <Text size="caption" font="strong" color="onPrimary">
            {formatAge(ageDays)}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center">
        {TRIMESTERS.map(({ startWeeks, endWeeks }) => (
          <View
            key={startWeeks}
            className="mx-px h-3 flex-1 overflow-hidden rounded-full bg-figure"
          >
            <View
              className="h-3 bg-primary"
              style={{ width: getPercentage(ageWeeks, startWeeks, endWeeks) }}
            />
          </View>
        ))}
        <View
          className="absolute -ml-px h-5 w-0.5 rounded-full bg-control-border"
          style={{ left: getPercentage(dueDate) }}
        />
        <View
          className="absolute -ml-2.5 h-5 w-5 rounded-full border-4 border-primary bg-surface"
          style={{ left: getPercentage(ageWeeks) }}
        />
      </View>
      <View className="mt-2 flex-row">
        {TRIMESTERS.map(({ startWeeks }, index) => (
          <Text
            key={startWeeks}
            size="label"
            font={index === currentIndex ? 'strong' : 'regular'}
            color={index === currentIndex ? 'primary' : 'muted'}
            className="flex-1 text-center"
          >
            {t('pregnancy.trimester', { trimester: index + 1 })}
          </Text>
        ))}
        <Text
          size="label"
          color="muted"
          className="absolute -ml-5 w-10 text-center"
          style={{ left: getPercentage(dueDate) }}
        >
          {t('pregnancy.dueDate')}
        </Text>
      </View>
    </View>
  );
}
