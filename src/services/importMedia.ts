import type { Device } from '@/device/Device';
import type { DecodeOutput } from '@/device/MediaDecoder';
import type { PickedFile } from '@/device/MediaImporter';
import { ContainerError } from '@/domain/container/containerError';
import { createId } from '@/domain/createId';
import { ImportError } from '@/domain/import/importError';
import {
  checkFileSize,
  checkFreeSpace,
  checkResolution,
  MAX_IMAGE_EDGE_PX,
  MAX_STORED_IMAGE_BYTES,
} from '@/domain/import/importRules';
import { createImportTitle } from '@/domain/import/importTitle';
import { createDefaultTitle } from '@/domain/title';
import { detectImageType, detectVideoType, SIGNATURE_BYTES } from '@/domain/import/mediaType';
import type { MediaKind, Project } from '@/domain/project';
import { insertProject } from '@/storage/projectRepository';
import {
  createStoredPath,
  resolveStoredPath,
  THUMBNAIL_EDGE_PX,
  type StoredDirectory,
} from '@/storage/storedPaths';
import { readVideoFile } from './readVideoFile';
import type { ServiceContext } from './serviceContext';

export interface ImportOptions {
  /** The fraction of the file that is in app storage, 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

interface ImportJob extends ImportOptions {
  device: Device;
  file: PickedFile;
  sizeBytes: number;
  /** The first `SIGNATURE_BYTES` of the file. */
  header: Uint8Array;
  /** Returns a new stored path and its absolute form. A failed import removes the file. */
  reservePath(directory: StoredDirectory, extension: string): [string, string];
}

type StoredMedia = Pick<
  Project,
  'mediaPath' | 'mediaType' | 'durationMs' | 'width' | 'height' | 'fps' | 'thumbnailPath'
>;

/** Past the fade from black that many clips start with. */
const THUMBNAIL_OFFSET_MS = 3000;

function checkCancellation(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ImportError({ reason: 'cancelled' });
}

async function checkStorage({ device, file, sizeBytes }: ImportJob): Promise<void> {
  // A picker's copy already takes its space, and is moved rather than copied again.
  const reusedBytes = file.isTemporaryCopy ? sizeBytes : 0;
  checkFreeSpace(sizeBytes, (await device.fileSystem.getFreeBytes()) + reusedBytes);
}

/** Returns the stored path, or null on failure: a project works without a thumbnail. */
async function storeThumbnail(
  job: ImportJob,
  extension: string,
  writeThumbnail: (output: DecodeOutput) => Promise<unknown>,
): Promise<string | null> {
  const [thumbnailPath, outputPath] = job.reservePath('thumbnails', extension);
  try {
    await writeThumbnail({ maxEdgePx: THUMBNAIL_EDGE_PX, outputPath });
    return thumbnailPath;
  } catch {
    await Promise.allSettled([job.device.fileSystem.remove(outputPath)]);
    return null;
  }
}

async function storeVideo(job: ImportJob): Promise<StoredMedia> {
  const { device, file, sizeBytes, signal, onProgress } = job;
  const mediaType = detectVideoType(job.header);
  if (!mediaType) throw new ImportError({ reason: 'wrongType', kind: 'video' });
  checkFileSize(sizeBytes);
  const video = await readVideoFile(device.fileSystem, file.location);
  if (video.isTruncated) throw new ImportError({ reason: 'damagedFile', kind: 'video' });
  checkResolution(video);
  if (!(await device.mediaDecoder.canDecodeVideo(file.location))) {
    throw new ImportError({ reason: 'unsupportedCodec' });
  }
  await checkStorage(job);
  checkCancellation(signal);

  // AVFoundation chooses its reader by the extension.
  const extension = mediaType === 'video/quicktime' ? 'mov' : 'mp4';
  const [mediaPath, videoPath] = job.reservePath('media', extension);
  if (file.isTemporaryCopy) {
    await device.fileSystem.moveFile(file.location, videoPath);
  } else {
    await device.fileSystem.copyFile(file.location, videoPath, {
      signal,
      onProgress: copiedBytes => onProgress?.(copiedBytes / sizeBytes),
    });
  }

  const thumbnailTimeMs =
    video.frameTable.frameTimesUs[0] / 1000 + Math.min(video.durationMs / 2, THUMBNAIL_OFFSET_MS);
  const thumbnailPath = await storeThumbnail(job, 'jpg', output =>
    device.thumbnails.createThumbnail(videoPath, thumbnailTimeMs, output),
  );
  const { durationMs, fps, displaySize } = video;
  return { mediaPath, mediaType, durationMs, fps, ...displaySize, thumbnailPath };
}

