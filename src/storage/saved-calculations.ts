import { SEVERITIES } from '@/domain/tool/bands';
import type {
  CalculationSummary,
  SavedCalculation,
  StoredCalculation,
} from '@/domain/tool/saved-calculation';

import { parseReport, parseTextRecord } from './calculation-json';
import type { SqlExecutor } from './database';
import { selectTimestamp } from './stored-values';

/** SQLite reads a negative LIMIT as no limit. */
const NO_LIMIT = -1;

// SQLite does not enforce column types, so these expressions do: a corrupt row must not fail the list.
const SUMMARY_COLUMNS = `CAST(id AS TEXT) AS id, CAST(tool_id AS TEXT) AS toolId,
  CAST(result_label AS TEXT) AS resultLabel, CAST(band AS TEXT) AS band, severity,
  CAST(note AS TEXT) AS note,
  ${selectTimestamp('created_at')} AS createdAt,
  CASE WHEN json_valid(report) THEN CAST(json_extract(report, '$.toolTitle') AS TEXT) END AS toolTitle`;

type SummaryRow = Omit<CalculationSummary, 'severity'> & { severity: unknown };

interface CalculationRow extends SummaryRow {
  formulaVersion: number;
  inputs: string;
  units: string;
  report: string;
}

function parseSummary(row: SummaryRow): CalculationSummary {
  return {
    ...row,
    severity: SEVERITIES.find((severity) => severity === row.severity) ?? 'neutral',
  };
}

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
export async function listCalculationSummaries(
  database: SqlExecutor,
  limit = NO_LIMIT,
): Promise<CalculationSummary[]> {
  const rows = await database.readRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM saved_calculations ORDER BY created_at DESC, rowid DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseSummary);
}

export async function findCalculation(
  database: SqlExecutor,
  id: string,
): Promise<StoredCalculation | null> {
  const [row] = await database.readRows<CalculationRow>(
    `SELECT ${SUMMARY_COLUMNS}, formula_version AS formulaVersion, inputs, units, report
     FROM saved_calculations WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  return {
    ...parseSummary(row),
    formulaVersion: row.formulaVersion,
    inputs: parseTextRecord(row.inputs),
    units: parseTextRecord(row.units),
    report: parseReport(row.report),
  };
}

export function updateCalculationNote(
  database: SqlExecutor,
  { id, note, updatedAt }: Pick<SavedCalculation, 'id' | 'note' | 'updatedAt'>,
): Promise<void> {
  return database.runStatement(
    'UPDATE saved_calculations SET note = ?, updated_at = ? WHERE id = ?',
    [note, updatedAt, id],
  );
}

export function deleteCalculation(database: SqlExecutor, id: string): Promise<void> {
  return database.runStatement('DELETE FROM saved_calculations WHERE id = ?', [id]);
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
