import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDrugInitials, listDrugsByInitial } from '@/domain/lookups/drug-rows';
import { listChildren, openIcdRows } from '@/domain/lookups/icd-rows';
import type { LookupId, RowList } from '@/domain/lookups/lookup-row';
import { searchLookup } from '@/domain/lookups/search-lookup';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionLabel } from '@/ui/section-label';

import { QueryWordsContext } from './highlighted-text';
import { LookupList } from './lookup-list';
import { SearchSummary } from './search-summary';
import { SourceCredit } from './source-credit';

function listBrowsedRows(lookupId: LookupId, drugInitial: string): RowList {
  return lookupId === 'drugs'
    ? listDrugsByInitial(drugInitial)
    : listChildren(openIcdRows(lookupId));
}

interface DrugInitialsProps {
  initial: string;
  drugCount: number;
  onSelect: (initial: string) => void;
}

function DrugInitials({ initial, drugCount, onSelect }: DrugInitialsProps): ReactNode {
  const { t } = useTranslation('lookups');
  return (
    <>
      <ChipRow>
        {listDrugInitials().map((letter) => (
          <Chip
            key={letter}
            role="radio"
            label={letter}
            isSelected={letter === initial}
            onPress={() => onSelect(letter)}
          />
        ))}
      </ChipRow>
      <SectionLabel>{t('drugCount', { count: drugCount, initial })}</SectionLabel>
    </>
  );
}

interface LookupResultsProps {
  lookupId: LookupId;
  query: string;
  onChangeQuery: (query: string) => void;
}

/** Lists the matches of query or, while it is empty, the chapters or the drugs from A to Z. */
export const LookupResults = memo(function LookupResults({
  lookupId,
  query,
  onChangeQuery,
}: LookupResultsProps) {
  const { t } = useTranslation('lookups');
  const [initial, setInitial] = useState('A');
  const result = useMemo(
    () => (query === '' ? undefined : searchLookup(lookupId, query)),
    [lookupId, query],
  );
  const rows = useMemo(
    () => result ?? listBrowsedRows(lookupId, initial),
    [initial, lookupId, result],
  );

  const browseHeader =
    lookupId === 'drugs' ? (
      <DrugInitials initial={initial} drugCount={rows.rowCount} onSelect={setInitial} />
    ) : (
      <SectionLabel>{t('chapters')}</SectionLabel>
    );
  return (
    <QueryWordsContext value={result?.queryWords ?? []}>
      {result ? (
        <LookupList
          rows={rows}
          header={
            <SearchSummary lookupId={lookupId} result={result} onChangeQuery={onChangeQuery} />
          }
        />
      ) : (
        <LookupList
          rows={rows}
          header={browseHeader}
          footer={<SourceCredit lookupId={lookupId} />}
        />
      )}
    </QueryWordsContext>
  );
});
