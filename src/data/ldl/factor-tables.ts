/** Martin/Hopkins TG:VLDL-C ratios. Rows are triglyceride strata; columns are non-HDL strata. */
export interface FactorTable {
  nonHdlMinimumsMgDl: number[];
  rows: { minMgDl: number; maxMgDl: number; factors: number[] }[];
}

export function loadFactorTables(): Record<'standard' | 'extended', FactorTable> {
  return require('./martin-hopkins.json');
}
