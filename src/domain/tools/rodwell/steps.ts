import { appendUnit, formatTrimmed } from '@/domain/numbers/format-number';
import type { FormulaStep, Step, SumStep, TableStep } from '@/domain/tool/steps';
import { TOOL_STRINGS } from '@/domain/tool/strings';

import type { RodwellSample, RodwellScore } from './calculation';
import type { CriterionDescription } from './criteria';
import { IMMATURE_KEYS, rodwellInputs, type RodwellValues } from './inputs';
import { REFERENCE_ROWS, type ReferenceRow } from './reference-table';
import { CELL_COUNT_UNIT, describeReference, describeRowAge } from './strings';

export function buildImmatureStep(values: RodwellValues, immaturePercent: number): FormulaStep {
  return {
    kind: 'formula',
    title: 'Porcentagem de imaturos (I)',
    explanation: 'Um campo em branco conta como zero.',
    formula: IMMATURE_KEYS.join(' + '),
    terms: Object.fromEntries(
      IMMATURE_KEYS.map((key) => [
        key,
        {
          symbol: rodwellInputs[key].label.toLowerCase(),
          value: values[key] ?? 0,
          isInput: key in values,
        },
      ]),
    ),
    result: { value: immaturePercent, decimals: 2, unit: '%' },
  };
}

export function buildIndexSteps(sample: RodwellSample, score: RodwellScore): Step[] {
  const terms = {
    leukocytesPerMm3: { symbol: 'leucócitos', value: sample.leukocytesPerMm3, isInput: true },
    maturePercent: { symbol: 'M', value: sample.segmentedPercent, isInput: true },
    immaturePercent: { symbol: 'I', value: sample.immaturePercent },
  };

  function buildRatioStep(title: string, formula: string, value: number | null): Step {
    if (value !== null)
      return { kind: 'formula', title, formula, terms, result: { value, decimals: 4 } };
    const note =
      sample.immaturePercent > 0
        ? 'Há imaturos e nenhum segmentado: a relação pontua.'
        : 'Sem neutrófilos, a relação não existe e não pontua.';
    return { kind: 'text', title, note };
  }

  return [
    {
      kind: 'formula',
      title: 'Neutrófilos totais',
      explanation: 'M é a porcentagem de maduros, os segmentados.',
      formula: 'leukocytesPerMm3 * ((immaturePercent + maturePercent) / 100)',
      terms,
      result: { value: score.neutrophilsPerMm3, decimals: 2, unit: CELL_COUNT_UNIT },
    },
    {
      kind: 'formula',
      title: 'Neutrófilos imaturos',
      formula: 'leukocytesPerMm3 * (immaturePercent / 100)',
      terms,
      result: { value: score.immaturePerMm3, decimals: 2, unit: CELL_COUNT_UNIT },
    },
    buildRatioStep(
      'Relação I/T',
      'immaturePercent / (immaturePercent + maturePercent)',
      score.immatureToTotal,
    ),
    buildRatioStep('Relação I/M', 'immaturePercent / maturePercent', score.immatureToMature),
  ];
}

/** Lists selectedRow between the rows next to it. */
function listNeighbouringRows(
  selectedRow: ReferenceRow,
  getCells: (row: ReferenceRow) => readonly number[],
): Pick<TableStep, 'cornerLabel' | 'rows' | 'selectedRowIndex'> {
  const rowIndex = REFERENCE_ROWS.indexOf(selectedRow);
  const rows = REFERENCE_ROWS.slice(Math.max(rowIndex - 1, 0), rowIndex + 2);
  return {
    cornerLabel: 'Idade',
    rows: rows.map((row) => ({
      label: describeRowAge(row),
      cells: getCells(row).map((cell) => formatTrimmed(cell)),
    })),
    selectedRowIndex: rows.indexOf(selectedRow),
  };
}

export function buildReferenceSteps(score: RodwellScore): TableStep[] {
  return [
    {
      kind: 'table',
      title: 'Faixa normal de neutrófilos',
      explanation:
        'Por mm³, conforme o peso ao nascer. Vale a linha de idade mais próxima; no empate, a mais tardia.',
      columnLabels: ['Mínimo', 'Máximo'],
      ...listNeighbouringRows(score.row, (row) => row[score.weightGroup]),
      note: `${describeReference(score)}.`,
    },
    {
      kind: 'table',
      title: 'Máximo de imaturos e de I/T',
      explanation: 'Na mesma linha de idade, para qualquer peso.',
      columnLabels: ['Imaturos', 'I/T'],
      ...listNeighbouringRows(score.row, (row) => [row.maxImmaturePerMm3, row.maxImmatureToTotal]),
    },
  ];
}

export function buildSumStep(
  criteria: readonly CriterionDescription[],
  totalPoints: number,
): SumStep {
  return {
    kind: 'sum',
    title: TOOL_STRINGS.pointSum,
    scheme: criteria.map(({ label }) => ({ label, rangeText: '0 a 1' })),
    addends: criteria.map(({ label, valueText, unit, caption, isMet }) => ({
      label: `${label}: ${appendUnit(valueText, unit)}`,
      detail: caption,
      value: Number(isMet),
    })),
    result: { value: totalPoints, decimals: 0 },
  };
}
