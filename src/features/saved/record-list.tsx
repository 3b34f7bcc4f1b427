import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { formatTime } from '@/domain/dates/date-text';
import { getDayStartMs, groupByDay, type SavedRecord } from '@/domain/saved/saved-record';
import { useServices } from '@/services/services-context';
import { Card } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

/** Clears the tab bar's raised button. */
const CONTENT_STYLE = { paddingBottom: 32 };
/** One screen of rows and headings. FlatList draws them in one pass, where FlashList measures first. */
const FIRST_FRAME_ITEM_COUNT = 8;

function formatDay(dayStartMs: number | null, nowMs: number, t: TFunction<'saved'>): string {
  if (dayStartMs === null) return t('day.unknown');
  const todayStartMs = getDayStartMs(nowMs);
  if (dayStartMs === todayStartMs) return t('day.today');
  if (dayStartMs === getDayStartMs(todayStartMs - 1)) return t('day.yesterday');
  const date = new Date(dayStartMs);
  return t('day.date', {
    day: date.getDate(),
    month: t('day.months', { returnObjects: true })[date.getMonth()] ?? '',
    year: date.getFullYear(),
  });
}

const RecordRow = memo(function RecordRow({
  href,
  title,
  valueText,
  remark,
  severity,
  note,
  createdAtMs,
}: SavedRecord) {
  const colors = useColors();
  return (
    <Card className="mx-margin mb-3">
      <Pressable
        role="button"
        onPress={() => router.navigate(href)}
        className="flex-row gap-3 py-3.5 pl-3 pr-4 active:bg-primary-soft"
      >
        <View className="w-1 rounded-full" style={{ backgroundColor: colors[severity] }} />
        <View className="flex-1">
          <View className="flex-row items-baseline gap-3">
            <Text size="row" font="strong" className="flex-1">
              {title}
            </Text>
            <Text size="caption" color="muted">
              {createdAtMs !== null && formatTime(new Date(createdAtMs))}
            </Text>
          </View>
          <Text color="muted">
            <Text font="monoStrong">{valueText}</Text>
            {remark && ` · ${remark}`}
          </Text>
          {note ? (
            <Text size="caption" color="muted" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
        </View>
      </Pressable>
    </Card>
  );
});

interface RecordListProps {
  records: readonly SavedRecord[];
  onEndReached?: () => void;
}

export function RecordList({ records, onEndReached }: RecordListProps): ReactNode {
  const { t } = useTranslation('saved');
  const nowMs = useServices().getNowMs();
  return (
    <View role="group" aria-label={t('listLabel')} className="flex-1">
      <FlatList
        data={groupByDay(records)}
        keyExtractor={(item) => ('href' in item ? item.href : String(item.dayStartMs))}
        renderItem={({ item }) =>
          'href' in item ? (
            <RecordRow {...item} />
          ) : (
            <SectionLabel className="px-margin pb-3 pt-1">
              {formatDay(item.dayStartMs, nowMs, t)}
            </SectionLabel>
          )
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        initialNumToRender={FIRST_FRAME_ITEM_COUNT}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={CONTENT_STYLE}
      />
    </View>
  );
}