/** Stores the decoded image, so that nothing after import meets HEIC, EXIF or 48 megapixels. */
async function storeImage(job: ImportJob): Promise<StoredMedia> {
  const { fileSystem, mediaDecoder } = job.device;
  const sourceType = detectImageType(job.header);
  if (!sourceType) throw new ImportError({ reason: 'wrongType', kind: 'image' });
  checkFileSize(job.sizeBytes);
  await checkStorage(job);
  checkCancellation(job.signal);

  const [mediaType, extension] =
    sourceType === 'image/png' ? ['image/png', 'png'] : ['image/jpeg', 'jpg'];
  const [mediaPath, imagePath] = job.reservePath('media', extension);
  const size = await mediaDecoder
    .decodeImage(job.file.location, { maxEdgePx: MAX_IMAGE_EDGE_PX, outputPath: imagePath })
    .catch(async error => {
      // The output can be larger than the source, so the write may be what failed.
      checkFreeSpace(MAX_STORED_IMAGE_BYTES, await fileSystem.getFreeBytes());
      throw new ImportError({ reason: 'damagedFile', kind: 'image' }, error);
    });

  const thumbnailPath = await storeThumbnail(job, extension, output =>
    mediaDecoder.decodeImage(imagePath, output),
  );
  return { mediaPath, mediaType, durationMs: null, fps: null, ...size, thumbnailPath };
}

function toImportError(error: unknown, signal: AbortSignal | undefined): ImportError {
  if (signal?.aborted) return new ImportError({ reason: 'cancelled' }, error);
  if (error instanceof ImportError) return error;
  if (error instanceof ContainerError) {
    if (error.reason === 'noVideoTrack') return new ImportError({ reason: 'noVideoTrack' }, error);
    return new ImportError({ reason: 'damagedFile', kind: 'video' }, error);
  }
  return new ImportError({ reason: 'copyFailed' }, error);
}

/**
 * Checks a picked file, brings it into app storage and creates its project. Rejects only with
 * `ImportError`, and then leaves no row and no file. A picker's temporary copy is gone either way.
 */
export async function importMedia(
  { device, database }: ServiceContext,
  kind: MediaKind,
  file: PickedFile,
  options: ImportOptions = {},
): Promise<Project> {
  const { fileSystem } = device;
  const reservedPaths: string[] = [];
  // The launch sweep takes any file that cannot be removed now.
  const removeFiles = (paths: string[]) =>
    Promise.allSettled(paths.map(path => fileSystem.remove(path)));

  try {
    const job: ImportJob = {
      ...options,
      device,
      file,
      sizeBytes: await fileSystem.getSizeBytes(file.location),
      header: await fileSystem.readBytes(file.location, 0, SIGNATURE_BYTES),
      reservePath(directory, extension) {
        const storedPath = createStoredPath(directory, extension);
        const absolutePath = resolveStoredPath(fileSystem, storedPath);
        reservedPaths.push(absolutePath);
        return [storedPath, absolutePath];
      },
    };
    if (job.sizeBytes === 0) throw new ImportError({ reason: 'damagedFile', kind });
    const media = await (kind === 'video' ? storeVideo(job) : storeImage(job));
    options.onProgress?.(1);
    checkCancellation(options.signal);

    const createdAt = Date.now();
    const project: Project = {
      id: createId(),
      title: createImportTitle(file.name, createDefaultTitle(kind, createdAt)),
      mode: kind,
      ...media,
      lastFrameIndex: 0,
      createdAt,
      updatedAt: createdAt,
    };
    // Written last, so that a kill at any earlier point leaves only files for the launch sweep.
    insertProject(database, project);
    return project;
  } catch (error) {
    await removeFiles(reservedPaths);
    throw toImportError(error, options.signal);
  } finally {
    if (file.isTemporaryCopy) await removeFiles([file.location]);
  }
}
