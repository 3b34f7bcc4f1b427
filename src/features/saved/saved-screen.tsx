import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatDate } from '@/domain/dates/date-text';
import { findEntry } from '@/features/catalogue/catalogue';
import { useStoredQuery } from '@/features/shell/use-stored-query';
import { type CalculationSummary, listCalculationSummaries } from '@/storage/saved-calculations';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { TabTitle } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

function SavedRow({
  id,
  toolId,
  resultLabel,
  band,
  severity,
  note,
  createdAt,
}: CalculationSummary): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/tool/${toolId}?saved=${id}`)}
      className="px-margin pb-3 active:opacity-70"
    >
      <Card className="flex-row gap-3 p-3.5">
        <View className="w-1 rounded-full" style={{ backgroundColor: colors[severity] }} />
        <View className="flex-1">
          <Text size="row" font="strong">
            {findEntry(toolId)?.title ?? toolId}
          </Text>
          <Text color="muted">
            <Text font="monoStrong">{resultLabel}</Text>
            {band && ` · ${band}`}
          </Text>
          {note ? (
            <Text size="caption" color="muted" numberOfLines={2}>
              {note}
            </Text>
          ) : null}
        </View>
        <Text size="caption" color="muted">
          {formatDate(new Date(createdAt))}
        </Text>
      </Card>
    </Pressable>
  );
}

export function SavedScreen(): ReactNode {
  const { t } = useTranslation(['saved', 'common']);
  const [query, reloadSummaries] = useStoredQuery(listCalculationSummaries);
  return (
    <Screen isTab>
      <TabTitle>{t('title')}</TabTitle>
      {query.status === 'failed' && (
        <EmptyState
          icon={DatabaseZap}
          title={t('loadFailedTitle')}
          message={t('loadFailedMessage')}
          action={{ label: t('common:retry'), onPress: reloadSummaries }}
        />
      )}
      {query.status === 'loaded' && query.data.length === 0 && (
        <EmptyState
          icon={Bookmark}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('common:goHome'), onPress: () => router.navigate('/') }}
        />
      )}
      {query.status === 'loaded' && query.data.length > 0 && (
        <FlashList data={query.data} renderItem={({ item }) => <SavedRow {...item} />} />
      )}
    </Screen>
  );
}
