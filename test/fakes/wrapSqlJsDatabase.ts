import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database, SqlValue } from '@/device/Database';

/** Real SQLite, compiled to WebAssembly, behind the app's interface. */
export function wrapSqlJsDatabase(connection: SqlJsDatabase): Database {
  return {
    execute<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // The connection holds the only copy of the data, which must outlive a simulated relaunch.
    close() {},
  };
}
