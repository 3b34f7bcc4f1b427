import { type FactorTable, loadFactorTables } from '@/data/ldl/factor-tables';
import { removeFloatError } from '@/domain/numbers/rounding';

export const FRIEDEWALD_TRIGLYCERIDE_LIMIT_MG_DL = 400;
export const ESTIMATE_TRIGLYCERIDE_LIMIT_MG_DL = 800;

export const LDL_METHODS = ['friedewald', 'martinHopkins', 'sampson'] as const;

export type LdlMethod = (typeof LDL_METHODS)[number];

export interface LipidPanel {
  totalCholesterolMgDl: number;
  hdlMgDl: number;
  triglyceridesMgDl: number;
}

export interface FactorLookup {
  table: FactorTable;
  isExtended: boolean;
  rowIndex: number;
  columnIndex: number;
  factor: number;
}

export function calculateNonHdl(panel: Omit<LipidPanel, 'triglyceridesMgDl'>): number {
  return removeFloatError(panel.totalCholesterolMgDl - panel.hdlMgDl);
}

export function acceptsTriglycerides(method: LdlMethod, triglyceridesMgDl: number): boolean {
  switch (method) {
    case 'friedewald':
      return triglyceridesMgDl < FRIEDEWALD_TRIGLYCERIDE_LIMIT_MG_DL;
    case 'martinHopkins':
      return triglyceridesMgDl < ESTIMATE_TRIGLYCERIDE_LIMIT_MG_DL;
    case 'sampson':
      return triglyceridesMgDl <= ESTIMATE_TRIGLYCERIDE_LIMIT_MG_DL;
  }
}

/**
 * Takes the last stratum whose minimum does not exceed each value, since the printed strata are
 * integers with gaps between them. Returns null when no table covers triglyceridesMgDl.
 */
export function lookUpMartinHopkinsFactor(
  triglyceridesMgDl: number,
  nonHdlMgDl: number,
): FactorLookup | null {
  if (!acceptsTriglycerides('martinHopkins', triglyceridesMgDl)) return null;
  const isExtended = triglyceridesMgDl >= FRIEDEWALD_TRIGLYCERIDE_LIMIT_MG_DL;
  const table = loadFactorTables()[isExtended ? 'extended' : 'standard'];
  const rowIndex = table.rows.findLastIndex((row) => row.minMgDl <= triglyceridesMgDl);
  const columnIndex = table.nonHdlMinimumsMgDl.findLastIndex((minMgDl) => minMgDl <= nonHdlMgDl);
  const factor = table.rows[rowIndex]?.factors[columnIndex];
  return factor === undefined ? null : { table, isExtended, rowIndex, columnIndex, factor };
}

/** Friedewald, 1972. */
function estimateFriedewald(panel: LipidPanel): number {
  return calculateNonHdl(panel) - panel.triglyceridesMgDl / 5;
}

/** Martin, 2013, with the extended table of Sajja, 2021. */
function estimateMartinHopkins(panel: LipidPanel): number | null {
  const nonHdlMgDl = calculateNonHdl(panel);
  const lookup = lookUpMartinHopkinsFactor(panel.triglyceridesMgDl, nonHdlMgDl);
  return lookup && nonHdlMgDl - panel.triglyceridesMgDl / lookup.factor;
}

/** The triglyceride term of Sampson, 2020. */
export function calculateSampsonVldl(panel: LipidPanel): number {
  const { triglyceridesMgDl } = panel;
  return (
    triglyceridesMgDl / 8.56 +
    (triglyceridesMgDl * calculateNonHdl(panel)) / 2140 -
    triglyceridesMgDl ** 2 / 16100
  );
}

function estimateSampson(panel: LipidPanel): number {
  return (
    panel.totalCholesterolMgDl / 0.948 - panel.hdlMgDl / 0.971 - calculateSampsonVldl(panel) - 9.44
  );
}

const EQUATIONS = {
  friedewald: estimateFriedewald,
  martinHopkins: estimateMartinHopkins,
  sampson: estimateSampson,
};

/** Returns LDL in mg/dL, or null when method does not accept the triglycerides or LDL is not positive. */
export function calculateLdl(method: LdlMethod, panel: LipidPanel): number | null {
  if (!acceptsTriglycerides(method, panel.triglyceridesMgDl)) return null;
  const ldlMgDl = EQUATIONS[method](panel);
  return ldlMgDl !== null && ldlMgDl > 0 ? ldlMgDl : null;
}
