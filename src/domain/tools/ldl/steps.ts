import { clampValue } from '@/domain/numbers/arithmetic';
import { formatNumber } from '@/domain/numbers/format-number';
import type { Unit } from '@/domain/numbers/units';
import { buildResultConversionSteps } from '@/domain/tool/conversion-steps';
import type { FormulaStep, Step, TableStep } from '@/domain/tool/steps';

import {
  calculateNonHdl,
  calculateSampsonVldl,
  type FactorLookup,
  type LdlMethod,
  type LipidPanel,
  lookUpMartinHopkinsFactor,
} from './calculation';

const WINDOW_SIZE = 3;

const LDL_FORMULAS: Record<LdlMethod, Pick<FormulaStep, 'formula' | 'explanation'>> = {
  friedewald: {
    formula: 'nonHdlMgDl - triglyceridesMgDl / 5',
    explanation: 'TG/5 estima o colesterol do VLDL, com o mesmo fator para todos.',
  },
  martinHopkins: { formula: 'nonHdlMgDl - triglyceridesMgDl / martinFactor' },
  sampson: { formula: 'totalCholesterolMgDl / 0.948 - hdlMgDl / 0.971 - vldlMgDl - 9.44' },
};

function buildFactorStep({ table, isExtended, rowIndex, columnIndex }: FactorLookup): TableStep {
  const firstRowIndex = clampValue(rowIndex - 1, 0, table.rows.length - WINDOW_SIZE);
  const firstColumnIndex = clampValue(
    columnIndex - 1,
    0,
    table.nonHdlMinimumsMgDl.length - WINDOW_SIZE,
  );
  const sliceColumns = (cells: number[]): number[] =>
    cells.slice(firstColumnIndex, firstColumnIndex + WINDOW_SIZE);
  return {
    kind: 'table',
    title: isExtended
      ? 'Fator na tabela estendida de 240 células'
      : 'Fator na tabela de 180 células',
    explanation: 'A linha vem dos triglicérides e a coluna, do não-HDL, em mg/dL.',
    cornerLabel: 'TG \\ não-HDL',
    columnLabels: sliceColumns(table.nonHdlMinimumsMgDl).map((minMgDl) =>
      minMgDl === 0 ? '<100' : `${minMgDl}+`,
    ),
    rows: table.rows.slice(firstRowIndex, firstRowIndex + WINDOW_SIZE).map((row) => ({
      label: `${row.minMgDl}–${row.maxMgDl}`,
      cells: sliceColumns(row.factors).map((factor) => formatNumber(factor, 1)),
    })),
    selectedRowIndex: rowIndex - firstRowIndex,
    selectedColumnIndex: columnIndex - firstColumnIndex,
  };
}

export function buildLdlSteps(
  method: LdlMethod,
  panel: LipidPanel,
  ldlMgDl: number,
  unit: Unit,
): Step[] {
  const nonHdlMgDl = calculateNonHdl(panel);
  const vldlMgDl = calculateSampsonVldl(panel);
  const lookup =
    method === 'martinHopkins'
      ? lookUpMartinHopkinsFactor(panel.triglyceridesMgDl, nonHdlMgDl)
      : null;
  const terms = {
    totalCholesterolMgDl: { symbol: 'CT', value: panel.totalCholesterolMgDl, isInput: true },
    hdlMgDl: { symbol: 'HDL', value: panel.hdlMgDl, isInput: true },
    triglyceridesMgDl: { symbol: 'TG', value: panel.triglyceridesMgDl, isInput: true },
    nonHdlMgDl: { symbol: 'não-HDL', value: nonHdlMgDl },
    vldlMgDl: { symbol: 'VLDL', value: vldlMgDl },
    ...(lookup && { martinFactor: { symbol: 'fator', value: lookup.factor, decimals: 1 } }),
  };

  const steps: Step[] = [
    {
      kind: 'formula',
      title: 'Colesterol não-HDL',
      formula: 'totalCholesterolMgDl - hdlMgDl',
      terms,
      result: { value: nonHdlMgDl, decimals: 3 },
    },
  ];
  if (lookup) steps.push(buildFactorStep(lookup));
  if (method === 'sampson') {
    steps.push({
      kind: 'formula',
      title: 'VLDL estimado',
      formula:
        'triglyceridesMgDl / 8.56 + triglyceridesMgDl * nonHdlMgDl / 2140 - triglyceridesMgDl ** 2 / 16100',
      terms,
      result: { value: vldlMgDl, decimals: 3 },
    });
  }
  steps.push({
    kind: 'formula',
    title: 'LDL estimado',
    ...LDL_FORMULAS[method],
    terms,
    result: { value: ldlMgDl, decimals: unit.conversion ? 3 : 0, unit: 'mg/dL' },
  });
  return [...steps, ...buildResultConversionSteps('LDL', { symbol: 'LDL', value: ldlMgDl }, unit)];
}
