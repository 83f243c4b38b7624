import type { Database } from '@/device/Database';
import type { FakeFileSystem } from './FakeFileSystem';

interface WriteFailure {
  /** Counts file operations and SQL statements that write, from 0. */
  writeIndex: number;
  /** True fails every later write too, so that no clean-up runs, as when the process is killed. */
  isKill: boolean;
}

const PARTIAL_BYTES = Uint8Array.of(0);

/**
 * Fails one write. A failed file write leaves a partial file. The returned function ends the
 * simulated process: it drops any open transaction, and returns the number of attempted writes.
 */
export function injectWriteFailure(
  {
    device: { fileSystem },
    database,
  }: { device: { fileSystem: FakeFileSystem }; database: Database },
  { writeIndex, isKill }: WriteFailure,
): () => number {
  let writeCount = 0;
  let isRunning = true;

  function checkWrite(partialPath?: string): void {
    if (!isRunning) return;
    const index = writeCount;
    writeCount += 1;
    if (index === writeIndex && partialPath) fileSystem.files.set(partialPath, PARTIAL_BYTES);
    if (index === writeIndex || (isKill && index > writeIndex))
      throw new Error(`Write ${index} failed`);
  }

  /** `pathIndex` is the position of the argument that names the file being written, if any. */
  function wrapMethod(
    name: 'writeBytes' | 'copyFile' | 'moveFile' | 'makeDirectory' | 'remove',
    pathIndex = -1,
  ): void {
    const method = fileSystem[name].bind(fileSystem) as (...args: unknown[]) => Promise<void>;
    fileSystem[name] = async (...args: unknown[]) => {
      checkWrite(args[pathIndex] as string | undefined);
      return method(...args);
    };
  }
  wrapMethod('writeBytes', 0);
  wrapMethod('copyFile', 1);
  wrapMethod('moveFile');
  wrapMethod('makeDirectory');
  wrapMethod('remove');

  const { execute } = database;
  database.execute = (sql, parameters) => {
    if (!sql.startsWith('SELECT')) checkWrite();
    return execute(sql, parameters);
  };

  return () => {
    isRunning = false;
    // A savepoint opens a transaction if there is none, so that the rollback is always valid.
    execute('SAVEPOINT processEnd');
    execute('ROLLBACK');
    return writeCount;
  };
}
