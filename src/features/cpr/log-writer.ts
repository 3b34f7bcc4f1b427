import { createStore, type StoreApi } from 'zustand';

import type { CodeLog } from '@/domain/cpr/code-log';
import { writeCodeLog } from '@/storage/code-logs';
import type { Database } from '@/storage/database';

export interface LogWriter {
  /** The newest version of each log whose last write failed. */
  store: StoreApi<{ failedLogs: readonly CodeLog[] }>;
  /** Resolves to whether log was committed. */
  saveLog(log: CodeLog): Promise<boolean>;
  retryWrites(): void;
}

export function createLogWriter(database: Database): LogWriter {
  const store: LogWriter['store'] = createStore(() => ({ failedLogs: [] }));
  // Holds only the newest version of each log, so that a retry never overwrites a later write.
  const pendingLogsById = new Map<string, CodeLog>();

  async function saveLog(log: CodeLog): Promise<boolean> {
    pendingLogsById.set(log.id, log);
    const isSaved = await writeCodeLog(database, log).then(
      () => true,
      () => false,
    );
    if (isSaved && pendingLogsById.get(log.id) === log) pendingLogsById.delete(log.id);
    const otherLogs = store.getState().failedLogs.filter(({ id }) => id !== log.id);
    store.setState({ failedLogs: isSaved ? otherLogs : [...otherLogs, log] });
    return isSaved;
  }

  return {
    store,
    saveLog,
    retryWrites: () => pendingLogsById.forEach((log) => void saveLog(log)),
  };
}
