import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listDrugInitials, listDrugsByInitial } from '@/domain/lookups/drug-rows';
import { listChildren, openIcdRows } from '@/domain/lookups/icd-rows';
import type { LookupId, RowList } from '@/domain/lookups/lookup-row';
import { searchLookup } from '@/domain/lookups/search-lookup';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionLabel } from '@/ui/section-label';

import { LookupList } from './lookup-list';
import { SearchSummary } from './search-summary';
import { SourceCredit } from './source-credit';

function listBrowsedRows(lookupId: LookupId, drugInitial: string): RowList {
  return lookupId === 'drugs'
    ? listDrugsByInitial(drugInitial)
    : listChildren(openIcdRows(lookupId));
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

  if (result) {
    const summary = (
      <SearchSummary lookupId={lookupId} result={result} onChangeQuery={onChangeQuery} />
    );
    return <LookupList rows={rows} queryWords={result.queryWords} header={summary} />;
  }
  const header =
    lookupId === 'drugs' ? (
      <>
        <ChipRow>
          {listDrugInitials().map((letter) => (
            <Chip
              key={letter}
              role="radio"
              label={letter}
              isSelected={letter === initial}
              onPress={() => setInitial(letter)}
            />
          ))}
        </ChipRow>
        <SectionLabel>{t('drugCount', { count: rows.rowCount, initial })}</SectionLabel>
      </>
    ) : (
      <SectionLabel>{t('chapters')}</SectionLabel>
    );
  return <LookupList rows={rows} header={header} footer={<SourceCredit lookupId={lookupId} />} />;
});
