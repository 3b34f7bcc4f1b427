import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findEntry } from '@/features/catalogue/catalogue';
import { openEntry } from '@/features/catalogue/catalogue-entry';
import { usePreferences } from '@/features/shell/app-storage';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionLabel } from '@/ui/section-label';

export function RecentsRow(): ReactNode {
  const { t } = useTranslation('home');
  const entries = usePreferences(({ recentIds }) => recentIds).flatMap((id) => findEntry(id) ?? []);
  if (entries.length === 0) return null;
  return (
    <View role="group" aria-label={t('recents')} className="-mx-margin gap-3 px-margin">
      <SectionLabel className="mt-1">{t('recents')}</SectionLabel>
      <ChipRow>
        {entries.map((entry) => (
          <Chip key={entry.id} label={entry.shortTitle} onPress={() => openEntry(entry)} />
        ))}
      </ChipRow>
    </View>
  );
}
