import { router } from 'expo-router';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredQuery } from '@/features/shell/use-stored-query';
import type { Database } from '@/storage/database';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';

import { ReadFailure } from './read-failure';

interface RecordLoaderProps<StoredRecord> {
  id: string;
  /** Must be stable. */
  findRecord(database: Database, id: string): Promise<StoredRecord | null>;
  renderScreen(record: StoredRecord): ReactNode;
}

/** Reads a saved calculation or CPR log for renderScreen, or shows why it could not. */
export function RecordLoader<StoredRecord>({
  id,
  findRecord,
  renderScreen,
}: RecordLoaderProps<StoredRecord>): ReactNode {
  const { t } = useTranslation('saved');
  const [query, reloadRecord] = useStoredQuery(
    useCallback((database: Database) => findRecord(database, id), [findRecord, id]),
  );
  if (query.status === 'loaded' && query.data) return renderScreen(query.data);
  if (query.status === 'pending') return null;
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      {query.status === 'failed' ? (
        <ReadFailure onRetry={reloadRecord} />
      ) : (
        <EmptyState
          icon={BookmarkX}
          title={t('missingTitle')}
          message={t('missingMessage')}
          action={{ label: t('showAll'), onPress: () => router.dismissTo('/saved') }}
        />
      )}
    </Screen>
  );
}
