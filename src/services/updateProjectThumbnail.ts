import { findProject, updateProject } from '@/storage/projectRepository';
import { createStoredPath, resolveStoredPath, THUMBNAIL_EDGE_PX } from '@/storage/storedPaths';
import { renderScene, type Scene } from './renderScene';
import type { ServiceContext } from './serviceContext';

/** Each thumbnail has a new path, because `<Image>` caches by URI. On failure the old one stays. */
export async function updateProjectThumbnail(
  context: ServiceContext,
  projectId: string,
  scene: Scene,
): Promise<void> {
  const { database, device } = context;
  const thumbnailPath = createStoredPath('thumbnails', 'jpg');
  let unusedPath: string | null = thumbnailPath;
  try {
    const outputPath = resolveStoredPath(device.fileSystem, thumbnailPath);
    await renderScene(context, scene, { maxEdgePx: THUMBNAIL_EDGE_PX, outputPath });

    const project = findProject(database, projectId);
    if (project) {
      updateProject(database, projectId, { thumbnailPath });
      unusedPath = project.thumbnailPath;
    }
  } finally {
    if (unusedPath)
      await device.fileSystem.remove(resolveStoredPath(device.fileSystem, unusedPath));
  }
}
