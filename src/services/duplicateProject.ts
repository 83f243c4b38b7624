import type { FileSystem } from '@/device/FileSystem';
import { createId } from '@/domain/createId';
import type { Project } from '@/domain/project';
import { fitTitle } from '@/domain/title';
import { copyLayers } from '@/storage/layerRepository';
import { insertProject, listProjects } from '@/storage/projectRepository';
import { runTransaction } from '@/storage/runTransaction';
import { createStoredPath, resolveStoredPath, type StoredDirectory } from '@/storage/storedPaths';
import { checkCopySource } from './checkCopySource';
import type { ImportOptions } from './importMedia';
import { removeStoredFiles } from './removeStoredFiles';
import type { ServiceContext } from './serviceContext';

/** Returns "Title copy", or "Title copy 2" and so on when that title exists. */
function createCopyTitle(title: string, existingTitles: string[]): string {
  let copyTitle = fitTitle(title, ' copy');
  for (let copyNumber = 2; existingTitles.includes(copyTitle); copyNumber += 1) {
    copyTitle = fitTitle(title, ` copy ${copyNumber}`);
  }
  return copyTitle;
}

/** Returns the stored path of the copy. When it rejects, no partial copy remains. */
async function copyStoredFile(
  fileSystem: FileSystem,
  directory: StoredDirectory,
  storedPath: string,
  { signal, onProgress }: ImportOptions = {},
): Promise<string> {
  const sourcePath = resolveStoredPath(fileSystem, storedPath);
  const sizeBytes = await checkCopySource(fileSystem, sourcePath);
  const copyPath = createStoredPath(directory, storedPath.slice(storedPath.lastIndexOf('.') + 1));
  try {
    await fileSystem.copyFile(sourcePath, resolveStoredPath(fileSystem, copyPath), {
      signal,
      onProgress: copiedBytes => onProgress?.(copiedBytes / sizeBytes),
    });
    return copyPath;
  } catch (error) {
    await removeStoredFiles(fileSystem, [copyPath]);
    throw error;
  }
}

/**
 * Copies a project with its layers and its own media file, but not its recordings. When it rejects,
 * as it does after `signal` aborts, it leaves no row and no file.
 */
export async function duplicateProject(
  { device: { fileSystem }, database }: ServiceContext,
  project: Project,
  options: ImportOptions = {},
): Promise<Project> {
  const mediaPath =
    project.mediaPath && (await copyStoredFile(fileSystem, 'media', project.mediaPath, options));
  // A project works without a thumbnail.
  const thumbnailPath =
    project.thumbnailPath &&
    (await copyStoredFile(fileSystem, 'thumbnails', project.thumbnailPath).catch(() => null));

  try {
    if (options.signal?.aborted) throw new Error(`Duplicating ${project.id} was cancelled`);
    const existingTitles = listProjects(database).map(({ title }) => title);
    const createdAt = Date.now();
    const duplicate: Project = {
      ...project,
      id: createId(),
      title: createCopyTitle(project.title, existingTitles),
      mediaPath,
      thumbnailPath,
      createdAt,
      updatedAt: createdAt,
    };
    runTransaction(database, () => {
      insertProject(database, duplicate);
      copyLayers(database, project.id, duplicate.id);
    });
    return duplicate;
  } catch (error) {
    await removeStoredFiles(fileSystem, [mediaPath, thumbnailPath]);
    throw error;
  }
}
