import { parseSettings, type Settings } from '@/domain/settings';

import type { SqlExecutor } from './database';

export async function readSettings(database: SqlExecutor): Promise<Settings> {
  const rows = await database.readRows<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
  );
  return parseSettings(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

export function writeSetting<Key extends keyof Settings>(
  database: SqlExecutor,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return database.runStatement('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    String(value),
  ]);
}
