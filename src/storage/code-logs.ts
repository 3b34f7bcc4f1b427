import { z } from 'zod';

import {
  CODE_EVENT_TYPES,
  type CodeLog,
  countEvents,
  type EndedCodeLog,
  hasRosc,
  type Patient,
} from '@/domain/cpr/code-log';
import type { CodeLogSummary } from '@/domain/cpr/log-summary';

import type { SqlExecutor } from './database';

type CodeLogRow = Omit<CodeLog, 'patient' | 'events'> & Patient & { events: string };

const SELECT_CODE_LOG = `SELECT id, started_at AS startedAtMs, ended_at AS endedAtMs,
  patient_group AS "group", weight_kg AS weightKg, note, events FROM code_logs`;

function parseCodeLog({ group, weightKg, events, ...columns }: CodeLogRow): CodeLog {
  const eventsSchema = z.array(
    z.object({ type: z.enum(CODE_EVENT_TYPES), elapsedMs: z.number(), text: z.string() }),
  );
  return {
    ...columns,
    patient: { group, weightKg },
    events: eventsSchema.parse(JSON.parse(events)),
  };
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

export async function findRunningCodeLog(database: SqlExecutor): Promise<CodeLog | null> {
  const [row] = await database.readRows<CodeLogRow>(
    `${SELECT_CODE_LOG} WHERE ended_at IS NULL ORDER BY rowid DESC LIMIT 1`,
  );
  return row ? parseCodeLog(row) : null;
}

export async function findEndedCodeLog(
  database: SqlExecutor,
  id: string,
): Promise<EndedCodeLog | null> {
  const [row] = await database.readRows<CodeLogRow & { endedAtMs: number }>(
    `${SELECT_CODE_LOG} WHERE id = ? AND ended_at IS NOT NULL`,
    [id],
  );
  return row ? { ...parseCodeLog(row), endedAtMs: row.endedAtMs } : null;
}

/** Lists the ended logs, newest first, without reading their events. */
export async function listCodeLogSummaries(database: SqlExecutor): Promise<CodeLogSummary[]> {
  const rows = await database.readRows<Omit<CodeLogSummary, 'hasRosc'> & { hasRosc: number }>(
    `SELECT id, started_at AS startedAtMs, ended_at AS endedAtMs, note,
       shock_count AS shockCount, has_rosc AS hasRosc
     FROM code_logs WHERE ended_at IS NOT NULL ORDER BY started_at DESC, rowid DESC`,
  );
  return rows.map((row) => ({ ...row, hasRosc: row.hasRosc === 1 }));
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
