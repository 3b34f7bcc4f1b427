import initSqlJs from 'sql.js';

import { createDatabase } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrations';

/**
 * Creates a real in-memory SQLite database with the interface of expo-sqlite's connection.
 * Set `failsWrites` to make every statement reject, as on a full disk.
 */
export async function createTestConnection(databaseBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(databaseBytes);
  const connection = {
    sqlite,
    failsWrites: false,
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters) {
      if (connection.failsWrites) throw new Error('database or disk is full');
      sqlite.run(sql, parameters);
    },
    async getAllAsync(sql, parameters = []) {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
  return connection;
}

/** Migrates existingConnection, or a new one, and returns the app's Database over it. */
export async function openDatabase(existingConnection?) {
  const connection = existingConnection ?? (await createTestConnection());
  await migrateDatabase(connection);
  return createDatabase(connection);
}
