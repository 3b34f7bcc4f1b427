import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BodyView } from '@/data/burns/body-tables';
import { Card, Divider } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

import { BodyFigure } from './body-figure';
import { BrushControl } from './brush-control';
import { RegionList } from './region-list';

/** The patient's sides, on either side of the head. The front view mirrors them. */
function SideInitials({ view }: { view: BodyView }): ReactNode {
  const { t } = useTranslation('burns');
  const directionClass = view === 'front' ? 'flex-row-reverse' : 'flex-row';
  return (
    <View aria-hidden className={`absolute left-6 right-6 top-9 justify-between ${directionClass}`}>
      <SectionLabel>{t('leftInitial')}</SectionLabel>
      <SectionLabel>{t('rightInitial')}</SectionLabel>
    </View>
  );
}

export function DiagramCard(): ReactNode {
  const { t } = useTranslation('burns');
  return (
    <Card>
      <View className="gap-2 p-2 pb-3">
        <BrushControl />
        <View className="flex-row justify-around">
          {(['front', 'back'] as const).map((view) => (
            <View key={view}>
              <SectionLabel className="text-center">{t(view)}</SectionLabel>
              <SideInitials view={view} />
              <BodyFigure view={view} />
            </View>
          ))}
        </View>
        <Text size="caption" color="muted" className="text-center">
          {t('instruction')}
        </Text>
      </View>
      <Divider />
      <RegionList />
    </Card>
  );
}
