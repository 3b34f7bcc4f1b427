import { defineScore } from '@/domain/tool/define-score';
import type { Inputs } from '@/domain/tool/inputs';
import { createRowsByTotal, describeRisk, type RiskTable } from '@/domain/tool/risk-table';

import { HAS_BLED_GUIDE } from './strings';

const inputs = {
  riskFactors: {
    kind: 'checklist',
    label: 'Fatores de risco',
    options: [
      {
        value: 'uncontrolledHypertension',
        label: 'Hipertensão não controlada',
        hint: 'PAS >\u00A0160\u00A0mmHg',
        points: 1,
      },
      {
        value: 'renalDisease',
        label: 'Função renal alterada',
        hint: 'Diálise, transplante ou creatinina >\u00A02,26\u00A0mg/dL (200\u00A0µmol/L)',
        points: 1,
      },
      {
        value: 'liverDisease',
        label: 'Função hepática alterada',
        hint: 'Cirrose, ou bilirrubina >\u00A02× com enzimas >\u00A03× o limite',
        points: 1,
      },
      { value: 'stroke', label: 'AVC prévio', points: 1 },
      {
        value: 'bleedingHistory',
        label: 'Sangramento ou predisposição',
        hint: 'Sangramento maior prévio, anemia ou diátese hemorrágica',
        points: 1,
      },
      {
        value: 'labileInr',
        label: 'INR lábil',
        hint: 'Menos de 60% do tempo na faixa terapêutica',
        points: 1,
      },
      { value: 'ageOver65', label: 'Idade >\u00A065\u00A0anos', points: 1 },
      { value: 'antiplateletOrNsaid', label: 'Antiplaquetário ou AINE', points: 1 },
      { value: 'alcohol', label: 'Álcool', hint: '8 ou mais doses por semana', points: 1 },
    ],
  },
} as const satisfies Inputs;

const BLEEDING_RISK: RiskTable = {
  event: 'Sangramento maior por ano',
  cohort: 'Eventos por 100 pacientes-ano com FA no Euro Heart Survey (Pisters, 2010)',
  rows: [
    ...createRowsByTotal(['1,1%', '1,0%', '1,9%', '3,7%', '8,7%', '12,5%']),
    { min: 6, rangeText: '6 a 9', rateText: 'sem dados' },
  ],
};

export const hasBledDefinition = defineScore({
  formulaVersion: 1,
  inputs,
  bands: [
    { min: 0, label: 'Baixo risco', severity: 'normal', rangeText: '0 a 1' },
    { min: 2, label: 'Risco moderado', severity: 'warning', rangeText: '2' },
    { min: 3, label: 'Alto risco', severity: 'critical', rangeText: '3 a 9' },
  ],
  guide: HAS_BLED_GUIDE,
  exampleInputs: { riskFactors: 'uncontrolledHypertension,ageOver65,antiplateletOrNsaid' },
  describeTotal: (tally) => describeRisk(tally, BLEEDING_RISK),
});
