export interface FileEntry {
  path: string;
  sizeBytes: number;
}

export interface CopyOptions {
  onProgress?(copiedBytes: number): void;
  /** Aborting rejects the copy and removes the partial destination. */
  signal?: AbortSignal;
}

/**
 * A `path` is absolute, without a scheme or percent-encoding. A `location` is a path or, for a
 * file picked on Android, a content URI. Every method that writes creates the parent directory.
 */
export interface FileSystem {
  /** Permanent and excluded from backup. It moves when iOS updates the app: never store it. */
  dataDirectory: string;
  /** The system may empty it at any time. */
  cacheDirectory: string;
  /** Returns a URI for `<Image>` and the video player. */
  getUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getSizeBytes(location: string): Promise<number>;
  /** The space that the app can still allocate. */
  getFreeBytes(): Promise<number>;
  /** Lists files recursively. A missing directory is empty. */
  listFiles(directory: string): Promise<FileEntry[]>;
  makeDirectory(directory: string): Promise<void>;
  /** `offset` may exceed 32 bits. Returns fewer than `length` bytes at the end of the file. */
  readBytes(location: string, offset: number, length: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  copyFile(sourceLocation: string, destinationPath: string, options?: CopyOptions): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
}
