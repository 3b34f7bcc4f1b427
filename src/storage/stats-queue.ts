import type { Database, SqlExecutor } from './database';

const MAX_QUEUED_EVENT_COUNT = 5000;

export interface QueuedEvent {
  id: number;
  toolId: string;
  openedAtMs: number;
}

/** Appends an event. A full queue drops its oldest event. */
export function enqueueEvent(
  database: Database,
  toolId: string,
  openedAtMs: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('INSERT INTO stats_queue (tool_id, opened_at) VALUES (?, ?)', [
      toolId,
      openedAtMs,
    ]);
    await transaction.runStatement(
      'DELETE FROM stats_queue WHERE id <= (SELECT id FROM stats_queue ORDER BY id DESC LIMIT 1 OFFSET ?)',
      [MAX_QUEUED_EVENT_COUNT],
    );
  });
}

/** Oldest first. */
export function listQueuedEvents(database: SqlExecutor, limit: number): Promise<QueuedEvent[]> {
  return database.readRows(
    'SELECT id, tool_id AS toolId, opened_at AS openedAtMs FROM stats_queue ORDER BY id LIMIT ?',
    [limit],
  );
}

/** Deletes the event with lastId and every older one. */
export function dequeueEvents(database: SqlExecutor, lastId: number): Promise<void> {
  return database.runStatement('DELETE FROM stats_queue WHERE id <= ?', [lastId]);
}

export function clearStatsQueue(database: SqlExecutor): Promise<void> {
  return database.runStatement('DELETE FROM stats_queue');
}
