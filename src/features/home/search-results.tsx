import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createCatalogueSearch } from '@/domain/search/search-catalogue';
import type { CatalogueEntry } from '@/features/catalogue/catalogue-entry';
import { EmptyState } from '@/ui/empty-state';
import { SectionLabel } from '@/ui/section-label';

import { EntryList } from './entry-list';

interface SearchResultsProps {
  entries: readonly CatalogueEntry[];
  query: string;
  onClearQuery: () => void;
}

export function SearchResults({ entries, query, onClearQuery }: SearchResultsProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const searchCatalogue = useMemo(() => createCatalogueSearch(entries), [entries]);
  const matches = searchCatalogue(query);

  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatchTitle')}
        message={t('noMatchMessage')}
        action={{ label: t('common:goHome'), onPress: onClearQuery }}
      />
    );
  }
  return (
    <>
      <SectionLabel className="mt-1">{t('resultCount', { count: matches.length })}</SectionLabel>
      <EntryList entries={matches} />
    </>
  );
}
