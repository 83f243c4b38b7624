import type { Database } from '@/device/Database';

/** Commits everything that `operation` writes, or rolls it back and rethrows. Does not nest. */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  database.execute('BEGIN IMMEDIATE');
  try {
    const result = operation();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    try {
      database.execute('ROLLBACK');
    } catch {
      // After SQLITE_FULL or an I/O error, SQLite may already have rolled back.
    }
    throw error;
  }
}
