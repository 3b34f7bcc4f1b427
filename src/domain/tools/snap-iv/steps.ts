import { formatNumber } from '@/domain/numbers/format-number';
import type { FormulaStep, Step, TableStep, TextStep } from '@/domain/tool/steps';

import {
  getLimitMean,
  ITEM_RANGES,
  listRatings,
  type Rater,
  RATERS,
  SCALES,
  type SnapScore,
  type Subscale,
  SUBSCALES,
} from './calculation';
import { RATER_LABELS, SHORT_SCALE_LABELS } from './strings';

const COLUMN_LABELS = {
  inattention: 'Des.',
  hyperactivity: 'Hip.',
  combined: 'Comb.',
  opposition: 'Opos.',
};

function buildCountStep(score: SnapScore): TextStep {
  const lines = SUBSCALES.map((subscale) => {
    const { symptomNumbers } = score[subscale];
    const itemList = symptomNumbers.length > 0 ? ` (nº ${symptomNumbers.join(', ')})` : '';
    return `${SHORT_SCALE_LABELS[subscale]}: ${symptomNumbers.length}${itemList}`;
  });
  return {
    kind: 'text',
    title: 'Sintomas de cada subescala',
    explanation:
      'Contam os itens com nota 2 ou 3. Desatenção e hiperatividade são positivas a partir de 6; oposição, a partir de 4.',
    note: lines.join('\n'),
  };
}

function buildSumStep(itemPoints: readonly number[], score: SnapScore): TextStep {
  const lines = SUBSCALES.map((subscale) => {
    const addends = listRatings(subscale, itemPoints).map(({ points }) => points);
    return `${SHORT_SCALE_LABELS[subscale]}:\n${addends.join(' + ')} = ${score[subscale].sumPoints}`;
  });
  return {
    kind: 'text',
    title: 'Soma de cada subescala',
    explanation: 'Somam-se as notas de todos os itens da subescala.',
    note: lines.join('\n'),
  };
}

function buildMeanStep(subscale: Subscale, score: SnapScore): FormulaStep {
  const { sumPoints, meanPoints } = score[subscale];
  return {
    kind: 'formula',
    title: `Média de ${SHORT_SCALE_LABELS[subscale].toLowerCase()}`,
    formula: `sumPoints / ${ITEM_RANGES[subscale].itemCount}`,
    terms: { sumPoints: { symbol: 'soma', value: sumPoints } },
    result: { value: meanPoints, decimals: 2 },
  };
}

function buildCombinedStep({ inattention, hyperactivity, combined }: SnapScore): FormulaStep {
  return {
    kind: 'formula',
    title: 'Média combinada',
    explanation: 'Reúne as somas de desatenção (D) e de hiperatividade (H).',
    formula: `(inattentionPoints + hyperactivityPoints) / ${ITEM_RANGES.combined.itemCount}`,
    terms: {
      inattentionPoints: { symbol: 'D', value: inattention.sumPoints },
      hyperactivityPoints: { symbol: 'H', value: hyperactivity.sumPoints },
    },
    result: { value: combined.meanPoints, decimals: 2 },
  };
}

const LIMIT_ROWS: TableStep['rows'] = RATERS.map((rater) => ({
  label: RATER_LABELS[rater],
  cells: SCALES.map((scale) => formatNumber(getLimitMean(scale, rater), 2)),
}));

export function buildSnapSteps(
  rater: Rater,
  itemPoints: readonly number[],
  score: SnapScore,
): Step[] {
  return [
    buildCountStep(score),
    buildSumStep(itemPoints, score),
    ...SUBSCALES.map((subscale) => buildMeanStep(subscale, score)),
    buildCombinedStep(score),
    {
      kind: 'table',
      title: 'Limites das médias',
      explanation: 'Dependem de quem responde. Uma média igual ao limite já o atinge.',
      cornerLabel: '',
      columnLabels: SCALES.map((scale) => COLUMN_LABELS[scale]),
      rows: LIMIT_ROWS,
      selectedRowIndex: RATERS.indexOf(rater),
    },
  ];
}
