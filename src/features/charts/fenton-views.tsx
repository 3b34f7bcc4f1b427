import { memo, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FentonMeasure } from '@/data/curves/curve-tables';
import { FENTON_MEASURES } from '@/domain/tools/fenton/calculation';
import { buildFentonChart, selectWeekRange } from '@/domain/tools/fenton/chart';
import { fentonDefinition } from '@/domain/tools/fenton/definition';
import { fentonInputs, getMeasureUnit } from '@/domain/tools/fenton/inputs';
import type { ToolViews } from '@/features/tool/tool-views';
import { SegmentedControl } from '@/ui/segmented-control';

import { ReferenceChart } from './reference-chart';
import { useChartState } from './use-chart-state';
import { useScrollToChart } from './use-scroll-to-chart';

const MeasureControl = memo(function MeasureControl({
  measure,
  onSelect,
}: {
  measure: FentonMeasure;
  onSelect: (measure: FentonMeasure) => void;
}) {
  const { t } = useTranslation('charts');
  const segments = FENTON_MEASURES.map((value) => ({
    value,
    label: t(`fenton.measures.${value}`),
    accessibilityLabel: t('fenton.showMeasure', { measure: fentonInputs[value].label }),
  }));
  return (
    <View className="grow">
      <SegmentedControl
        label={t('fenton.measure')}
        segments={segments}
        selectedValue={measure}
        onSelect={onSelect}
      />
    </View>
  );
});

function FentonChart(): ReactNode {
  const { t } = useTranslation('charts');
  const [measure, setMeasure] = useState<FentonMeasure>('weightG');
  const { values, units, output } = useChartState(fentonDefinition);
  const { sex } = values;
  const weekRange = selectWeekRange(values.gestationalWeeks);
  const unit = getMeasureUnit(measure, units);
  const chart = useMemo(
    () => buildFentonChart(measure, sex ?? 'male', weekRange, unit),
    [measure, sex, weekRange, unit],
  );
  useScrollToChart();
  return (
    <ReferenceChart
      title={t('fenton.title')}
      caption={[sex && t(`sexes.${sex}`), t('fenton.citation')].filter(Boolean).join(' · ')}
      chart={chart}
      point={output?.[measure]}
      prompt={sex ? undefined : t('selectSex')}
    >
      <MeasureControl measure={measure} onSelect={setMeasure} />
    </ReferenceChart>
  );
}

export const fentonViews: ToolViews = { fields: { chart: FentonChart } };
