import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { RowLabel } from '@/ui/row-label';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/tokens';
import { useHasPainted } from '@/ui/use-has-painted';
import { useIsShortScreen } from '@/ui/use-is-short-screen';

import { Legend } from './chart-overlays';
import { type ChartContent, ChartPlot } from './chart-plot';
import { formatYTitle } from './chart-text';

interface ReferenceChartProps extends ChartContent {
  title: string;
  caption?: string;
  /** A control that selects what the chart shows. */
  children?: ReactNode;
}

/** Equals the card's `px-3.5`. */
const CARD_PADDING = 14;
const PLOT_HEIGHTS = { short: 205, regular: 250 };

const AxisHeading = memo(function AxisHeading({
  title,
  showsHint,
}: {
  title: string;
  showsHint: boolean;
}) {
  const { t } = useTranslation('charts');
  return (
    <View className="flex-row items-center gap-1 pt-2.5">
      <Text size="label" color="muted" className="grow">
        {title}
      </Text>
      {showsHint && (
        <View aria-hidden className="flex-row items-center gap-1">
          <Icon glyph={MoveHorizontal} size={14} color="muted" />
          <Text size="label" color="muted">
            {t('dragHint')}
          </Text>
        </View>
      )}
    </View>
  );
});

/** A card of reference curves with the patient's point, as wide as the form. */
export function ReferenceChart({
  title,
  caption,
  children,
  ...content
}: ReferenceChartProps): ReactNode {
  const { chart, prompt } = content;
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CARD_PADDING);
  const height = useIsShortScreen() ? PLOT_HEIGHTS.short : PLOT_HEIGHTS.regular;
  const hasPainted = useHasPainted();
  return (
    <Card className="px-3.5 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <RowLabel label={title} caption={caption} />
        {children}
      </View>
      <AxisHeading title={formatYTitle(chart)} showsHint={!prompt} />
      <View style={{ height }}>
        {hasPainted && <ChartPlot {...content} width={width} height={height} />}
      </View>
      <Text size="label" color="muted" className="text-center">
        {chart.xAxis.title}
      </Text>
      <Legend curves={chart.curves} />
    </Card>
  );
}
