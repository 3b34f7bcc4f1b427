import { formatNumber, formatQuantity, formatSignedNumber } from '@/domain/numbers/format-number';
import { roundTo } from '@/domain/numbers/rounding';
import { convertFromCanonical, type Unit } from '@/domain/numbers/units';

export const Z_SCORE_DECIMALS = 2;
export const PERCENTILE_DECIMALS = 1;

export function formatZScore(zScore: number): string {
  return formatSignedNumber(zScore, Z_SCORE_DECIMALS);
}

export function formatPercentile(percentile: number): string {
  const rounded = roundTo(percentile, PERCENTILE_DECIMALS);
  if (rounded === 0) return '<\u00A00,1';
  return rounded === 100 ? '>\u00A099,9' : formatNumber(rounded, PERCENTILE_DECIMALS);
}

export const LMS_STRINGS = {
  lookup: 'L, M e S da tabela',
  lookupExplanation: 'M é a mediana, S mede a dispersão e L corrige a assimetria.',
  interpolated: 'A linha destacada é uma estimativa linear a partir das outras duas.',
  zScore: 'Escore z',
  restrictedZScore: 'Escore z restrito',
  restrictedExplanation:
    'Além de ±3, cada unidade de z vale a distância entre as duas curvas mais externas.',
  percentile: 'Percentil',
  percentileExplanation: 'Φ é a distribuição normal acumulada.',
  describeCurveValue: (zScoreText: string): string => `Curva de z = ${zScoreText}`,
  describeCurveSymbol: (zScoreText: string): string => `C(${zScoreText})`,
};

export function formatMeasurement(canonicalValue: number, unit: Unit): string {
  return formatQuantity(convertFromCanonical(canonicalValue, unit), unit.label, unit.decimals);
}
