import type { SqliteConnection } from './database';

/** The migration at index N upgrades format version N to N + 1. Never edit a released migration. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE favourites (
    tool_id TEXT PRIMARY KEY,
    added_at INTEGER NOT NULL,
    sort_order INTEGER NOT NULL
  );

  CREATE TABLE recents (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    tool_id TEXT NOT NULL UNIQUE,
    used_at INTEGER NOT NULL
  );

  CREATE TABLE saved_calculations (
    id TEXT PRIMARY KEY,
    tool_id TEXT NOT NULL,
    formula_version INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    result REAL,
    result_label TEXT NOT NULL,
    band TEXT NOT NULL,
    severity TEXT NOT NULL,
    note TEXT NOT NULL CHECK (length(note) <= 500),
    inputs TEXT NOT NULL,
    units TEXT NOT NULL,
    report TEXT NOT NULL
  );
  CREATE INDEX saved_calculations_by_creation ON saved_calculations (created_at);

  CREATE TABLE code_logs (
    id TEXT PRIMARY KEY,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    patient_group TEXT,
    weight_kg REAL,
    shock_count INTEGER NOT NULL,
    has_rosc INTEGER NOT NULL,
    note TEXT NOT NULL CHECK (length(note) <= 500),
    events TEXT NOT NULL
  );

  CREATE TABLE stats_queue (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    tool_id TEXT NOT NULL,
    opened_at INTEGER NOT NULL
  );
  `,
];

/** Upgrades the database in one transaction, so that a failure leaves it untouched. */
export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new RangeError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }
  if (storedVersion === MIGRATIONS.length) return;
  const statements = [
    ...MIGRATIONS.slice(storedVersion),
    `PRAGMA user_version = ${MIGRATIONS.length};`,
  ];
  await connection.withTransactionAsync(() => connection.execAsync(statements.join('\n')));
}
