import type { Step, TableStep } from '@/domain/tool/steps';

import {
  type PhoenixPatient,
  type PhoenixScore,
  PRESSURE_LIMITS_MMHG,
  RESPIRATORY_LEVELS,
} from './calculation';
import { phoenixInputs } from './inputs';
import { SUPPORT_LABELS, SYSTEM_LABELS } from './strings';

const RESPIRATORY_TEXT = {
  title: SYSTEM_LABELS.respiratory,
  explanation:
    'Vale o maior nível atingido por qualquer das duas relações. Um ponto exige algum suporte; 2 e 3 exigem ventilação invasiva (VMI).',
};

const RESPIRATORY_ROWS: TableStep['rows'] = [
  { label: '0: outros casos', cells: ['–', '–'] },
  ...RESPIRATORY_LEVELS.map(({ points, needsInvasiveSupport, pao2RatioLimit, spo2RatioLimit }) => ({
    label: `${points}: com ${needsInvasiveSupport ? 'VMI' : 'suporte'}`,
    cells: [`< ${pao2RatioLimit}`, `< ${spo2RatioLimit}`],
  })),
];

const AGE_OPTIONS = phoenixInputs.ageGroup.options;

const PRESSURE_ROWS: TableStep['rows'] = AGE_OPTIONS.map(({ value, shortLabel }) => {
  const [onePointMmHg, twoPointMmHg] = PRESSURE_LIMITS_MMHG[value];
  return {
    label: shortLabel,
    cells: [`≥ ${onePointMmHg}`, `< ${onePointMmHg}`, `< ${twoPointMmHg}`],
  };
});

function buildRatioSteps(
  { pao2MmHg, spo2Percent, fio2Percent }: PhoenixPatient,
  score: PhoenixScore,
): Step[] {
  return [
    { name: 'P/F', symbol: 'PaO₂', value: pao2MmHg, ratio: score.pao2Ratio },
    { name: 'S/F', symbol: 'SpO₂', value: spo2Percent, ratio: score.spo2Ratio },
  ].flatMap(({ name, symbol, value, ratio }): Step[] => {
    if (value === undefined || ratio === undefined || fio2Percent === undefined) return [];
    return [
      {
        kind: 'formula',
        title: `Relação ${name}, com a FiO₂ em fração`,
        formula: 'oxygenation / fio2Fraction',
        terms: {
          oxygenation: { symbol, value, isInput: true },
          fio2Fraction: { symbol: 'FiO₂', value: fio2Percent / 100, isInput: true },
        },
        result: { value: ratio, decimals: 1 },
      },
    ];
  });
}

export function buildRespiratorySteps(patient: PhoenixPatient, score: PhoenixScore): Step[] {
  const points = score.variablePoints.oxygenation;
  if (points === undefined || !patient.respiratorySupport) {
    return [{ kind: 'text', ...RESPIRATORY_TEXT, note: 'Oxigenação sem medida: vale 0.' }];
  }
  return [
    ...buildRatioSteps(patient, score),
    {
      kind: 'table',
      ...RESPIRATORY_TEXT,
      cornerLabel: 'Pontos',
      columnLabels: ['P/F', 'S/F'],
      rows: RESPIRATORY_ROWS,
      selectedRowIndex: points,
      note: `${SUPPORT_LABELS[patient.respiratorySupport]}.`,
    },
  ];
}

export function buildPressureSteps(patient: PhoenixPatient, score: PhoenixScore): Step[] {
  if (score.meanArterialMmHg === undefined) return [];
  const tableStep: Step = {
    kind: 'table',
    title: 'Pontos da PAM para a idade',
    explanation: 'Os limites, em mmHg, sobem com a idade.',
    cornerLabel: 'Idade',
    columnLabels: ['0', '+1', '+2'],
    rows: PRESSURE_ROWS,
    selectedRowIndex: AGE_OPTIONS.findIndex(({ value }) => value === patient.ageGroup),
    selectedColumnIndex: score.variablePoints.meanArterialPressure,
  };
  const { systolicMmHg, diastolicMmHg, meanArterialMmHg } = patient;
  if (meanArterialMmHg || !systolicMmHg || !diastolicMmHg) return [tableStep];
  return [
    {
      kind: 'formula',
      title: 'Pressão arterial média (PAM)',
      explanation: 'Estimada só quando não há PAM medida.',
      formula: 'diastolicMmHg + (systolicMmHg - diastolicMmHg) / 3',
      terms: {
        systolicMmHg: { symbol: 'PAS', value: systolicMmHg, isInput: true },
        diastolicMmHg: { symbol: 'PAD', value: diastolicMmHg, isInput: true },
      },
      result: { value: score.meanArterialMmHg, decimals: 1, unit: 'mmHg' },
    },
    tableStep,
  ];
}
