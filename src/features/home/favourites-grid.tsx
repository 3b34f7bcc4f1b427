import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { findEntry } from '@/features/catalogue/catalogue';
import { openEntry } from '@/features/catalogue/catalogue-entry';
import { usePreferences } from '@/features/shell/app-storage';
import { Card } from '@/ui/card';
import { Icon, IconTile } from '@/ui/icon';
import { ScalePressable } from '@/ui/scale-pressable';
import { Text } from '@/ui/text';
import { useFontScale } from '@/ui/use-font-scale';

/** On a narrower screen, half a row cuts the longest titles at the body size. */
const MIN_BODY_TITLE_SCREEN_WIDTH = 390;

export function FavouritesGrid(): ReactNode {
  const { t } = useTranslation('home');
  const entries = usePreferences(({ favouriteIds }) => favouriteIds).flatMap(
    (id) => findEntry(id) ?? [],
  );

  const hasTwoColumns = useFontScale() <= 1;
  const isCompact = useWindowDimensions().width < MIN_BODY_TITLE_SCREEN_WIDTH && hasTwoColumns;

  if (entries.length === 0) {
    return (
      <View className="min-h-14 flex-row items-center gap-3 rounded-card border border-dashed border-control-border px-4 py-2.5">
        <Icon glyph={Star} color="primary" />
        <Text size="caption" color="muted" className="max-w-[236px] flex-1">
          {t('favouritesEmpty')}
        </Text>
      </View>
    );
  }
  return (
    <View role="group" aria-label={t('favourites')} className="-m-1 flex-row flex-wrap">
      {entries.map((entry) => (
        <ScalePressable
          key={entry.id}
          onPress={() => openEntry(entry)}
          className={`p-1 ${hasTwoColumns ? 'w-1/2' : 'w-full'}`}
        >
          <Card className="min-h-16 grow flex-row items-center gap-2 py-2 pl-2.5 pr-1">
            <IconTile glyph={entry.icon} />
            <View className="flex-1">
              <Text
                size={isCompact ? 'caption' : 'body'}
                font="strong"
                numberOfLines={1}
                className="tracking-[-0.2px]"
              >
                {entry.shortTitle}
              </Text>
              <Text size={isCompact ? 'label' : 'caption'} color="muted" numberOfLines={1}>
                {entry.shortSubtitle}
              </Text>
            </View>
          </Card>
        </ScalePressable>
      ))}
    </View>
  );
}
