import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueEntry } from '@/features/catalogue/catalogue-entry';
import { LOOKUP_ENTRIES } from '@/features/catalogue/lookup-entries';
import { Banner } from '@/ui/banner';
import { CardList } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { SectionLabel } from '@/ui/section-label';
import { useHasPainted } from '@/ui/use-has-painted';

import { EntryList } from './entry-list';

/** About as many rows as show above the keyboard. The rest mount a frame later. */
const FIRST_FRAME_ROW_COUNT = 4;

interface SearchResultsProps {
  matches: readonly CatalogueEntry[];
  query: string;
}

export function SearchResults({ matches, query }: SearchResultsProps): ReactNode {
  const { t } = useTranslation('home');
  const rowLimit = useHasPainted() ? undefined : FIRST_FRAME_ROW_COUNT;

  if (matches.length === 0) {
    return (
      <>
        <Banner
          severity="neutral"
          icon={SearchX}
          title={t('noMatchTitle')}
          text={t('noMatchMessage')}
        />
        <SectionLabel className="mt-1">{t('searchElsewhere')}</SectionLabel>
        <CardList>
          {LOOKUP_ENTRIES.map(({ id, icon, title, subtitle }) => (
            <ListRow
              key={id}
              icon={icon}
              title={title}
              subtitle={subtitle}
              onPress={() =>
                router.navigate({ pathname: '/lookups', params: { table: id, query } })
              }
            />
          ))}
        </CardList>
      </>
    );
  }
  return (
    <>
      <SectionLabel className="mt-1">{t('resultCount', { count: matches.length })}</SectionLabel>
      <EntryList entries={matches.slice(0, rowLimit)} />
    </>
  );
}
