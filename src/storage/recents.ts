import type { Database, SqlExecutor } from './database';

export const MAX_RECENT_COUNT = 10;

/** Most recently used first. */
export async function listRecentIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.readRows<{ tool_id: string }>(
    'SELECT tool_id FROM recents ORDER BY sequence DESC',
  );
  return rows.map((row) => row.tool_id);
}

export function insertRecent(database: Database, toolId: string, usedAtMs: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'INSERT OR REPLACE INTO recents (tool_id, used_at) VALUES (?, ?)',
      [toolId, usedAtMs],
    );
    await transaction.runStatement(
      'DELETE FROM recents WHERE sequence NOT IN (SELECT sequence FROM recents ORDER BY sequence DESC LIMIT ?)',
      [MAX_RECENT_COUNT],
    );
  });
}

export function deleteRecents(database: SqlExecutor): Promise<void> {
  return database.runStatement('DELETE FROM recents');
}
