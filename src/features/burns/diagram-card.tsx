import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { loadBodyDrawings } from '@/data/burns/body-tables';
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

const CARD_PADDING = 8;
const MAX_FIGURE_WIDTH = 220;

/** The patient's side at the left and right edges of each view. */
const SIDE_KEYS = {
  front: ['rightInitial', 'leftInitial'],
  back: ['leftInitial', 'rightInitial'],
} as const;

function MarkedFigure({ view }: { view: keyof typeof SIDE_KEYS }): ReactNode {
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
        useWindowDimensions().width / 2 - SCREEN_MARGIN - CARD_PADDING,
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
      <View
        className="gap-2 pb-3"
        style={{ paddingHorizontal: CARD_PADDING, paddingTop: CARD_PADDING }}
      >
        <BrushControl />
        <View className="flex-row justify-center">
          {(['front', 'back'] as const).map((view) => (
            <View key={view} className="items-center">
              <View aria-hidden className="absolute left-2 right-2 top-3 flex-row justify-between">
                {SIDE_KEYS[view].map((sideKey) => (
                  <Text key={sideKey} size="label" font="strong" color="muted" className="px-2">
                    {t(sideKey)}
                  </Text>
                ))}
              </View>
              <MarkedFigure view={view} />
              <SectionLabel>{t(view)}</SectionLabel>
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
