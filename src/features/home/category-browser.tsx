import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES, type Category } from '@/domain/tool/summary';
import type { CatalogueEntry } from '@/features/catalogue/catalogue-entry';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { useHasPainted } from '@/ui/use-has-painted';

import { EntryList } from './entry-list';

const FIRST_FRAME_GROUP_COUNT = 3;

interface EntryGroup {
  category: Category;
  entries: CatalogueEntry[];
}

function groupEntries(
  entries: readonly CatalogueEntry[],
  selectedCategory: Category | undefined,
): EntryGroup[] {
  if (selectedCategory) {
    return [
      {
        category: selectedCategory,
        entries: entries.filter(({ categories }) => categories.includes(selectedCategory)),
      },
    ];
  }
  return CATEGORIES.map((category) => ({
    category,
    entries: entries.filter(({ categories }) => categories[0] === category),
  })).filter((group) => group.entries.length > 0);
}

export function CategoryBrowser({ entries }: { entries: readonly CatalogueEntry[] }): ReactNode {
  const { t } = useTranslation('home');
  const [selectedCategory, setSelectedCategory] = useState<Category>();
  const groupLimit = useHasPainted() ? undefined : FIRST_FRAME_GROUP_COUNT;
  const usedCategories = CATEGORIES.filter((category) =>
    entries.some(({ categories }) => categories.includes(category)),
  );

  return (
    <>
      <SectionLabel className="mt-1">{t('categoriesTitle')}</SectionLabel>
      <ChipRow>
        {[undefined, ...usedCategories].map((category) => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={t(category ? `categories.${category}` : 'allCategories')}
            isSelected={category === selectedCategory}
            onPress={() => setSelectedCategory(category)}
          />
        ))}
      </ChipRow>
      {groupEntries(entries, selectedCategory)
        .slice(0, groupLimit)
        .map((group) => (
          <Fragment key={group.category}>
            <Text role="heading" font="strong" className="-mb-1 mt-1">
              {t(`categories.${group.category}`)}
              <Text color="muted">{` · ${group.entries.length}`}</Text>
            </Text>
            <EntryList entries={group.entries} />
          </Fragment>
        ))}
    </>
  );
}
