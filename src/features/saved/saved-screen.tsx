import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedRecord } from '@/domain/saved/saved-record';
import { createRecordSearch } from '@/domain/saved/search-records';
import { CATALOGUE } from '@/features/catalogue/catalogue';
import { useAppStorage } from '@/features/shell/app-storage';
import { StorageBanner } from '@/features/shell/storage-banner';
import { useStoredQuery } from '@/features/shell/use-stored-query';
import type { Database } from '@/storage/database';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { TabTitle } from '@/ui/screen-header';
import { SearchField } from '@/ui/search-field';

import { FIRST_PAGE_SIZE, getPrefetchedPage } from './first-page';
import { listRecords } from './list-records';
import { ReadFailure } from './read-failure';
import { RecordList } from './record-list';

interface SearchProps {
  query: string;
  onClearQuery: () => void;
}

function Matches({
  records,
  query,
  onClearQuery,
}: SearchProps & { records: SavedRecord[] }): ReactNode {
  const { t } = useTranslation('saved');
  const searchRecords = useMemo(() => createRecordSearch(records, CATALOGUE), [records]);
  const matches = searchRecords(query);
  // The key starts each query's matches at the top of the list.
  if (matches.length > 0) return <RecordList key={query} records={matches} />;
  return (
    <ScreenScrollView>
      <EmptyState
        icon={SearchX}
        title={t('noMatchTitle')}
        message={t('noMatchMessage')}
        action={{ label: t('showAll'), onPress: onClearQuery }}
      />
    </ScreenScrollView>
  );
}

/** Searches every record, not only those that the list has loaded. */
function SearchResults(props: SearchProps): ReactNode {
  const [records, reloadRecords] = useStoredQuery(listRecords);
  if (records.status === 'pending') return null;
  if (records.status === 'failed') return <ReadFailure onRetry={reloadRecords} />;
  return <Matches records={records.data} {...props} />;
}

function SavedRecords(): ReactNode {
  const { t } = useTranslation(['saved', 'common']);
  const prefetchedPage = getPrefetchedPage(useAppStorage().database);
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const [records, reloadRecords] = useStoredQuery(
    useCallback((database: Database) => listRecords(database, limit), [limit]),
    prefetchedPage,
  );

  if (records.status === 'pending') return null;
  if (records.status === 'failed') return <ReadFailure onRetry={reloadRecords} />;
  if (records.data.length === 0) {
    // The search field is hidden here, and its query must not hide the next record that is saved.
    if (query !== '') setQuery('');
    return (
      <EmptyState
        icon={Bookmark}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('common:goHome'), onPress: () => router.navigate('/') }}
      />
    );
  }
  const hasMoreRecords = records.data.length === limit;
  return (
    <>
      <View className="px-margin pb-3">
        <SearchField placeholder={t('searchPlaceholder')} query={query} onChangeQuery={setQuery} />
      </View>
      {query.trim() === '' ? (
        <RecordList
          records={records.data}
          onEndReached={hasMoreRecords ? () => setLimit(limit * 2) : undefined}
        />
      ) : (
        <SearchResults query={query} onClearQuery={() => setQuery('')} />
      )}
    </>
  );
}

export function SavedScreen(): ReactNode {
  const { t } = useTranslation('saved');
  return (
    <Screen isTab>
      <TabTitle>{t('title')}</TabTitle>
      <StorageBanner className="px-margin" />
      <SavedRecords />
    </Screen>
  );
}
