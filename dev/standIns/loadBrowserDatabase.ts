import { createStore, get } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlJsUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database, SqlValue } from '@/device/Database';
import { wrapSqlJsDatabase } from '@test/fakes/wrapSqlJsDatabase';

const DATABASE_KEY = 'database';
const databaseStore = createStore('chalkover-database', 'database');

/** sql.js works in memory, so its image is copied to IndexedDB after each task that writes. */
export async function loadBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlJsUrl });
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY, databaseStore));
  const database = wrapSqlJsDatabase(connection);
  let isSaveScheduled = false;

  function saveImage(): void {
    isSaveScheduled = false;
    const image = connection.export();
    // `export` reopens the connection, which resets this setting.
    connection.run('PRAGMA foreign_keys = ON');
    void databaseStore('readwrite', store => {
      store.put(image, DATABASE_KEY);
      // An explicit commit completes even if the page is reloaded next.
      store.transaction.commit();
    });
  }

  return {
    ...database,
    execute<Row>(sql: string, parameters?: SqlValue[]) {
      if (!isSaveScheduled && !sql.startsWith('SELECT')) {
        isSaveScheduled = true;
        queueMicrotask(saveImage);
      }
      return database.execute<Row>(sql, parameters);
    },
  };
}
