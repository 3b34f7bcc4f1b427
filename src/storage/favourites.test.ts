import { openDatabase } from '@test/sqlite';

import { insertFavourite, listFavouriteIds } from './favourites';

test('lists the newest favourite first even when the clock was set back', async () => {
  const database = await openDatabase();

  await insertFavourite(database, 'first', 2000);
  await insertFavourite(database, 'second', 1000);

  expect(await listFavouriteIds(database)).toEqual(['second', 'first']);
});
