type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface SqlExecutor {
  readRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
}

export interface Database extends SqlExecutor {
  /** Commits when task resolves and rolls back when it rejects. task must use only its argument. */
  runTransaction(task: (transaction: SqlExecutor) => Promise<void>): Promise<void>;
}

/**
 * Serializes every operation on connection. withTransactionAsync absorbs concurrent queries, so
 * without the queue one transaction's rollback could erase an unrelated write.
 */
export function createDatabase(connection: SqliteConnection): Database {
  const executor: SqlExecutor = {
    readRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    async runStatement(sql, parameters = []) {
      await connection.runAsync(sql, parameters);
    },
  };

  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation, operation);
    queueTail = result;
    return result;
  }

  return {
    readRows: (sql, parameters) => enqueueOperation(() => executor.readRows(sql, parameters)),
    runStatement: (sql, parameters) =>
      enqueueOperation(() => executor.runStatement(sql, parameters)),
    runTransaction: (task) =>
      enqueueOperation(() => connection.withTransactionAsync(() => task(executor))),
  };
}

/** Replaces a database that could not be opened: every operation rejects with cause. */
export function createUnavailableDatabase(cause: unknown): Database {
  const rejectOperation = (): Promise<never> =>
    Promise.reject(new Error('The database is unavailable', { cause }));
  return {
    readRows: rejectOperation,
    runStatement: rejectOperation,
    runTransaction: rejectOperation,
  };
}
