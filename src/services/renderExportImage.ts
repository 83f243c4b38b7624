import { createCachePath } from '@/storage/storedPaths';
import { renderScene, type Scene } from './renderScene';
import type { ServiceContext } from './serviceContext';

const EXPORT_MAX_EDGE_PX = 4096;

/** Returns the path of a JPEG in the cache directory. */
export async function renderExportImage(context: ServiceContext, scene: Scene): Promise<string> {
  const outputPath = createCachePath(context.device.fileSystem, 'jpg');
  await renderScene(context, scene, { maxEdgePx: EXPORT_MAX_EDGE_PX, outputPath });
  return outputPath;
}
