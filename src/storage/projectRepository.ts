import type { Database } from '@/device/Database';
import type { Project } from '@/domain/project';
import { deleteRow, findRow, insertRow, updateRow } from './rows';

/** Most recently edited first. */
export function listProjects(database: Database): Project[] {
  return database.execute<Project>('SELECT * FROM projects ORDER BY updatedAt DESC, id DESC');
}

export function findProject(database: Database, id: string): Project | null {
  return findRow<Project>(database, 'projects', id);
}

export function insertProject(database: Database, project: Project): void {
  insertRow(database, 'projects', project);
}

export function updateProject(database: Database, id: string, changes: Partial<Project>): void {
  updateRow(database, 'projects', id, changes);
}

/** Also deletes the project's layers, and detaches its recordings. */
export function deleteProjectRow(database: Database, id: string): void {
  deleteRow(database, 'projects', id);
}
