import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AxisRange, Chart } from '@/domain/curves/chart';
import { BILIRUBIN_UNITS, findUnit, type Unit } from '@/domain/numbers/units';
import type { RiskGroup } from '@/domain/tools/phototherapy/calculation';
import { buildPhototherapyChart, selectHourRange } from '@/domain/tools/phototherapy/chart';
import { phototherapyDefinition } from '@/domain/tools/phototherapy/definition';
import { getAgeHours, getRiskGroup } from '@/domain/tools/phototherapy/patient';
import { describeRiskGroup } from '@/domain/tools/phototherapy/strings';
import { ResultDetails } from '@/features/tool/result-sections';
import type { ToolViews } from '@/features/tool/tool-views';

import { ReferenceChart } from './reference-chart';
import { useChartState } from './use-chart-state';

/** Drawn faded, behind the prompt, until the form selects a risk group. */
const PLACEHOLDER_RISK_GROUP: RiskGroup = {
  gestationalAgeWeeks: 40,
  hasNeurotoxicityRiskFactor: false,
  isRisingDespitePhototherapy: false,
};

/** Memoizes on the fields of the risk group, which is a new object on every key press. */
function useThresholdChart(riskGroup: RiskGroup, hourRange: AxisRange, unit: Unit): Chart {
  const { gestationalAgeWeeks, hasNeurotoxicityRiskFactor, isRisingDespitePhototherapy } =
    riskGroup;
  return useMemo(
    () =>
      buildPhototherapyChart(
        { gestationalAgeWeeks, hasNeurotoxicityRiskFactor, isRisingDespitePhototherapy },
        hourRange,
        unit,
      ),
    [gestationalAgeWeeks, hasNeurotoxicityRiskFactor, isRisingDespitePhototherapy, hourRange, unit],
  );
}

function PhototherapyChart(): ReactNode {
  const { t } = useTranslation('charts');
  const { values, units, output } = useChartState(phototherapyDefinition);
  const riskGroup = getRiskGroup(values);
  const chart = useThresholdChart(
    riskGroup ?? PLACEHOLDER_RISK_GROUP,
    selectHourRange(getAgeHours(values)),
    findUnit(BILIRUBIN_UNITS, units.bilirubinMgDl),
  );
  // Even faded, the curves of a term baby would suggest thresholds far too high for a preterm one.
  if (values.gestationalWeeks === 'under35') return null;
  return (
    <ReferenceChart
      title={t('phototherapy.title')}
      caption={riskGroup && describeRiskGroup(riskGroup)}
      chart={chart}
      point={output}
      prompt={riskGroup ? undefined : t('phototherapy.selectRiskGroup')}
    />
  );
}

function PhototherapyOutput(): ReactNode {
  return (
    <>
      <PhototherapyChart />
      <ResultDetails />
    </>
  );
}

export const phototherapyViews: ToolViews = { Output: PhototherapyOutput };
