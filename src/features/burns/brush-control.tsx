import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DEPTH_LABELS } from '@/domain/tools/burns/strings';
import { Icon } from '@/ui/icon';
import { SegmentedControl } from '@/ui/segmented-control';

import { type Brush, useMarkEditor } from './mark-editor';

export function BrushControl(): ReactNode {
  const { t } = useTranslation('burns');
  return (
    <SegmentedControl<Brush>
      label={t('brush')}
      selectedValue={useMarkEditor(({ brush }) => brush)}
      onSelect={useMarkEditor(({ selectBrush }) => selectBrush)}
      segments={[
        {
          value: 'partialThickness',
          label: DEPTH_LABELS.partialThickness,
          marker: <View className="h-3 w-3 rounded bg-warning" />,
        },
        {
          value: 'fullThickness',
          label: DEPTH_LABELS.fullThickness,
          marker: <View className="h-3 w-3 rounded bg-critical" />,
        },
        {
          value: 'eraser',
          label: t('erase'),
          marker: <Icon glyph={Eraser} size={15} color="muted" />,
        },
      ]}
    />
  );
}
