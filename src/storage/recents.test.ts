import { openDatabase } from '@test/sqlite';

import { insertRecent, listRecentIds } from './recents';

test('keeps the 10 most recent tools, each once', async () => {
  const database = await openDatabase();

  for (const toolId of 'abcdefghijkle') await insertRecent(database, toolId, 0);

  expect((await listRecentIds(database)).join('')).toBe('elkjihgfdc');
});
