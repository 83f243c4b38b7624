import { createId } from '@/domain/createId';
import { formatCalendarDate, formatClockTime } from '@/domain/formatDate';
import type { Project } from '@/domain/project';
import { insertProject } from '@/storage/projectRepository';
import type { ServiceContext } from './serviceContext';

export function createLiveProject({ database }: ServiceContext): Project {
  const createdAt = Date.now();
  const project: Project = {
    id: createId(),
    title: `Live ${formatCalendarDate(createdAt, createdAt)}, ${formatClockTime(createdAt)}`,
    mode: 'live',
    mediaPath: null,
    mediaType: null,
    durationMs: null,
    width: null,
    height: null,
    fps: null,
    thumbnailPath: null,
    lastFrameIndex: 0,
    createdAt,
    updatedAt: createdAt,
  };
  insertProject(database, project);
  return project;
}
