import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type BodyRegion, loadBodyRegions } from '@/data/burns/body-tables';
import { formatQuantity } from '@/domain/numbers/format-number';
import { removeFloatError } from '@/domain/numbers/rounding';
import {
  BURN_DEPTHS,
  type BurnMarks,
  getRegionMark,
  type RegionMark,
} from '@/domain/tools/burns/marks';
import {
  DEPTH_LABELS,
  describeFraction,
  describeMark,
  describeRegion,
} from '@/domain/tools/burns/strings';
import { useToolSession } from '@/features/tool/session-context';
import { IconButton } from '@/ui/button';
import { RowLabel } from '@/ui/row-label';
import { useBottomPadding } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { SHADOWS } from '@/ui/tokens';
import { useBackPress } from '@/ui/use-back-press';

import { useAgeColumn, useCanUndo, useMarkEditor, useMarks } from './mark-editor';
import { TypedFraction } from './typed-fraction';

const PRESET_FRACTIONS = [0.25, 0.5, 0.75, 1];
const TYPED_SEGMENT = 'typed';

function RegionSummary({ region, mark }: { region: BodyRegion; mark: RegionMark }): ReactNode {
  const { t } = useTranslation('burns');
  const ageColumn = useAgeColumn();

  function describeShares(regionPercent: number): string {
    return BURN_DEPTHS.filter((depth) => mark[depth] > 0)
      .map((depth) =>
        t('burnedShare', {
          depth: DEPTH_LABELS[depth],
          fraction: describeFraction(mark[depth]),
          regionPercent: formatQuantity(regionPercent, '%', 2),
          burnedPercent: formatQuantity(mark[depth] * regionPercent, '%', 2),
        }),
      )
      .join('\n');
  }

  const markText = ageColumn ? describeShares(region.percentByAge[ageColumn]) : describeMark(mark);
  return <RowLabel label={describeRegion(region)} caption={markText || t('unmarked')} />;
}

const PanelActions = memo(function PanelActions({ canUndo }: { canUndo: boolean }) {
  const { t } = useTranslation(['burns', 'common']);
  const session = useToolSession();
  const undoChange = useMarkEditor((editor) => editor.undoChange);
  return (
    <>
      <IconButton
        icon={Undo2}
        label={t('common:undo')}
        color="primary"
        isOutlined
        isDisabled={!canUndo}
        onPress={undoChange}
      />
      <IconButton
        icon={Check}
        label={t('closePanel')}
        color="primary"
        isOutlined
        onPress={session.deactivateInput}
      />
    </>
  );
});

interface PanelProps {
  selectedRegionId: string | undefined;
  marks: BurnMarks;
  canUndo: boolean;
}

const Panel = memo(function Panel({ selectedRegionId, marks, canUndo }: PanelProps) {
  const { t } = useTranslation('burns');
  const paddingBottom = useBottomPadding();
  const brush = useMarkEditor((editor) => editor.brush);
  const setFraction = useMarkEditor((editor) => editor.setFraction);
  const [typedRegionId, setTypedRegionId] = useState<string>();

  const region = loadBodyRegions().find(({ id }) => id === selectedRegionId);
  if (!region) return null;
  const mark = getRegionMark(marks, region.id);
  const fraction = brush === 'eraser' ? 0 : mark[brush];

  return (
    <View
      className="rounded-t-sheet border-t border-border bg-surface pt-3"
      style={{ boxShadow: SHADOWS.sheet }}
    >
      {brush !== 'eraser' && typedRegionId === region.id ? (
        <TypedFraction
          regionName={describeRegion(region)}
          onCancel={() => setTypedRegionId(undefined)}
          onSubmitPercent={(percent) => {
            setFraction(region.id, brush, removeFloatError(percent / 100));
            setTypedRegionId(undefined);
          }}
        />
      ) : (
        <View className="gap-2.5 px-margin" style={{ paddingBottom }}>
          <View className="flex-row items-center gap-1.5">
            <RegionSummary region={region} mark={mark} />
            <PanelActions canUndo={canUndo} />
          </View>
          {brush !== 'eraser' && (
            <SegmentedControl
              label={t('fraction')}
              segments={[
                ...PRESET_FRACTIONS.map((preset) => ({
                  value: String(preset),
                  label: preset === 1 ? t('whole') : describeFraction(preset),
                })),
                { value: TYPED_SEGMENT, label: t('other') },
              ]}
              selectedValue={
                fraction === 0 || PRESET_FRACTIONS.includes(fraction)
                  ? String(fraction)
                  : TYPED_SEGMENT
              }
              onSelect={(value) =>
                value === TYPED_SEGMENT
                  ? setTypedRegionId(region.id)
                  : setFraction(region.id, brush, Number(value))
              }
            />
          )}
        </View>
      )}
    </View>
  );
});

/** Takes the place of the action bar to edit the last region tapped, one frame after the diagram. */
export function RegionPanel(): ReactNode {
  useBackPress(useToolSession().deactivateInput);
  return (
    <Panel
      selectedRegionId={useDeferredValue(useMarkEditor((editor) => editor.selectedRegionId))}
      marks={useDeferredValue(useMarks())}
      canUndo={useDeferredValue(useCanUndo())}
    />
  );
}
