import { open, type NitroSQLiteConnection, type SQLiteValue } from 'react-native-nitro-sqlite';
import type { Database, SqlValue } from '@/device/Database';

/** nitro-sqlite exchanges blobs as ArrayBuffer. `slice` drops the bytes outside a view. */
function convertParameter(value: SqlValue): SQLiteValue {
  return value instanceof Uint8Array ? value.slice().buffer : value;
}

function convertRow(row: Record<string, unknown>): unknown {
  for (const column of Object.keys(row)) {
    const value = row[column];
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
  }
  return row;
}

/**
 * Android mounts the app again in the same runtime when it recreates the activity, and
 * nitro-sqlite throws for a database that is already open.
 */
let openConnection: NitroSQLiteConnection | null = null;

export async function openNativeDatabase(): Promise<Database> {
  openConnection ??= open({ name: 'chalkover.sqlite' });
  const connection = openConnection;
  return {
    execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const result = connection.execute(sql, parameters.map(convertParameter));
      return result.rows._array.map(convertRow) as Row[];
    },
    close() {
      connection.close();
      openConnection = null;
    },
  };
}
