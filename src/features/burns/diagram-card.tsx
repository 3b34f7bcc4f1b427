import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { type BodyView, loadBodyDrawings } from '@/data/burns/body-tables';
import { FIGURE_BY_AGE } from '@/domain/tools/burns/area';
import { useSessionState } from '@/features/tool/session-context';
import { Card, Divider } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/tokens';

import { BodyFigure } from './body-figure';
import { BrushControl } from './brush-control';
import { useAgeColumn, useMarkEditor, useMarks } from './mark-editor';
import { RegionList } from './region-list';

/** The width, in points, that each figure leaves free in its half of the card. */
const FIGURE_INSET = 16;
const MAX_FIGURE_WIDTH = 220;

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

function MarkedFigure({ view }: { view: BodyView }): ReactNode {
  const { t } = useTranslation('burns');
  const isEditing = useSessionState(({ activeKey }) => activeKey === 'marks');
  const selectedRegionId = useMarkEditor((editor) => editor.selectedRegionId);
  const drawings = loadBodyDrawings()[FIGURE_BY_AGE[useAgeColumn() ?? 'adult']];
  return (
    <BodyFigure
      label={t('diagramLabel', { view: t(view) })}
      view={view}
      drawing={drawings[view]}
      marks={useMarks()}
      selectedRegionId={isEditing ? selectedRegionId : undefined}
      width={Math.min(
        useWindowDimensions().width / 2 - SCREEN_MARGIN - FIGURE_INSET,
        MAX_FIGURE_WIDTH,
      )}
      onTapRegion={useMarkEditor(({ applyBrush }) => applyBrush)}
    />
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
              <MarkedFigure view={view} />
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
