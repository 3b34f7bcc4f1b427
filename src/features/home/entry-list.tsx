import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { type CatalogueEntry, openEntry } from '@/features/catalogue/catalogue-entry';
import { usePreferences } from '@/features/shell/app-storage';
import { CardList } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

const EntryRow = memo(function EntryRow({ entry, tag }: { entry: CatalogueEntry; tag?: string }) {
  return (
    <ListRow
      icon={entry.icon}
      title={entry.title}
      subtitle={entry.subtitle}
      tag={tag}
      onPress={() => openEntry(entry)}
    />
  );
});

export const EntryList = memo(function EntryList({
  entries,
}: {
  entries: readonly CatalogueEntry[];
}) {
  const { t } = useTranslation('home');
  const gfrDefault = usePreferences(({ settings }) => settings.gfrDefault);
  return (
    <CardList>
      {entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          tag={entry.id === gfrDefault ? t('defaultTool') : undefined}
        />
      ))}
    </CardList>
  );
});
