import type { Export, ExportFile, ExportOutcome } from '@/device/Export';
import type { FileSystem } from '@/device/FileSystem';
import { createId } from '@/domain/createId';
import { createExportFileName } from '@/domain/exportFileName';
import type { Recording } from '@/domain/recording/recording';
import { resolveStoredPath } from '@/storage/storedPaths';
import { checkCopySource } from './checkCopySource';
import type { ServiceContext } from './serviceContext';

export type ExportDestination = keyof Export;

export interface ExportSource {
  /** An absolute path. The file is left unchanged. */
  path: string;
  title: string;
  mimeType: ExportFile['mimeType'];
}

const EXTENSIONS = { 'video/mp4': 'mp4', 'image/jpeg': 'jpg', 'image/png': 'png' };

export function getExportDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/export`;
}

/**
 * Hands the system a copy in the cache, named after the title: recipients show the file's own name,
 * and Android's share provider serves only the cache. A shared copy stays until the
 * next share or launch, because on Android the receiving app reads it after the share sheet closes.
 */
export async function exportFile(
  { device }: ServiceContext,
  destination: ExportDestination,
  { path: sourcePath, title, mimeType }: ExportSource,
): Promise<ExportOutcome> {
  const { fileSystem } = device;
  const isShare = destination === 'shareFile';
  const directory = `${getExportDirectory(fileSystem)}/${isShare ? 'share' : createId()}`;
  const fileName = createExportFileName(title, EXTENSIONS[mimeType]);
  const path = `${directory}/${fileName}`;

  await fileSystem.remove(directory);
  await checkCopySource(fileSystem, sourcePath);
  let isStillInUse = false;
  try {
    await fileSystem.copyFile(sourcePath, path);
    const outcome = await device.export[destination]({ path, fileName, mimeType });
    isStillInUse = isShare;
    return outcome;
  } finally {
    if (!isStillInUse) await Promise.allSettled([fileSystem.remove(directory)]);
  }
}

export function exportRecording(
  context: ServiceContext,
  destination: ExportDestination,
  { filePath, title }: Recording,
): Promise<ExportOutcome> {
  const path = resolveStoredPath(context.device.fileSystem, filePath);
  return exportFile(context, destination, { path, title, mimeType: 'video/mp4' });
}
