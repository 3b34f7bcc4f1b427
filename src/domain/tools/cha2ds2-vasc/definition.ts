import type { RangeBand } from '@/domain/tool/bands';
import { defineScore } from '@/domain/tool/define-score';
import type { Inputs } from '@/domain/tool/inputs';
import {
  createRowsByTotal,
  describeRisk,
  getRateText,
  type RiskTable,
} from '@/domain/tool/risk-table';
import type { FormulaStep } from '@/domain/tool/steps';

import { CHA2DS2_VASC_GUIDE } from './strings';

const SEX_POINTS = { male: 0, female: 1 };

const inputs = {
  sex: {
    kind: 'choice',
    layout: 'stacked',
    label: 'Sexo',
    options: [
      { value: 'male', label: 'Masculino', points: SEX_POINTS.male },
      { value: 'female', label: 'Feminino', points: SEX_POINTS.female },
    ],
  },
  age: {
    kind: 'choice',
    layout: 'stacked',
    label: 'Idade',
    options: [
      { value: 'under65', label: 'Menos de 65 anos', shortLabel: '< 65', points: 0 },
      { value: 'from65', label: '65 a 74 anos', shortLabel: '65–74', points: 1 },
      { value: 'from75', label: '75 anos ou mais', shortLabel: '≥ 75', points: 2 },
    ],
  },
  history: {
    kind: 'checklist',
    label: 'Antecedentes',
    options: [
      {
        value: 'heartFailure',
        label: 'Insuficiência cardíaca',
        hint: 'Ou disfunção de VE',
        points: 1,
      },
      { value: 'hypertension', label: 'Hipertensão', hint: 'Mesmo se controlada', points: 1 },
      { value: 'diabetes', label: 'Diabetes', points: 1 },
      { value: 'strokeTiaOrThromboembolism', label: 'AVC, AIT ou tromboembolismo', points: 2 },
      {
        value: 'vascularDisease',
        label: 'Doença vascular',
        hint: 'Infarto prévio, doença arterial periférica ou placa na aorta',
        points: 1,
      },
    ],
  },
} as const satisfies Inputs;

const STROKE_RISK: RiskTable = {
  event: 'AVC isquêmico por ano',
  cohort: 'Coorte sueca com FA, sem anticoagulante (Friberg, 2012)',
  rows: createRowsByTotal([
    '0,2%',
    '0,6%',
    '2,2%',
    '3,2%',
    '4,8%',
    '7,2%',
    '9,7%',
    '11,2%',
    '10,8%',
    '12,2%',
  ]),
};

/** The sex point raises each limit, so that it never changes the band by itself. */
function createBands(sexPoints: number): RangeBand[] {
  return [
    { min: 0, label: 'Baixo risco', severity: 'normal', rangeText: 'homem 0 · mulher 1' },
    {
      min: 1 + sexPoints,
      label: 'Considerar anticoagulação',
      severity: 'warning',
      rangeText: 'homem 1 · mulher 2',
    },
    {
      min: 2 + sexPoints,
      label: 'Anticoagulação recomendada',
      severity: 'critical',
      rangeText: 'homem ≥ 2 · mulher ≥ 3',
    },
  ];
}

function buildVaStep(totalPoints: number, sexPoints: number): FormulaStep {
  return {
    kind: 'formula',
    title: 'CHA₂DS₂-VA',
    explanation: 'É o mesmo escore sem o ponto do sexo, de 0 a 8.',
    formula: 'totalPoints - sexPoints',
    terms: {
      totalPoints: { symbol: 'total', value: totalPoints },
      sexPoints: { symbol: 'sexo', value: sexPoints, isInput: true },
    },
    result: { value: totalPoints - sexPoints, decimals: 0 },
  };
}

export const cha2ds2VascDefinition = defineScore({
  formulaVersion: 1,
  inputs,
  bands: createBands(SEX_POINTS.male),
  guide: CHA2DS2_VASC_GUIDE,
  exampleInputs: { sex: 'female', age: 'from65', history: 'hypertension,diabetes' },
  selectBands: ({ sex = 'male' }) => createBands(SEX_POINTS[sex]),
  describeTotal(tally, { sex }) {
    const { details, steps } = describeRisk(tally, STROKE_RISK);
    const vaStep = buildVaStep(tally.totalPoints, SEX_POINTS[sex]);
    const rateText = getRateText(STROKE_RISK, tally.totalPoints);
    return {
      summary: `AVC isquêmico ${rateText} ao ano · CHA₂DS₂-VA ${vaStep.result.value}`,
      details,
      steps: [...steps, vaStep],
    };
  },
});
