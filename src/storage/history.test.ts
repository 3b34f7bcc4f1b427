import { createServicesWithRecords } from '@test/saved-records';
import { openDatabase } from '@test/sqlite';

import { findRunningCodeLog } from './code-logs';
import { insertFavourite, listFavouriteIds } from './favourites';
import { countHistory, deleteHistory } from './history';
import { insertRecent, listRecentIds } from './recents';
import { readSettings, writeSetting } from './settings';

let database;

beforeEach(async () => {
  const { connection } = await createServicesWithRecords({
    calculations: [{ id: 'first' }, { id: 'second' }],
    codeLogs: [{ id: 'ended' }, { id: 'running', endedAtMs: null }],
  });
  database = await openDatabase(connection);
  await insertRecent(database, 'burns', 0);
  await insertFavourite(database, 'ldl', 0);
  await writeSetting(database, 'units', 'si');
});

test('does not count a running code', async () => {
  expect(await countHistory(database)).toEqual({ calculationCount: 2, codeLogCount: 1 });
});

test('deletes the recents and the saved records', async () => {
  await deleteHistory(database);

  expect(await listRecentIds(database)).toEqual([]);
  expect(await countHistory(database)).toEqual({ calculationCount: 0, codeLogCount: 0 });
});

test('keeps the favourites, the settings and a running code', async () => {
  await deleteHistory(database);

  expect(await listFavouriteIds(database)).toEqual(['ldl']);
  expect(await readSettings(database)).toMatchObject({ units: 'si' });
  expect(await findRunningCodeLog(database)).toMatchObject({ id: 'running' });
});

test('deletes nothing when its last statement fails', async () => {
  await database.runStatement(
    "CREATE TRIGGER fail_deletion BEFORE DELETE ON code_logs BEGIN SELECT raise(ABORT, 'simulated failure'); END",
  );

  await expect(deleteHistory(database)).rejects.toThrow('simulated failure');

  expect(await countHistory(database)).toEqual({ calculationCount: 2, codeLogCount: 1 });
});
