import { defineScore } from '@/domain/tool/define-score';

import { QSOFA_GUIDE } from './strings';

const HIGH_RISK_POINTS = 2;

export const qsofaDefinition = defineScore({
  formulaVersion: 1,
  inputs: {
    criteria: {
      kind: 'checklist',
      label: 'Critérios',
      options: [
        {
          value: 'respiratoryRateAtLeast22',
          label: 'Frequência respiratória ≥\u00A022\u00A0irpm',
          points: 1,
        },
        { value: 'systolicAtMost100', label: 'PAS ≤\u00A0100\u00A0mmHg', points: 1 },
        {
          value: 'alteredMentation',
          label: 'Alteração do estado mental',
          hint: 'Glasgow menor que 15',
          points: 1,
        },
      ],
    },
  },
  bands: [
    { min: 0, label: 'Não exclui sepse', severity: 'neutral', rangeText: '0 a 1' },
    {
      min: HIGH_RISK_POINTS,
      label: 'Alto risco',
      severity: 'critical',
      rangeText: '2 a 3',
      description: 'Maior risco de óbito hospitalar ou de internação prolongada em UTI.',
    },
  ],
  guide: QSOFA_GUIDE,
  exampleInputs: { criteria: 'respiratoryRateAtLeast22,systolicAtMost100' },
  describeTotal: ({ totalPoints }) => ({
    summary:
      totalPoints >= HIGH_RISK_POINTS
        ? 'Investigue disfunção orgânica'
        : 'Se houver suspeita, continue a investigação',
  }),
});
