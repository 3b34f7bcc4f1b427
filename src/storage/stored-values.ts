// SQLite does not enforce column types, and a corrupt value must not fail the read of its row.
import type { z } from 'zod';

/** The largest timestamp that a Date can hold. */
const MAX_TIMESTAMP_MS = 8.64e15;

/** Returns the SQL expression for columnName that is NULL unless it holds a timestamp. */
export function selectTimestamp(columnName: string): string {
  return `CASE WHEN ${columnName} BETWEEN 0 AND ${MAX_TIMESTAMP_MS} THEN ${columnName} END`;
}

/** Returns null when json is malformed or does not match schema. */
export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
