import type { SqlExecutor } from './database';

/** Newest first. */
export async function listFavouriteIds(database: SqlExecutor): Promise<string[]> {
  const rows = await database.readRows<{ tool_id: string }>(
    'SELECT tool_id FROM favourites ORDER BY sort_order DESC',
  );
  return rows.map((row) => row.tool_id);
}

export function insertFavourite(
  database: SqlExecutor,
  toolId: string,
  addedAtMs: number,
): Promise<void> {
  return database.runStatement(
    `INSERT OR REPLACE INTO favourites (tool_id, added_at, sort_order)
     SELECT ?, ?, coalesce(max(sort_order), 0) + 1 FROM favourites`,
    [toolId, addedAtMs],
  );
}

export function deleteFavourite(database: SqlExecutor, toolId: string): Promise<void> {
  return database.runStatement('DELETE FROM favourites WHERE tool_id = ?', [toolId]);
}
