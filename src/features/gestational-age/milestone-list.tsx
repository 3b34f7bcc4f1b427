import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '@/domain/dates/date-text';
import type { Milestone, PregnancyTimeline } from '@/domain/tools/gestational-age/timeline';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

/** Half of the line that leads to destination. Without a destination it only takes up the space. */
function Connector({ destination }: { destination: Milestone | undefined }): ReactNode {
  if (!destination) return <View className="flex-1" />;
  return <View className={`w-0.5 flex-1 ${destination.isReached ? 'bg-primary' : 'bg-figure'}`} />;
}

function MilestoneDot({ isReached }: { isReached: boolean }): ReactNode {
  if (!isReached)
    return <View className="h-5 w-5 rounded-full border-2 border-control-border bg-surface" />;
  return (
    <View className="h-5 w-5 items-center justify-center rounded-full bg-primary">
      <Icon glyph={Check} size={13} color="onPrimary" />
    </View>
  );
}

export function MilestoneList({ timeline }: { timeline: PregnancyTimeline }): ReactNode {
  const { t } = useTranslation('formulas');
  const { milestones, source } = timeline;
  return (
    <View className="-mx-2 -mb-2">
      {milestones.map((milestone, index) => {
        const { id, weeks, date, isReached } = milestone;
        const isDueDate = id === 'dueDate';
        return (
          <View
            key={id}
            accessible
            className={`flex-row items-center gap-3 rounded-tile px-2.5 ${isDueDate ? 'bg-primary-soft' : ''}`}
          >
            <View className="items-center self-stretch">
              <Connector destination={index > 0 ? milestone : undefined} />
              <MilestoneDot isReached={isReached} />
              <Connector destination={milestones[index + 1]} />
            </View>
            <View className="flex-1 py-1.5">
              <Text font="strong" color={isDueDate ? 'primary' : 'text'}>
                {t(`pregnancy.milestones.${id}`)}
              </Text>
              <Text size="caption" color="muted">
                {id === 'start'
                  ? t(`pregnancy.startCaptions.${source}`)
                  : t('pregnancy.weeks', { weeks })}
              </Text>
            </View>
            <Text font={isDueDate ? 'monoStrong' : 'mono'} color={isDueDate ? 'primary' : 'text'}>
              {formatDate(date)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
