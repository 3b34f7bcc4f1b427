import { z } from 'zod';

import {
  CODE_EVENT_TYPES,
  type CodeLog,
  countEvents,
  hasEnded,
  hasRosc,
  PATIENT_GROUPS,
} from '@/domain/cpr/code-log';
import type { CodeLogSummary, StoredCodeLog } from '@/domain/cpr/log-summary';

import type { SqlExecutor } from './database';
import { parseJson, selectTimestamp } from './stored-values';

type SummaryRow = Omit<CodeLogSummary, 'hasRosc'> & { hasRosc: number };
type CodeLogRow = SummaryRow & { group: unknown; weightKg: unknown; events: string };

const SUMMARY_COLUMNS = `id, CAST(note AS TEXT) AS note,
  ${selectTimestamp('started_at')} AS startedAtMs, ${selectTimestamp('ended_at')} AS endedAtMs,
  shock_count AS shockCount, has_rosc AS hasRosc`;
const SELECT_CODE_LOG = `SELECT ${SUMMARY_COLUMNS}, patient_group AS "group",
  weight_kg AS weightKg, events FROM code_logs`;

function parseSummary(row: SummaryRow): CodeLogSummary {
  return { ...row, hasRosc: row.hasRosc === 1 };
}

/** Returns null when row is corrupt. */
function parseCodeLog(row: CodeLogRow): CodeLog | null {
  const { id, startedAtMs, endedAtMs, note } = row;
  const { data: patient } = z
    .object({ group: z.enum(PATIENT_GROUPS).nullable(), weightKg: z.number().nullable() })
    .safeParse(row);
  const events = parseJson(
    row.events,
    z.array(z.object({ type: z.enum(CODE_EVENT_TYPES), elapsedMs: z.number(), text: z.string() })),
  );
  if (startedAtMs === null || !patient || !events) return null;
  return { id, startedAtMs, endedAtMs, patient, events, note };
}

/** Writes the whole log in one statement, so a write is atomic and safe to repeat. */
export function writeCodeLog(database: SqlExecutor, log: CodeLog): Promise<void> {
  return database.runStatement(
    `INSERT OR REPLACE INTO code_logs (id, started_at, ended_at, patient_group, weight_kg,
       shock_count, has_rosc, note, events)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      log.id,
      log.startedAtMs,
      log.endedAtMs,
      log.patient.group,
      log.patient.weightKg,
      countEvents(log.events, 'shock'),
      Number(hasRosc(log.events)),
      log.note,
      JSON.stringify(log.events),
    ],
  );
}

/** Resolves to null when no code is running, or when its row is corrupt. */
export async function findRunningCodeLog(database: SqlExecutor): Promise<CodeLog | null> {
  const [row] = await database.readRows<CodeLogRow>(
    `${SELECT_CODE_LOG} WHERE ended_at IS NULL ORDER BY rowid DESC LIMIT 1`,
  );
  return row ? parseCodeLog(row) : null;
}

export async function findEndedCodeLog(
  database: SqlExecutor,
  id: string,
): Promise<StoredCodeLog | null> {
  const [row] = await database.readRows<CodeLogRow>(
    `${SELECT_CODE_LOG} WHERE id = ? AND ended_at IS NOT NULL`,
    [id],
  );
  if (!row) return null;
  const log = parseCodeLog(row);
  return { summary: parseSummary(row), log: log && hasEnded(log) ? log : null };
}

/** Lists the ended logs, newest first, without reading their events. */
export async function listCodeLogSummaries(database: SqlExecutor): Promise<CodeLogSummary[]> {
  const rows = await database.readRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM code_logs
     WHERE ended_at IS NOT NULL ORDER BY started_at DESC, rowid DESC`,
  );
  return rows.map(parseSummary);
}

export function updateCodeLogNote(database: SqlExecutor, id: string, note: string): Promise<void> {
  return database.runStatement('UPDATE code_logs SET note = ? WHERE id = ?', [note, id]);
}

export function deleteCodeLog(database: SqlExecutor, id: string): Promise<void> {
  return database.runStatement('DELETE FROM code_logs WHERE id = ?', [id]);
}

export async function countEndedCodeLogs(database: SqlExecutor): Promise<number> {
  const [row] = await database.readRows<{ logCount: number }>(
    'SELECT count(*) AS logCount FROM code_logs WHERE ended_at IS NOT NULL',
  );
  return row?.logCount ?? 0;
}

/** Keeps the running code. */
export function deleteEndedCodeLogs(database: SqlExecutor): Promise<void> {
  return database.runStatement('DELETE FROM code_logs WHERE ended_at IS NOT NULL');
}
