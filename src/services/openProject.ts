import type { FrameTable } from '@/domain/frames/frameTable';
import type { Size } from '@/domain/geometry';
import type { Project } from '@/domain/project';
import { findProject } from '@/storage/projectRepository';
import { resolveStoredPath } from '@/storage/storedPaths';
import { readFrameTable } from './readFrameTable';
import type { ServiceContext } from './serviceContext';

/** Live strokes are stored in a square that covers the viewport, so rotation cannot distort them. */
const LIVE_MEDIA_SIZE = { width: 1920, height: 1920 };

export type ProjectMedia =
  | { mode: 'video'; size: Size; path: string; frameTable: FrameTable }
  | { mode: 'image'; size: Size; path: string }
  | { mode: 'live'; size: Size };

export interface OpenedProject {
  project: Project;
  media: ProjectMedia;
}

/** Returns null when the project or its media file no longer exists. */
export async function openProject(
  { device, database }: ServiceContext,
  projectId: string,
): Promise<OpenedProject | null> {
  const project = findProject(database, projectId);
  if (project?.mode === 'live') return { project, media: { mode: 'live', size: LIVE_MEDIA_SIZE } };
  if (!project?.mediaPath || !project.width || !project.height) return null;

  const path = resolveStoredPath(device.fileSystem, project.mediaPath);
  if (!(await device.fileSystem.exists(path))) return null;

  const size = { width: project.width, height: project.height };
  if (project.mode === 'image') return { project, media: { mode: 'image', size, path } };

  const frameTable = await readFrameTable(device.fileSystem, path, project.durationMs ?? 0);
  return { project, media: { mode: 'video', size, path, frameTable } };
}
