// Prints what the app's container parser reads from each file, as one JSON line a file.
// Usage: npm run -s probe -- FILE...
import { open } from 'node:fs/promises';
import path from 'node:path';
import { parseVideo } from '@/domain/container/parseVideo';

// npm runs scripts from the project root, and reports the caller's directory here.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

async function probeFile(file: string) {
  const handle = await open(path.resolve(workingDirectory, file));
  try {
    const { displaySize, fps, durationMs, frameTable } = await parseVideo({
      sizeBytes: (await handle.stat()).size,
      async readBytes(offset, length) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      },
    });
    const frameTimesUs = Array.from(frameTable.frameTimesUs);
    return { file, ...displaySize, fps, durationMs, frameTimesUs };
  } finally {
    await handle.close();
  }
}

async function printProbes(files: string[]) {
  if (files.length === 0) console.error('Usage: npm run -s probe -- FILE...');
  for (const file of files) {
    const result = await probeFile(file).catch((error: Error) => ({ file, error: error.message }));
    console.log(JSON.stringify(result));
  }
}

void printProbes(process.argv.slice(2));
