import type { Classification, RangeBand } from '@/domain/tool/bands';
import { classifyPoints } from '@/domain/tool/score';

import { type PhoenixScore, SEPSIS_MIN_POINTS } from './calculation';

export const POINT_RANGE = { minPoints: 0, maxPoints: 13 };

/** Grey rather than green: the score defines established sepsis and is not an early screen. */
const NOT_MET_BAND: RangeBand = {
  min: 0,
  label: 'Não preenche critérios de sepse',
  shortLabel: 'Sem critérios de sepse',
  severity: 'neutral',
  rangeText: '0 a 1',
  description: 'Com todas as variáveis medidas, ou sem suspeita de infecção.',
};

const INCONCLUSIVE_BAND: RangeBand = {
  min: 0,
  label: 'Não exclui sepse',
  severity: 'warning',
  rangeText: '0 a 1',
  description: 'Não preenche os critérios, mas há variáveis sem medida.',
};

const DYSFUNCTION_BAND: RangeBand = {
  min: SEPSIS_MIN_POINTS,
  label: 'Disfunção sem infecção',
  severity: 'warning',
  rangeText: '≥ 2',
  description: 'Sem suspeita de infecção, a disfunção orgânica não define sepse.',
};

const SEPSIS_BAND: RangeBand = {
  min: SEPSIS_MIN_POINTS,
  label: 'Sepse',
  severity: 'critical',
  rangeText: '≥ 2',
  description: 'Mortalidade hospitalar de 7,1% em locais com mais recursos e de 28,5% nos demais.',
};

const SHOCK_BAND: RangeBand = {
  min: SEPSIS_MIN_POINTS,
  label: 'Choque séptico',
  severity: 'critical',
  rangeText: '≥ 2',
  description:
    'Com ponto cardiovascular. Mortalidade hospitalar de 10,8% em locais com mais recursos e de 33,5% nos demais.',
};

export const PHOENIX_BANDS = [
  NOT_MET_BAND,
  INCONCLUSIVE_BAND,
  DYSFUNCTION_BAND,
  SEPSIS_BAND,
  SHOCK_BAND,
];

export function isPartial({ variablePoints }: PhoenixScore): boolean {
  return Object.values(variablePoints).includes(undefined);
}

export function classifyPhoenix(
  score: PhoenixScore,
  hasSuspectedInfection: boolean,
): Classification {
  const lowerBand = isPartial(score) ? INCONCLUSIVE_BAND : NOT_MET_BAND;
  const upperBand = score.hasSepticShock ? SHOCK_BAND : SEPSIS_BAND;
  const reachableBands = hasSuspectedInfection
    ? [lowerBand, upperBand]
    : [NOT_MET_BAND, DYSFUNCTION_BAND];
  return {
    ...classifyPoints(reachableBands, score.totalPoints, POINT_RANGE),
    bands: PHOENIX_BANDS,
  };
}
