import path from 'node:path';

import type { FactorTable } from '@/data/ldl/factor-tables';

import { readCsv, writeTable } from './table-files';

type Column =
  'triglycerides_min_mg_dl' | 'triglycerides_max_mg_dl' | 'non_hdl_min_mg_dl' | 'factor';

function readFactorTable(filePath: string): FactorTable {
  const cells = readCsv<Column>(filePath);
  const rowsByMin = new Map<number, FactorTable['rows'][number]>();
  for (const cell of cells) {
    const minMgDl = Number(cell.triglycerides_min_mg_dl);
    const row = rowsByMin.get(minMgDl) ?? {
      minMgDl,
      maxMgDl: Number(cell.triglycerides_max_mg_dl),
      factors: [],
    };
    row.factors.push(Number(cell.factor));
    rowsByMin.set(minMgDl, row);
  }
  return {
    nonHdlMinimumsMgDl: [...new Set(cells.map((cell) => Number(cell.non_hdl_min_mg_dl)))],
    rows: [...rowsByMin.values()],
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
