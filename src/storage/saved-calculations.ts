import { z } from 'zod';

import type { Severity } from '@/domain/tool/bands';
import type { SavedCalculation } from '@/domain/tool/saved-calculation';

import type { SqlExecutor } from './database';

export type CalculationSummary = Pick<
  SavedCalculation,
  'id' | 'toolId' | 'resultLabel' | 'band' | 'note' | 'createdAt'
> & { severity: Severity };

export type StoredForm = Pick<SavedCalculation, 'toolId' | 'inputs' | 'units' | 'createdAt'>;

export function insertCalculation(
  database: SqlExecutor,
  calculation: SavedCalculation,
): Promise<void> {
  return database.runStatement(
    `INSERT INTO saved_calculations (id, tool_id, formula_version, created_at, updated_at, result,
       result_label, band, severity, note, inputs, units, report)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      calculation.id,
      calculation.toolId,
      calculation.formulaVersion,
      calculation.createdAt,
      calculation.updatedAt,
      calculation.result,
      calculation.resultLabel,
      calculation.band,
      calculation.report.band?.severity ?? 'neutral',
      calculation.note,
      JSON.stringify(calculation.inputs),
      JSON.stringify(calculation.units),
      JSON.stringify(calculation.report),
    ],
  );
}

/** Newest first. */
export function listCalculationSummaries(database: SqlExecutor): Promise<CalculationSummary[]> {
  return database.readRows(
    `SELECT id, tool_id AS toolId, result_label AS resultLabel, band, severity, note,
       created_at AS createdAt
     FROM saved_calculations ORDER BY created_at DESC, rowid DESC`,
  );
}

export async function findStoredForm(
  database: SqlExecutor,
  id: string,
): Promise<StoredForm | null> {
  const [row] = await database.readRows<{
    toolId: string;
    inputs: string;
    units: string;
    createdAt: number;
  }>(
    'SELECT tool_id AS toolId, inputs, units, created_at AS createdAt FROM saved_calculations WHERE id = ?',
    [id],
  );
  if (!row) return null;
  const textRecordSchema = z.record(z.string());
  return {
    ...row,
    inputs: textRecordSchema.parse(JSON.parse(row.inputs)),
    units: textRecordSchema.parse(JSON.parse(row.units)),
  };
}

export async function countCalculations(database: SqlExecutor): Promise<number> {
  const [row] = await database.readRows<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM saved_calculations',
  );
  return row?.rowCount ?? 0;
}

export function deleteAllCalculations(database: SqlExecutor): Promise<void> {
  return database.runStatement('DELETE FROM saved_calculations');
}
