import { sumValues } from '@/domain/numbers/arithmetic';
import { formatQuantity } from '@/domain/numbers/format-number';
import type { Step, SumStep } from '@/domain/tool/steps';

import {
  hasMeasurement,
  mapMeasured,
  MAX_POINTS,
  ORGAN_SYSTEMS,
  type OrganSystem,
  type PhoenixPatient,
  type PhoenixScore,
  SYSTEM_VARIABLES,
  type Variable,
} from './calculation';
import { buildPressureSteps, buildRespiratorySteps } from './measurement-steps';
import { PHOENIX_STRINGS, SYSTEM_LABELS, VARIABLE_LABELS } from './strings';

const RULES = {
  vasoactiveDrugs: { condition: 'uma (+1) ou mais (+2)', maxPoints: 2 },
  lactate: { condition: '≥\u00A05 (+1) ou ≥\u00A011\u00A0mmol/L (+2)', maxPoints: 2 },
  meanArterialPressure: { condition: 'baixa para a idade', maxPoints: 2 },
  platelets: { condition: '<\u00A0100.000/mm³', maxPoints: 1 },
  inr: { condition: '>\u00A01,3', maxPoints: 1 },
  dDimer: { condition: '>\u00A02\u00A0mg/L FEU', maxPoints: 1 },
  fibrinogen: { condition: '<\u00A0100\u00A0mg/dL', maxPoints: 1 },
  glasgow: { condition: '≤\u00A010', maxPoints: 1 },
  pupils: { condition: 'ambas fixas', maxPoints: 2 },
};

type ValueTexts = Record<keyof typeof RULES, string | undefined>;

function formatValues(patient: PhoenixPatient, score: PhoenixScore): ValueTexts {
  const formatValue = (value: number | undefined, unit = '', decimals = 3): string | undefined =>
    mapMeasured(value, (measuredValue) => formatQuantity(measuredValue, unit, decimals));
  return {
    vasoactiveDrugs: mapMeasured(patient.vasoactiveDrugCount, (count) =>
      count < 2 ? String(count) : '2 ou mais',
    ),
    lactate: formatValue(patient.lactateMmolL, 'mmol/L'),
    meanArterialPressure: formatValue(score.meanArterialMmHg, 'mmHg', 1),
    platelets: formatValue(patient.plateletsPerMm3, '/mm³'),
    inr: formatValue(patient.inr),
    dDimer: formatValue(patient.dDimerMgLFeu, 'mg/L'),
    fibrinogen: formatValue(patient.fibrinogenMgDl, 'mg/dL'),
    glasgow: formatValue(patient.glasgowPoints),
    pupils: mapMeasured(patient.hasFixedPupils, (areFixed) =>
      areFixed ? 'fixas' : 'ao menos uma reage',
    ),
  };
}

function getCapitalizedLabel(variable: Variable): string {
  return VARIABLE_LABELS[variable].replace(/^./, (letter) => letter.toUpperCase());
}

function buildSystemStep(
  system: Exclude<OrganSystem, 'respiratory'>,
  valueTexts: ValueTexts,
  score: PhoenixScore,
): SumStep {
  const variables = SYSTEM_VARIABLES[system];
  const addends = variables.map((variable) => ({
    label: `${getCapitalizedLabel(variable)}: ${valueTexts[variable] ?? 'sem medida'}`,
    detail: `Pontua se ${RULES[variable].condition}`,
    value: score.variablePoints[variable] ?? 0,
  }));
  const uncappedPoints = sumValues(addends.map(({ value }) => value));
  const maxPoints = MAX_POINTS[system];
  return {
    kind: 'sum',
    title: `${SYSTEM_LABELS[system]}, até ${maxPoints} pontos`,
    scheme: variables.map((variable) => ({
      label: `${getCapitalizedLabel(variable)}: ${RULES[variable].condition}`,
      rangeText: `0 a ${RULES[variable].maxPoints}`,
    })),
    addends,
    result: { value: uncappedPoints, decimals: 0 },
    note:
      uncappedPoints > maxPoints ? `A soma passa do teto: contam ${maxPoints} pontos.` : undefined,
  };
}

function buildTotalStep(score: PhoenixScore): SumStep {
  return {
    kind: 'sum',
    title: 'Soma dos subescores',
    scheme: ORGAN_SYSTEMS.map((system) => ({
      label: SYSTEM_LABELS[system],
      rangeText: `0 a ${MAX_POINTS[system]}`,
    })),
    addends: ORGAN_SYSTEMS.map((system) => ({
      label: SYSTEM_LABELS[system],
      detail: hasMeasurement(score, system) ? undefined : PHOENIX_STRINGS.unmeasured,
      value: score.systemPoints[system],
    })),
    result: { value: score.totalPoints, decimals: 0 },
  };
}

export function buildPhoenixSteps(patient: PhoenixPatient, score: PhoenixScore): Step[] {
  const valueTexts = formatValues(patient, score);
  return [
    ...buildRespiratorySteps(patient, score),
    ...buildPressureSteps(patient, score),
    buildSystemStep('cardiovascular', valueTexts, score),
    buildSystemStep('coagulation', valueTexts, score),
    buildSystemStep('neurologic', valueTexts, score),
    buildTotalStep(score),
  ];
}
