import type { Database } from '@/device/Database';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';

/** Configures the connection and applies each pending migration in its own transaction. */
export function prepareDatabase(database: Database, migrations = MIGRATIONS): void {
  const [{ user_version: storedVersion }] = database.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than supported version ${migrations.length}`,
    );
  }

  database.execute('PRAGMA journal_mode = WAL');
  // With WAL, NORMAL survives a killed process and avoids an fsync for each stroke.
  database.execute('PRAGMA synchronous = NORMAL');
  database.execute('PRAGMA foreign_keys = ON');

  for (let version = storedVersion; version < migrations.length; version += 1) {
    runTransaction(database, () => {
      migrations[version].forEach(statement => database.execute(statement));
      database.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
