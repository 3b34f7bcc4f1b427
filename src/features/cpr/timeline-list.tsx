import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { type CodeLog, isUserEvent } from '@/domain/cpr/code-log';
import { formatDuration } from '@/domain/cpr/duration';
import { formatClockTime } from '@/domain/cpr/report';
import { buildTimeline, type TimelineEntry } from '@/domain/cpr/timeline';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/tokens';

const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 };

const DOT_CLASSES = {
  start: 'bg-critical',
  rearrest: 'bg-critical',
  shock: 'bg-warning',
  adrenaline: 'bg-primary',
  amiodarone: 'bg-primary',
  rosc: 'bg-normal',
  note: 'bg-neutral',
  cycleEnd: 'bg-border',
  abandoned: 'bg-border',
};

interface TimelineRowProps {
  entry: TimelineEntry;
  startedAtMs: number;
  isFirst: boolean;
  isLast: boolean;
}

function TimelineRow({ entry, startedAtMs, isFirst, isLast }: TimelineRowProps): ReactNode {
  const { event, elapsedMs, label } = entry;
  const isAutomatic = event !== null && !isUserEvent(event);
  return (
    <View
      accessible
      className={`flex-row items-center gap-3 bg-surface px-4 ${isFirst ? 'rounded-t-card pt-1.5' : ''} ${isLast ? 'rounded-b-card pb-1.5' : ''}`}
    >
      <Text size="caption" font="mono" color="muted">
        {formatClockTime(startedAtMs + elapsedMs)}
      </Text>
      <View className="items-center self-stretch">
        <View className={`w-0.5 flex-1 ${isFirst ? 'bg-surface' : 'bg-border'}`} />
        <View className={`h-2.5 w-2.5 rounded-full ${DOT_CLASSES[event?.type ?? 'start']}`} />
        <View className={`w-0.5 flex-1 ${isLast ? 'bg-surface' : 'bg-border'}`} />
      </View>
      <Text
        size="caption"
        font={isAutomatic || event?.type === 'note' ? 'regular' : 'strong'}
        color={isAutomatic ? 'muted' : 'text'}
        className="flex-1 py-3"
      >
        {label}
      </Text>
      <Text size="caption" font="monoStrong" color={isAutomatic ? 'muted' : 'text'}>
        {formatDuration(elapsedMs)}
      </Text>
    </View>
  );
}

/** Every entry of log in clock and elapsed time, oldest first, under header. */
export function TimelineList({ log, header }: { log: CodeLog; header?: ReactElement }): ReactNode {
  const entries = useMemo(() => buildTimeline(log.events), [log.events]);
  return (
    <FlashList
      data={entries}
      ListHeaderComponent={header}
      contentContainerStyle={CONTENT_STYLE}
      renderItem={({ item, index }) => (
        <TimelineRow
          entry={item}
          startedAtMs={log.startedAtMs}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
    />
  );
}
