import Pill from 'lucide-react-native/icons/pill';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LookupId } from '@/domain/lookups/lookup-row';
import { type LookupResult, MAX_QUERY_LENGTH } from '@/domain/lookups/search-lookup';
import { formatNumber } from '@/domain/numbers/format-number';
import { Banner } from '@/ui/banner';
import { CardList } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { SectionLabel } from '@/ui/section-label';

interface SearchSummaryProps {
  lookupId: LookupId;
  result: LookupResult;
  onChangeQuery: (query: string) => void;
}

function NoResults({ lookupId, result, onChangeQuery }: SearchSummaryProps): ReactNode {
  const { t } = useTranslation('lookups');
  const { suggestions, rejection } = result;
  if (suggestions) {
    return (
      <>
        <Banner severity="warning" title={t('suggestionsTitle')} text={t('suggestionsMessage')} />
        <CardList>
          {suggestions.map((query) => (
            <ListRow key={query} icon={Pill} title={query} onPress={() => onChangeQuery(query)} />
          ))}
        </CardList>
      </>
    );
  }
  const hint = t(lookupId === 'drugs' ? 'noMatch.drugs' : 'noMatch.icd');
  return (
    <EmptyState
      icon={SearchX}
      title={t(`${rejection ?? 'noMatch'}.title`)}
      message={rejection ? t(`${rejection}.message`, { max: MAX_QUERY_LENGTH }) : hint}
      action={{ label: t(`browse.${lookupId}`), onPress: () => onChangeQuery('') }}
    />
  );
}

/** Says what a search found, and how it read the query if not literally. */
export function SearchSummary(props: SearchSummaryProps): ReactNode {
  const { t } = useTranslation('lookups');
  const { rowCount, correctedWord, ignoredWords = [], readRow } = props.result;
  if (rowCount === 0) return <NoResults {...props} />;
  const isDrug = props.lookupId === 'drugs';
  return (
    <>
      {correctedWord ? (
        <Banner
          severity={isDrug ? 'warning' : 'neutral'}
          title={isDrug ? t('correctedDrugTitle') : undefined}
          text={t('corrected', { word: correctedWord })}
        />
      ) : null}
      {ignoredWords.length > 0 && (
        <Banner severity="neutral" text={t('ignoredWords', { words: ignoredWords.join(' ') })} />
      )}
      {readRow(0).alias?.kind === 'equivalent' && (
        <Banner severity="neutral" text={t('equivalentsNotice')} />
      )}
      <SectionLabel>
        {t('resultCount', { count: rowCount, countText: formatNumber(rowCount) })}
      </SectionLabel>
    </>
  );
}
