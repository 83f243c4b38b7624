import type { Database } from '@/device/Database';
import { createId } from '@/domain/createId';
import { insertRow } from './rows';

/** Returns #RRGGBB values, the oldest first. */
export function listCustomColors(database: Database): string[] {
  return database
    .execute<{ hex: string }>('SELECT hex FROM customColors ORDER BY createdAt, rowid')
    .map(row => row.hex);
}

export function insertCustomColor(database: Database, hex: string): void {
  insertRow(database, 'customColors', { id: createId(), hex, createdAt: Date.now() });
}

export function deleteCustomColor(database: Database, hex: string): void {
  database.execute('DELETE FROM customColors WHERE hex = ?', [hex]);
}
