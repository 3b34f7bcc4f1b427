import { clampValue } from '@/domain/numbers/arithmetic';
import { formatNumber, formatSignedTrimmed, formatTrimmed } from '@/domain/numbers/format-number';
import type { FormulaStep, FormulaTerm, Step, TableStep } from '@/domain/tool/steps';

import { getLowerRowIndex, getRow, type LmsLookup, type LmsScore, type Tail } from './lms';
import { LMS_STRINGS, PERCENTILE_DECIMALS, Z_SCORE_DECIMALS } from './strings';

interface LmsNotation {
  /** Names the measurement in the symbolic formula. */
  symbol: string;
  unitLabel: string;
  medianDecimals: number;
  /** Heads the table's column of ages or lengths. */
  positionLabel: string;
}

type LmsTerms = Record<'measurement' | 'l' | 'm' | 's', FormulaTerm>;

const L_DECIMALS = 4;
const S_DECIMALS = 5;

/** Lists the rowIndex of a lookup and the indexes of the two nearest rows, in ascending order. */
function listVisibleIndexes({ table, rowIndex }: LmsLookup): number[] {
  if (Number.isInteger(rowIndex)) {
    const middleIndex = clampValue(rowIndex, 1, table.m.length - 2);
    return [middleIndex - 1, middleIndex, middleIndex + 1];
  }
  const lowerIndex = getLowerRowIndex(table, rowIndex);
  return [rowIndex, lowerIndex, lowerIndex + 1].sort((first, second) => first - second);
}

function formatRow(
  lookup: LmsLookup,
  index: number,
  { medianDecimals }: LmsNotation,
): TableStep['rows'][number] {
  const { table, rowIndex } = lookup;
  const { l, m, s } = index === rowIndex ? lookup : getRow(table, index);
  return {
    label: formatTrimmed(table.start + index * table.interval, 2),
    cells: [
      formatNumber(l, L_DECIMALS),
      formatNumber(m, medianDecimals),
      formatNumber(s, S_DECIMALS),
    ],
  };
}

function buildLookupStep(lookup: LmsLookup, notation: LmsNotation): TableStep {
  const { rowIndex } = lookup;
  const visibleIndexes = listVisibleIndexes(lookup);
  return {
    kind: 'table',
    title: LMS_STRINGS.lookup,
    explanation: LMS_STRINGS.lookupExplanation,
    note: Number.isInteger(rowIndex) ? undefined : LMS_STRINGS.interpolated,
    cornerLabel: notation.positionLabel,
    columnLabels: ['L', 'M', 'S'],
    // A getter, so that the open steps panel formats the rows rather than the key press.
    get rows() {
      return visibleIndexes.map((index) => formatRow(lookup, index, notation));
    },
    selectedRowIndex: visibleIndexes.indexOf(rowIndex),
  };
}

function buildTailSteps(
  tail: Tail,
  zScore: number,
  terms: LmsTerms,
  { medianDecimals: decimals, unitLabel }: LmsNotation,
): FormulaStep[] {
  const isUpper = tail.sign > 0;
  const buildCurveStep = (magnitude: number, value: number): FormulaStep => ({
    kind: 'formula',
    title: LMS_STRINGS.describeCurveValue(formatSignedTrimmed(magnitude * tail.sign)),
    formula: `m * (1 ${isUpper ? '+' : '-'} ${magnitude} * l * s) ** (1 / l)`,
    terms,
    result: { value, decimals, unit: unitLabel },
  });
  const buildCurveTerm = (magnitude: number, value: number): FormulaTerm => ({
    symbol: LMS_STRINGS.describeCurveSymbol(formatSignedTrimmed(magnitude * tail.sign)),
    value,
    decimals,
  });
  return [
    buildCurveStep(2, tail.valueAtZ2),
    buildCurveStep(3, tail.valueAtZ3),
    {
      kind: 'formula',
      title: LMS_STRINGS.restrictedZScore,
      explanation: LMS_STRINGS.restrictedExplanation,
      formula: isUpper
        ? '3 + (measurement - valueAtZ3) / (valueAtZ3 - valueAtZ2)'
        : '-3 + (measurement - valueAtZ3) / (valueAtZ2 - valueAtZ3)',
      terms: {
        measurement: terms.measurement,
        valueAtZ2: buildCurveTerm(2, tail.valueAtZ2),
        valueAtZ3: buildCurveTerm(3, tail.valueAtZ3),
      },
      result: { value: zScore, decimals: Z_SCORE_DECIMALS },
    },
  ];
}

export function buildLmsSteps(score: LmsScore, notation: LmsNotation): Step[] {
  const { lookup, tail, zScore } = score;
  const terms: LmsTerms = {
    measurement: { symbol: notation.symbol, value: score.measurement, isInput: true },
    l: { symbol: 'L', value: lookup.l, decimals: lookup.l === 1 ? 0 : L_DECIMALS },
    m: { symbol: 'M', value: lookup.m, decimals: notation.medianDecimals },
    s: { symbol: 'S', value: lookup.s, decimals: S_DECIMALS },
  };
  return [
    buildLookupStep(lookup, notation),
    {
      kind: 'formula',
      title: LMS_STRINGS.zScore,
      formula: '((measurement / m) ** l - 1) / (l * s)',
      terms,
      result: { value: score.unrestrictedZScore, decimals: Z_SCORE_DECIMALS },
    },
    ...(tail ? buildTailSteps(tail, zScore, terms, notation) : []),
    {
      kind: 'formula',
      title: LMS_STRINGS.percentile,
      explanation: LMS_STRINGS.percentileExplanation,
      formula: 'normalCdf(zScore) * 100',
      terms: { zScore: { symbol: 'z', value: zScore } },
      result: { value: score.percentile, decimals: PERCENTILE_DECIMALS },
    },
  ];
}
