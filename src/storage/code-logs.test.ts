import { closeLog } from '@/domain/cpr/running-code';
import { buildCode, START_MS } from '@test/cpr-codes';
import { openDatabase } from '@test/sqlite';

import {
  deleteEndedCodeLogs,
  findEndedCodeLog,
  listCodeLogSummaries,
  writeCodeLog,
} from './code-logs';

const ENDED_LOG = {
  ...closeLog(
    buildCode([5, 'shock'], [8, 'note', `'); DROP TABLE code_logs; -- "😀"`], [9, 'rosc']),
  ),
  id: 'ended',
  patient: { group: 'child', weightKg: 10.5 },
};

async function openDatabaseWithLogs() {
  const database = await openDatabase();
  await writeCodeLog(database, ENDED_LOG);
  await writeCodeLog(database, { ...buildCode().log, id: 'running' });
  return database;
}

test('reads a log back as it was written', async () => {
  const { log } = await findEndedCodeLog(await openDatabaseWithLogs(), 'ended');

  expect(log).toEqual(ENDED_LOG);
});

test('summarizes only the ended logs', async () => {
  expect(await listCodeLogSummaries(await openDatabaseWithLogs())).toEqual([
    {
      id: 'ended',
      startedAtMs: START_MS,
      endedAtMs: START_MS + 9000,
      note: '',
      shockCount: 1,
      hasRosc: true,
    },
  ]);
});

test('deleting the ended logs keeps the running code', async () => {
  const database = await openDatabaseWithLogs();

  await deleteEndedCodeLogs(database);

  expect(await database.readRows('SELECT id FROM code_logs')).toEqual([{ id: 'running' }]);
});
