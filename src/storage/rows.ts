import type { Database, SqlValue } from '@/device/Database';

type TableName = 'projects' | 'layers' | 'customColors' | 'recordings';

/** The keys of a row are column names from the source code. Its values are always bound. */
type RowValues<Row> = { [Column in keyof Row]: SqlValue };

export function insertRow<Row extends RowValues<Row>>(
  database: Database,
  table: TableName,
  row: Row,
): void {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?').join(', ');
  database.execute(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders})`,
    Object.values<SqlValue>(row),
  );
}

export function updateRow<Row extends RowValues<Row>>(
  database: Database,
  table: TableName,
  id: string,
  changes: Row,
): void {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  database.execute(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values<SqlValue>(changes),
    id,
  ]);
}

export function findRow<Row>(database: Database, table: TableName, id: string): Row | null {
  return database.execute<Row>(`SELECT * FROM ${table} WHERE id = ?`, [id])[0] ?? null;
}

export function deleteRow(database: Database, table: TableName, id: string): void {
  database.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
