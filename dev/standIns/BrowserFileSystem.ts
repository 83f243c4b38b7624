import { createStore, del, entries, set } from 'idb-keyval';
import type { CopyOptions, FileEntry, FileSystem } from '@/device/FileSystem';

const fileStore = createStore('chalkover-files', 'files');

/** Files are blobs in IndexedDB. A blob is a handle, so holding all of them costs no memory. */
export class BrowserFileSystem implements FileSystem {
  readonly dataDirectory = '/data';
  readonly cacheDirectory = '/cache';
  private readonly objectUrls = new Map<string, string>();

  private constructor(private readonly blobs: Map<string, Blob>) {}

  static async load(): Promise<BrowserFileSystem> {
    return new BrowserFileSystem(new Map(await entries<string, Blob>(fileStore)));
  }

  getUri(path: string): string {
    const url =
      this.objectUrls.get(path) ?? URL.createObjectURL(this.blobs.get(path) ?? new Blob());
    this.objectUrls.set(path, url);
    return url;
  }

  async exists(path: string): Promise<boolean> {
    return this.blobs.has(path);
  }

  async getSizeBytes(location: string): Promise<number> {
    return this.getBlob(location).size;
  }

  async getFreeBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    return [...this.blobs]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, blob]) => ({ path, sizeBytes: blob.size }));
  }

  /** Directories exist only as prefixes of paths. */
  async makeDirectory(): Promise<void> {}

  async readBytes(location: string, offset: number, length: number): Promise<Uint8Array> {
    return new Uint8Array(
      await this.getBlob(location)
        .slice(offset, offset + length)
        .arrayBuffer(),
    );
  }

  writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBlob(path, new Blob([bytes.slice()]));
  }

  async copyFile(
    sourceLocation: string,
    destinationPath: string,
    options: CopyOptions = {},
  ): Promise<void> {
    let copiedBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        copiedBytes += chunk.length;
        options.onProgress?.(copiedBytes);
        controller.enqueue(chunk);
      },
    });
    const stream = this.getBlob(sourceLocation)
      .stream()
      .pipeThrough(progressStream, { signal: options.signal });
    await this.writeBlob(destinationPath, await new Response(stream).blob());
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.writeBlob(destinationPath, this.getBlob(sourcePath));
    await this.remove(sourcePath);
  }

  async remove(path: string): Promise<void> {
    const childPaths = (await this.listFiles(path)).map(entry => entry.path);
    for (const filePath of [path, ...childPaths]) {
      this.blobs.delete(filePath);
      this.revokeUri(filePath);
      await del(filePath, fileStore);
    }
  }

  getBlob(location: string): Blob {
    const blob = this.blobs.get(location);
    if (!blob) throw new Error(`No file at ${location}`);
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, fileStore);
    this.blobs.set(path, blob);
    this.revokeUri(path);
  }

  /** Makes a file from outside the app readable until the page closes, and returns its location. */
  mountFile(file: Blob): string {
    const location = `/external/${crypto.randomUUID()}`;
    this.blobs.set(location, file);
    return location;
  }

  private revokeUri(path: string): void {
    URL.revokeObjectURL(this.objectUrls.get(path) ?? '');
    this.objectUrls.delete(path);
  }
}
