import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createCatalogueSearch } from '@/domain/search/search-catalogue';
import { CATALOGUE } from '@/features/catalogue/catalogue';
import type { CatalogueEntry } from '@/features/catalogue/catalogue-entry';
import { usePrefetchFirstPage } from '@/features/saved/first-page';
import { usePreferences } from '@/features/shell/app-storage';
import { StorageBanner } from '@/features/shell/storage-banner';
import { Logo } from '@/ui/logo';
import { Screen, ScreenScrollView } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

import { CategoryBrowser } from './category-browser';
import { FavouritesGrid } from './favourites-grid';
import { RecentsRow } from './recents-row';
import { SearchResults } from './search-results';

const Brand = memo(function Brand() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2.5">
      <Logo size={36} />
      <Text role="heading" size="title" font="display" color="primary">
        {t('appName')}
      </Text>
    </View>
  );
});

const Overview = memo(function Overview({ entries }: { entries: readonly CatalogueEntry[] }) {
  const { t } = useTranslation('home');
  return (
    <ScreenScrollView>
      <StorageBanner />
      <SectionLabel className="mt-1">{t('favourites')}</SectionLabel>
      <FavouritesGrid />
      <RecentsRow />
      <CategoryBrowser entries={entries} />
    </ScreenScrollView>
  );
});

function SearchableCatalogue(): ReactNode {
  const { t } = useTranslation('home');
  const [query, setQuery] = useState('');
  const gfrDefault = usePreferences(({ settings }) => settings.gfrDefault);
  const entries = useMemo(
    () => [
      ...CATALOGUE.filter(({ id }) => id === gfrDefault),
      ...CATALOGUE.filter(({ id }) => id !== gfrDefault),
    ],
    [gfrDefault],
  );
  const searchCatalogue = useMemo(() => createCatalogueSearch(entries), [entries]);
  const isSearching = query.trim() !== '';

  return (
    <>
      <View className="gap-3.5 px-margin pb-3 pt-3">
        <Brand />
        <SearchField placeholder={t('searchPlaceholder')} query={query} onChangeQuery={setQuery} />
      </View>
      {/* Hidden and not unmounted, so that neither the first key nor clearing renders its rows. */}
      <View className={isSearching ? 'hidden' : 'flex-1'}>
        <Overview entries={entries} />
      </View>
      {isSearching && (
        <ScreenScrollView>
          <SearchResults matches={searchCatalogue(query)} query={query} />
        </ScreenScrollView>
      )}
    </>
  );
}

export function HomeScreen(): ReactNode {
  usePrefetchFirstPage();
  return (
    <Screen isTab>
      <SearchableCatalogue />
    </Screen>
  );
}
