import { countEndedCodeLogs, deleteEndedCodeLogs } from './code-logs';
import type { Database, SqlExecutor } from './database';
import { deleteRecents } from './recents';
import { countCalculations, deleteAllCalculations } from './saved-calculations';

export interface HistoryCounts {
  calculationCount: number;
  codeLogCount: number;
}

export async function countHistory(database: SqlExecutor): Promise<HistoryCounts> {
  return {
    calculationCount: await countCalculations(database),
    codeLogCount: await countEndedCodeLogs(database),
  };
}

/** Deletes the recents and the saved records. Favourites, settings and a running code remain. */
export function deleteHistory(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteRecents(transaction);
    await deleteAllCalculations(transaction);
    await deleteEndedCodeLogs(transaction);
  });
}
