import path from 'node:path';

import type { FactorTable } from '@/data/ldl/factor-tables';
import { groupBy } from '@/domain/lookups/group-by';

import { readCsv, writeTable } from './table-files';

type Column =
  'triglycerides_min_mg_dl' | 'triglycerides_max_mg_dl' | 'non_hdl_min_mg_dl' | 'factor';

function readFactorTable(filePath: string): FactorTable {
  const cells = readCsv<Column>(filePath);
  const cellsByRow = groupBy(cells, (cell) => cell.triglycerides_min_mg_dl);
  return {
    nonHdlMinimumsMgDl: [...new Set(cells.map((cell) => Number(cell.non_hdl_min_mg_dl)))],
    rows: [...cellsByRow.values()].map((rowCells) => ({
      minMgDl: Number(rowCells[0].triglycerides_min_mg_dl),
      maxMgDl: Number(rowCells[0].triglycerides_max_mg_dl),
      factors: rowCells.map(({ factor }) => Number(factor)),
    })),
  };
}

export function buildTables(sourceDirectory: string): void {
  const standard = readFactorTable(path.join(sourceDirectory, 'ldl/martin-hopkins-180.csv'));
  const extended = readFactorTable(
    path.join(sourceDirectory, 'ldl/martin-hopkins-extended-240.csv'),
  );
  // The extended table supersedes the standard table's last row, which covers all TG from 400.
  writeTable('ldl/martin-hopkins.json', {
    standard: { ...standard, rows: standard.rows.slice(0, -1) },
    extended,
  });
}
