export type SqlValue = string | number | Uint8Array | null;

/** One synchronous SQLite connection. */
export interface Database {
  /** Runs one statement and returns its rows. Throws the SQLite error, a full disk included. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Row[];
  close(): void;
}
