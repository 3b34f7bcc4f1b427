import { createTestConnection } from '@test/sqlite';

import { createDatabase } from './database';
import { insertFavourite, listFavouriteIds } from './favourites';
import { migrateDatabase } from './migrations';
import { insertRecent, listRecentIds } from './recents';

async function openDatabase() {
  const connection = await createTestConnection();
  await migrateDatabase(connection);
  return createDatabase(connection);
}

test('a rollback does not erase a write that was issued during the transaction', async () => {
  const database = await openDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await insertFavourite(transaction, 'rolled-back', 0);
      throw new Error('simulated failure');
    }),
    insertFavourite(database, 'concurrent', 0),
  ]);

  expect(await listFavouriteIds(database)).toEqual(['concurrent']);
});

test('lists the newest favourite first even when the clock was set back', async () => {
  const database = await openDatabase();

  await insertFavourite(database, 'first', 2000);
  await insertFavourite(database, 'second', 1000);

  expect(await listFavouriteIds(database)).toEqual(['second', 'first']);
});

test('keeps the 10 most recent tools, each once', async () => {
  const database = await openDatabase();

  for (const toolId of 'abcdefghijkle') await insertRecent(database, toolId, 0);

  expect((await listRecentIds(database)).join('')).toBe('elkjihgfdc');
});
