import { createId } from '@/domain/createId';
import type { Project } from '@/domain/project';
import { createDefaultTitle } from '@/domain/title';
import { insertProject } from '@/storage/projectRepository';
import type { ServiceContext } from './serviceContext';

export function createLiveProject({ database }: ServiceContext): Project {
  const createdAt = Date.now();
  const project: Project = {
    id: createId(),
    title: createDefaultTitle('live', createdAt),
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
