import type { Export, ExportFile, ExportOutcome } from '@/device/Export';
import type { FileSystem } from '@/device/FileSystem';
import { createExportFileName } from '@/domain/exportFileName';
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
 * and Android's share provider serves only the cache. At most one such copy exists at a time.
 */
export async function exportFile(
  { device }: ServiceContext,
  destination: ExportDestination,
  { path: sourcePath, title, mimeType }: ExportSource,
): Promise<ExportOutcome> {
  const { fileSystem } = device;
  const exportDirectory = getExportDirectory(fileSystem);
  const fileName = createExportFileName(title, EXTENSIONS[mimeType]);
  const path = `${exportDirectory}/${fileName}`;

  await fileSystem.remove(exportDirectory);
  await checkCopySource(fileSystem, sourcePath);
  let isStillInUse = false;
  try {
    await fileSystem.copyFile(sourcePath, path);
    const outcome = await device.export[destination]({ path, fileName, mimeType });
    // On Android the receiving app reads the file after the share sheet has closed.
    isStillInUse = destination === 'shareFile';
    return outcome;
  } finally {
    if (!isStillInUse) await Promise.allSettled([fileSystem.remove(exportDirectory)]);
  }
}
