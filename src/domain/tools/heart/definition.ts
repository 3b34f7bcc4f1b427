import { ISCHAEMIA_NOTICE } from '@/domain/cardiology/ischaemia-notice';
import { defineScore } from '@/domain/tool/define-score';
import type { Inputs } from '@/domain/tool/inputs';
import {
  describeRisk,
  listRiskBands,
  type RiskBand,
  type RiskTable,
} from '@/domain/tool/risk-table';
import { createLevel, GRADED_ITEM } from '@/domain/tool/score';

import { HEART_GUIDE } from './strings';

const MODERATE_RISK_POINTS = 4;

const inputs = {
  history: {
    ...GRADED_ITEM,
    label: 'História',
    hint: 'Suspeita de síndrome coronariana',
    options: [
      createLevel(0, 'Pouco suspeita'),
      createLevel(1, 'Moderadamente suspeita'),
      createLevel(2, 'Altamente suspeita'),
    ],
  },
  ecg: {
    ...GRADED_ITEM,
    label: 'ECG',
    options: [
      createLevel(0, 'Normal'),
      createLevel(1, 'Alteração inespecífica da repolarização', {
        shortLabel: 'Alteração inespecífica',
        hint: 'Inclui bloqueio de ramo, sobrecarga de VE e efeito da digoxina',
      }),
      createLevel(2, 'Desvio significativo de ST', { hint: 'Não explicado pelas causas acima' }),
    ],
  },
  age: {
    ...GRADED_ITEM,
    label: 'Idade',
    options: [
      createLevel(0, 'Menos de 45 anos'),
      createLevel(1, '45 a 64 anos'),
      createLevel(2, '65 anos ou mais'),
    ],
  },
  riskFactors: {
    ...GRADED_ITEM,
    label: 'Fatores de risco',
    hint: 'Hipertensão, hipercolesterolemia, diabetes, IMC\u00A0>\u00A030, tabagismo e história familiar',
    options: [
      createLevel(0, 'Nenhum'),
      createLevel(1, '1 ou 2'),
      createLevel(2, '3 ou mais'),
      {
        value: 'atheroscleroticDisease',
        label: 'Doença aterosclerótica conhecida',
        shortLabel: 'Aterosclerose',
        hint: 'Infarto, revascularização, AVC, AIT ou doença arterial periférica',
        points: 2,
      },
    ],
  },
  troponin: {
    ...GRADED_ITEM,
    label: 'Troponina',
    hint: 'Em relação ao limite superior do ensaio',
    options: [
      createLevel(0, 'Até o limite'),
      createLevel(1, 'Acima do limite, até 3 vezes', { shortLabel: 'Até 3× o limite' }),
      createLevel(2, 'Mais de 3 vezes o limite'),
    ],
  },
} as const satisfies Inputs;

const EVENT_RISK: RiskTable<RiskBand> = {
  event: 'Evento cardíaco maior em 6\u00A0semanas',
  cohort: 'Dor torácica em emergências holandesas (Backus, 2013)',
  rows: [
    { min: 0, label: 'Baixo risco', severity: 'normal', rangeText: '0 a 3', rateText: '1,7%' },
    {
      min: MODERATE_RISK_POINTS,
      label: 'Risco moderado',
      severity: 'warning',
      rangeText: '4 a 6',
      rateText: '16,6%',
    },
    { min: 7, label: 'Alto risco', severity: 'critical', rangeText: '7 a 10', rateText: '50,1%' },
  ],
};

export const heartDefinition = defineScore({
  formulaVersion: 1,
  inputs,
  bands: listRiskBands(EVENT_RISK),
  guide: HEART_GUIDE,
  exampleInputs: { history: '1', ecg: '1', age: '1', riskFactors: '2', troponin: '0' },
  describeTotal(tally, { ecg, troponin }) {
    const hasIschaemia = ecg === '2' || troponin !== '0';
    return {
      ...describeRisk(tally, EVENT_RISK),
      notices: hasIschaemia && tally.totalPoints < MODERATE_RISK_POINTS ? [ISCHAEMIA_NOTICE] : [],
    };
  },
});
