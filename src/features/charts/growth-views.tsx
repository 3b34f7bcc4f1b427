import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateAge } from '@/domain/tools/growth/age';
import { usesReference2007 } from '@/domain/tools/growth/calculation';
import {
  buildGrowthChart,
  CURVE_SCALES,
  type CurveScale,
  selectAgeRange,
} from '@/domain/tools/growth/chart';
import { growthDefinition } from '@/domain/tools/growth/definition';
import { getMeasurementUnit } from '@/domain/tools/growth/inputs';
import type { ToolViews } from '@/features/tool/tool-views';
import { SegmentedControl } from '@/ui/segmented-control';

import { ReferenceChart } from './reference-chart';
import { useChartState } from './use-chart-state';
import { useScrollToChart } from './use-scroll-to-chart';

const ScaleControl = memo(function ScaleControl({
  scale,
  onSelect,
}: {
  scale: CurveScale;
  onSelect: (scale: CurveScale) => void;
}) {
  const { t } = useTranslation('charts');
  return (
    <SegmentedControl
      label={t('growth.scale')}
      segments={CURVE_SCALES.map((value) => ({ value, label: t(`growth.scales.${value}`) }))}
      selectedValue={scale}
      onSelect={onSelect}
    />
  );
});

function GrowthChart(): ReactNode {
  const { t } = useTranslation('charts');
  const [scale, setScale] = useState<CurveScale>('zScore');
  const { values, units, output } = useChartState(growthDefinition);
  const { indicator = 'weightForAge', sex } = values;
  const ageRange = selectAgeRange(indicator, calculateAge(values)?.days);
  const measurementUnit = getMeasurementUnit(indicator, units);
  const lengthUnit = getMeasurementUnit('lengthHeightForAge', units);
  const chart = useMemo(
    () =>
      buildGrowthChart({
        indicator,
        sex: sex ?? 'male',
        ageRange,
        scale,
        measurementUnit,
        lengthUnit,
      }),
    [indicator, sex, ageRange, scale, measurementUnit, lengthUnit],
  );
  useScrollToChart();
  return (
    <ReferenceChart
      title={t(
        usesReference2007(indicator, ageRange.min) ? 'growth.reference' : 'growth.standards',
      )}
      caption={sex && t(`sexes.${sex}`)}
      chart={chart}
      point={output}
      prompt={sex ? undefined : t('selectSex')}
    >
      <ScaleControl scale={scale} onSelect={setScale} />
    </ReferenceChart>
  );
}

export const growthViews: ToolViews = { fields: { chart: GrowthChart } };
