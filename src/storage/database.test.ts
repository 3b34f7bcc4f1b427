import { openDatabase } from '@test/sqlite';

import { insertFavourite, listFavouriteIds } from './favourites';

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
