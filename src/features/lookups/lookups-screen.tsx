import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LOOKUP_IDS, type LookupId } from '@/domain/lookups/lookup-row';
import { FavouriteButton } from '@/features/catalogue/favourite-button';
import { useRecordOpen } from '@/features/catalogue/use-record-open';
import { Screen } from '@/ui/screen';
import { TabTitle } from '@/ui/screen-header';
import { SearchField } from '@/ui/search-field';
import { SegmentedControl } from '@/ui/segmented-control';

import { LookupResults } from './lookup-results';
import { useLookupState } from './use-lookup-state';

interface TableHeaderProps {
  lookupId: LookupId;
  onSelect: (lookupId: LookupId) => void;
}

const TableHeader = memo(function TableHeader({ lookupId, onSelect }: TableHeaderProps) {
  const { t } = useTranslation('lookups');
  useRecordOpen(lookupId);
  return (
    <>
      <View className="flex-row items-center justify-between pr-2">
        <TabTitle>{t('title')}</TabTitle>
        <FavouriteButton toolId={lookupId} />
      </View>
      <View className="px-margin">
        <SegmentedControl
          label={t('table')}
          segments={LOOKUP_IDS.map((value) => ({ value, label: t(`tables.${value}`) }))}
          selectedValue={lookupId}
          onSelect={onSelect}
        />
      </View>
    </>
  );
});

function LookupSearch(): ReactNode {
  const { t } = useTranslation('lookups');
  const { lookupId, query, setLookupId, setQuery } = useLookupState();
  return (
    <>
      <TableHeader lookupId={lookupId} onSelect={setLookupId} />
      <View className="px-margin py-3">
        <SearchField
          placeholder={t(`placeholders.${lookupId}`)}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <View role="group" aria-label={t('results')} className="flex-1">
        <LookupResults lookupId={lookupId} query={query.trim()} onChangeQuery={setQuery} />
      </View>
    </>
  );
}

export function LookupsScreen(): ReactNode {
  return (
    <Screen isTab>
      <LookupSearch />
    </Screen>
  );
}
