import { createId } from '@/domain/createId';
import { getFrameTimeMs } from '@/domain/frames/frameTable';
import { importMedia } from '@/services/importMedia';
import { openProject } from '@/services/openProject';
import { openServiceContext } from '@/services/openServiceContext';
import type { ServiceContext } from '@/services/serviceContext';
import { updateProjectThumbnail } from '@/services/updateProjectThumbnail';
import { saveLayer } from '@/storage/layerRepository';
import { updateProject } from '@/storage/projectRepository';
import type { BrowserDevice } from '../standIns/createBrowserDevice';
import { SAMPLE_PROJECTS, type SampleProject } from './sampleProjects';

const DAY_MS = 24 * 60 * 60 * 1000;

async function seedProject(
  context: ServiceContext,
  sample: SampleProject,
  location: string,
): Promise<void> {
  const { id } = await importMedia(context, sample.kind, {
    location,
    name: sample.title,
    isTemporaryCopy: false,
  });
  const { media } = (await openProject(context, id))!;

  sample.layers.forEach(({ frameIndex, strokes }, sortOrder) => {
    const startMs = media.mode === 'video' ? getFrameTimeMs(media.frameTable, frameIndex) : 0;
    saveLayer(context.database, id, { id: createId(), startMs, endMs: null, sortOrder, strokes });
  });

  const [firstLayer] = sample.layers;
  await updateProjectThumbnail(context, id, {
    ...firstLayer,
    media,
    viewportSize: media.size,
    captureCameraStill: () => Promise.reject(new Error('A sample project has no camera')),
  });
  updateProject(context.database, id, {
    lastFrameIndex: firstLayer.frameIndex,
    updatedAt: Date.now() - sample.ageDays * DAY_MS,
  });
}

/** Creates the samples with the app's own services, as a user's import and drawing would. */
export async function seedSampleProjects(device: BrowserDevice): Promise<void> {
  const context = await openServiceContext(device);
  await Promise.all(
    SAMPLE_PROJECTS.map(async sample => {
      const file = await (await fetch(sample.url)).blob();
      await seedProject(context, sample, device.fileSystem.mountFile(file));
    }),
  );
}
