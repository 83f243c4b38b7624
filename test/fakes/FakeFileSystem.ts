import type { CopyOptions, FileEntry, FileSystem } from '@/device/FileSystem';

export class FakeFileSystem implements FileSystem {
  dataDirectory = '/app/data';
  cacheDirectory = '/app/cache';
  freeBytes = 64 * 1024 ** 3;
  readonly files = new Map<string, Uint8Array>();

  getUri(path: string): string {
    return `file://${path}`;
  }

  async exists(path: string): Promise<boolean> {
    return this.files.has(path);
  }

  async getSizeBytes(location: string): Promise<number> {
    return this.getContent(location).length;
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  async listFiles(directory: string): Promise<FileEntry[]> {
    return [...this.files]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, content]) => ({ path, sizeBytes: content.length }));
  }

  async makeDirectory(): Promise<void> {}

  async readBytes(location: string, offset: number, length: number): Promise<Uint8Array> {
    return Uint8Array.from(this.getContent(location).subarray(offset, offset + length));
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    this.files.set(path, bytes);
  }

  async copyFile(
    sourceLocation: string,
    destinationPath: string,
    options: CopyOptions = {},
  ): Promise<void> {
    const content = this.getContent(sourceLocation);
    options.onProgress?.(Math.floor(content.length / 2));
    if (options.signal?.aborted) throw new Error(`Copy to ${destinationPath} was cancelled`);
    this.files.set(destinationPath, content);
    options.onProgress?.(content.length);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.files.set(destinationPath, this.getContent(sourcePath));
    this.files.delete(sourcePath);
  }

  async remove(path: string): Promise<void> {
    this.files.delete(path);
    for (const entry of await this.listFiles(path)) this.files.delete(entry.path);
  }

  getContent(location: string): Uint8Array {
    const content = this.files.get(location);
    if (!content) throw new Error(`No file at ${location}`);
    return content;
  }
}
