import { defineScore } from '@/domain/tool/define-score';

import { ALVARADO_GUIDE } from './strings';

export const alvaradoDefinition = defineScore({
  formulaVersion: 1,
  inputs: {
    findings: {
      kind: 'checklist',
      label: 'Sintomas, sinais e hemograma',
      options: [
        {
          value: 'migratoryPain',
          label: 'Migração da dor',
          hint: 'Para a fossa ilíaca direita (FID)',
          points: 1,
        },
        { value: 'anorexia', label: 'Anorexia', points: 1 },
        { value: 'nauseaOrVomiting', label: 'Náusea ou vômito', points: 1 },
        { value: 'rightLowerQuadrantTenderness', label: 'Dor à palpação da FID', points: 2 },
        {
          value: 'reboundTenderness',
          label: 'Descompressão dolorosa',
          hint: 'Sinal de Blumberg',
          points: 1,
        },
        { value: 'elevatedTemperature', label: 'Temperatura ≥\u00A037,3\u00A0°C', points: 1 },
        { value: 'leukocytosis', label: 'Leucócitos >\u00A010.000/mm³', points: 2 },
        {
          value: 'leftShift',
          label: 'Neutrófilos >\u00A075%',
          hint: 'Desvio à esquerda',
          points: 1,
        },
      ],
    },
  },
  bands: [
    { min: 0, label: 'Improvável', severity: 'normal', rangeText: '0 a 4' },
    { min: 5, label: 'Possível', severity: 'warning', rangeText: '5 a 6' },
    { min: 7, label: 'Provável', severity: 'critical', rangeText: '7 a 8' },
    { min: 9, label: 'Muito provável', severity: 'critical', rangeText: '9 a 10' },
  ],
  guide: ALVARADO_GUIDE,
  exampleInputs: {
    findings: 'migratoryPain,anorexia,nauseaOrVomiting,rightLowerQuadrantTenderness,leukocytosis',
  },
  describeTotal: () => ({ summary: 'Probabilidade clínica de apendicite aguda' }),
});
