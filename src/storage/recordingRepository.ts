import type { Database } from '@/device/Database';
import type { Recording } from '@/domain/recording/recording';
import { deleteRow, findRow, insertRow, updateRow } from './rows';

/** Newest first, in every status. */
export function listRecordings(database: Database): Recording[] {
  return database.execute<Recording>('SELECT * FROM recordings ORDER BY createdAt DESC');
}

/** Newest first, in every status. */
export function listProjectRecordings(database: Database, projectId: string): Recording[] {
  return database.execute<Recording>(
    'SELECT * FROM recordings WHERE projectId = ? ORDER BY createdAt DESC',
    [projectId],
  );
}

/** Newest first, without those that are still being written. */
export function listFinishedRecordings(database: Database): Recording[] {
  return database.execute<Recording>(
    "SELECT * FROM recordings WHERE status IN ('ready', 'failed') ORDER BY createdAt DESC",
  );
}

export function findRecording(database: Database, id: string): Recording | null {
  return findRow<Recording>(database, 'recordings', id);
}

export function insertRecording(database: Database, recording: Recording): void {
  insertRow(database, 'recordings', recording);
}

export function updateRecording(database: Database, id: string, changes: Partial<Recording>): void {
  updateRow(database, 'recordings', id, changes);
}

export function deleteRecordingRow(database: Database, id: string): void {
  deleteRow(database, 'recordings', id);
}
