import { formatNumber } from '@/domain/numbers/format-number';
import { buildResultConversionSteps } from '@/domain/tool/conversion-steps';
import type { FormulaStep, Step, TableStep } from '@/domain/tool/steps';

import { type Assessment, compareWithThreshold } from './assessment';
import { coversAge, ESCALATION_MARGIN_MG_DL, getThresholds } from './calculation';
import { describeRiskGroup, PHOTOTHERAPY_STRINGS, TREATMENT_STRINGS } from './strings';

const TABULATED_TREATMENTS = ['phototherapy', 'exchange'] as const;

function buildLookupStep({ riskGroup, ageHours }: Assessment): TableStep {
  const hours = [ageHours - 1, ageHours, ageHours + 1].filter(coversAge);
  return {
    kind: 'table',
    title: PHOTOTHERAPY_STRINGS.lookupStep,
    explanation: PHOTOTHERAPY_STRINGS.lookupExplanation,
    note: PHOTOTHERAPY_STRINGS.describeTable(describeRiskGroup(riskGroup)),
    cornerLabel: PHOTOTHERAPY_STRINGS.hours,
    columnLabels: TABULATED_TREATMENTS.map(
      (treatment) => TREATMENT_STRINGS[treatment].abbreviation,
    ),
    rows: hours.map((hour) => {
      const thresholds = getThresholds(riskGroup, hour);
      return {
        label: String(hour),
        cells: TABULATED_TREATMENTS.map((treatment) => formatNumber(thresholds[treatment], 1)),
      };
    }),
    selectedRowIndex: hours.indexOf(ageHours),
  };
}

function buildEscalationStep({ thresholds }: Assessment): FormulaStep {
  return {
    kind: 'formula',
    title: PHOTOTHERAPY_STRINGS.escalationStep,
    formula: `exchangeMgDl - ${ESCALATION_MARGIN_MG_DL}`,
    terms: {
      exchangeMgDl: { symbol: TREATMENT_STRINGS.exchange.abbreviation, value: thresholds.exchange },
    },
    result: { value: thresholds.escalation, decimals: 1, unit: 'mg/dL' },
  };
}

function buildThresholdConversionSteps({
  thresholds,
  comparedTreatment,
  unit,
}: Assessment): FormulaStep[] {
  const symbol = TREATMENT_STRINGS[comparedTreatment].abbreviation;
  return buildResultConversionSteps(
    PHOTOTHERAPY_STRINGS.threshold,
    { symbol, value: thresholds[comparedTreatment] },
    unit,
  );
}

function buildDifferenceStep(assessment: Assessment): FormulaStep {
  const { displayedBilirubin, comparedTreatment, unit } = assessment;
  const { threshold, difference } = compareWithThreshold(assessment, comparedTreatment);
  return {
    kind: 'formula',
    title: PHOTOTHERAPY_STRINGS.difference,
    explanation: PHOTOTHERAPY_STRINGS.differenceExplanation,
    formula: 'bilirubin - threshold',
    terms: {
      bilirubin: {
        symbol: PHOTOTHERAPY_STRINGS.bilirubin,
        value: displayedBilirubin,
        isInput: true,
      },
      threshold: { symbol: TREATMENT_STRINGS[comparedTreatment].abbreviation, value: threshold },
    },
    result: { value: difference, decimals: unit.decimals, unit: unit.label },
  };
}

export function buildPhototherapySteps(assessment: Assessment): Step[] {
  const steps: Step[] = [
    buildLookupStep(assessment),
    buildEscalationStep(assessment),
    ...buildThresholdConversionSteps(assessment),
    buildDifferenceStep(assessment),
  ];
  if (assessment.hasEncephalopathy) {
    steps.push({
      kind: 'text',
      title: PHOTOTHERAPY_STRINGS.encephalopathyTitle,
      explanation: PHOTOTHERAPY_STRINGS.encephalopathy,
    });
  }
  return steps;
}
