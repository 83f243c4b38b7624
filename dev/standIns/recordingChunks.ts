import type { BrowserFileSystem } from './BrowserFileSystem';

/** IndexedDB cannot append to a blob, so a recording in progress is one file for each chunk. */
const CHUNK_DIRECTORY = '/recording-chunks';

export function writeChunk(
  fileSystem: BrowserFileSystem,
  outputPath: string,
  chunkIndex: number,
  chunk: Blob,
): Promise<void> {
  const chunkName = String(chunkIndex).padStart(6, '0');
  return fileSystem.writeBlob(`${CHUNK_DIRECTORY}${outputPath}/${chunkName}`, chunk);
}

/** Writes each recording's file from its chunks, including those that a reload left behind. */
export async function joinChunks(fileSystem: BrowserFileSystem): Promise<void> {
  const chunkPaths = (await fileSystem.listFiles(CHUNK_DIRECTORY)).map(({ path }) => path).sort();
  const pathsByOutput = Map.groupBy(chunkPaths, path =>
    path.slice(CHUNK_DIRECTORY.length, path.lastIndexOf('/')),
  );
  for (const [outputPath, paths] of pathsByOutput) {
    // The file exists when a reload interrupted the removal of its chunks.
    if (await fileSystem.exists(outputPath)) continue;
    const chunks = paths.map(path => fileSystem.getBlob(path));
    await fileSystem.writeBlob(outputPath, new Blob(chunks, { type: 'video/mp4' }));
  }
  await fileSystem.remove(CHUNK_DIRECTORY);
}
