import { MINUTE_MS } from '@/domain/cpr/duration';
import type { SavedCalculation } from '@/domain/tool/saved-calculation';
import { ldlTool } from '@/domain/tools/ldl';
import { CATALOGUE } from '@/features/catalogue/catalogue';
import { isToolEntry } from '@/features/catalogue/catalogue-entry';
import type { Services } from '@/services/services';
import { writeCodeLog } from '@/storage/code-logs';
import { createDatabase, type SqlExecutor } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrations';
import { countCalculations, insertCalculation } from '@/storage/saved-calculations';

import { getLaunchParameter } from './launch-parameter';
import { createSampleCalculation, createSampleCodeLog } from './sample-records';

const NOTES = [
  'Leito 4, reavaliar diurese às 11h',
  'Repetir em 3 meses',
  '',
  'Box 2, aguarda exames',
  '',
];
const ROW_INTERVAL_MS = 347 * MINUTE_MS;

/** Inserts one CPR log, and rowCount calculations that cycle through the tools. */
async function insertSampleRows(database: SqlExecutor, rowCount: number): Promise<void> {
  const nowMs = Date.now();
  const samples = CATALOGUE.filter(isToolEntry).map((tool) => createSampleCalculation(tool, nowMs));
  const cycleCount = Math.ceil(rowCount / samples.length);
  const rows = Array.from({ length: cycleCount }, () => samples)
    .flat()
    .slice(0, rowCount);
  for (const [index, row] of rows.entries()) {
    await insertCalculation(database, {
      ...row,
      id: `sample-${index}`,
      note: NOTES[index % NOTES.length] ?? '',
      createdAt: nowMs - index * ROW_INTERVAL_MS,
    });
  }
  await writeCodeLog(database, createSampleCodeLog(nowMs - 2.5 * ROW_INTERVAL_MS));
}

/** Inserts a row of an earlier formula, a row of an unknown tool, and a corrupt row of each kind. */
async function insertFaultyRows(database: SqlExecutor): Promise<void> {
  const sample = createSampleCalculation(ldlTool, Date.now());
  const faults: Partial<SavedCalculation>[] = [
    {
      id: 'outdated',
      formulaVersion: 0,
      resultLabel: '143 mg/dL',
      report: { ...sample.report, valueText: '143' },
    },
    { id: 'unknown', toolId: 'unknown' },
    { id: 'corrupt' },
  ];
  for (const fault of faults) await insertCalculation(database, { ...sample, ...fault });
  await database.runStatement(
    "UPDATE saved_calculations SET inputs = '{', report = '{', created_at = '' WHERE id = 'corrupt'",
  );
  await writeCodeLog(database, { ...createSampleCodeLog(Date.now()), id: 'corrupt' });
  await database.runStatement("UPDATE code_logs SET events = '{' WHERE id = 'corrupt'");
}

/** Adds rows only to a database without calculations. A fault lasts until the next launch. */
async function applyScenario(database: SqlExecutor, scenario: string): Promise<void> {
  if (scenario === 'readonly') return database.runStatement('PRAGMA query_only = ON');
  // A temporary table hides the stored table of the same name.
  if (scenario === 'unreadable')
    return database.runStatement('CREATE TEMP TABLE saved_calculations (id)');
  if ((await countCalculations(database)) > 0) return;
  return scenario === 'faulty'
    ? insertFaultyRows(database)
    : insertSampleRows(database, Number(scenario));
}

/**
 * Prepares the database as the `storage` parameter of the launch URL asks: a number of sample rows,
 * `faulty`, `readonly`, `unreadable` or `unavailable`.
 */
export function createStorageStandIns({ openSqlite }: Services): Partial<Services> {
  const scenario = getLaunchParameter('storage');
  if (!scenario) return {};
  return {
    async openSqlite() {
      if (scenario === 'unavailable') throw new Error('The launch URL has storage=unavailable');
      const connection = await openSqlite();
      await migrateDatabase(connection);
      await createDatabase(connection).runTransaction((transaction) =>
        applyScenario(transaction, scenario),
      );
      return connection;
    },
  };
}
