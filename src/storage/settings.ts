import { parseSettings, type Settings } from '@/domain/settings';

import type { Database, SqlExecutor } from './database';
import { clearStatsQueue } from './stats-queue';

export async function readSettings(database: SqlExecutor): Promise<Settings> {
  const rows = await database.readRows<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
  );
  return parseSettings(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

/** Turning statistics off empties their queue in the same transaction. */
export function writeSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      String(value),
    ]);
    if (key === 'analytics' && !value) await clearStatsQueue(transaction);
  });
}
