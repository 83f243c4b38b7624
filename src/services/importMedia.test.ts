import { readFileSync } from 'node:fs';
import { createFakeContext } from '@test/fakes/createFakeDevice';
import { fileTypeBox } from '@test/fixtures/mp4/boxes';
import { buildMp4 } from '@test/fixtures/mp4/buildMp4';
import { ImportError } from '@/domain/import/importError';
import { listProjects } from '@/storage/projectRepository';
import { resolveStoredPath } from '@/storage/storedPaths';
import { importMedia } from './importMedia';

const SOURCE = '/picker/source';
const VIDEO = readFileSync('test/fixtures/stamped/29.97fps.mp4');
const JPEG = Buffer.from('ffd8ffe000104a46', 'hex');
const PNG = Buffer.from('89504e470d0a1a0a', 'hex');

let context;
let fileSystem;
let mediaDecoder;

beforeEach(async () => {
  context = await createFakeContext();
  ({ fileSystem, mediaDecoder } = context.device);
});

function importBytes(
  kind,
  bytes,
  { isTemporaryCopy = false, name = 'Cup final.mp4', ...options } = {},
) {
  fileSystem.files.set(SOURCE, bytes);
  return importMedia(context, kind, { location: SOURCE, name, isTemporaryCopy }, options);
}

const readStoredFile = storedPath =>
  fileSystem.getContent(resolveStoredPath(fileSystem, storedPath));

const failMethod = (object, methodName) =>
  jest.spyOn(object, methodName).mockRejectedValue(new Error(`${methodName} failed`));

describe('a video', () => {
  test('becomes a project with the facts of its container', async () => {
    const project = await importBytes('video', VIDEO);

    expect(project).toMatchObject({
      title: 'Cup final',
      mode: 'video',
      mediaType: 'video/mp4',
      durationMs: 10_010,
      fps: 29.97,
      width: 640,
      height: 360,
    });
    expect(listProjects(context.database)).toEqual([project]);
  });

  test('is copied, and the original stays', async () => {
    const { mediaPath } = await importBytes('video', VIDEO);

    expect(readStoredFile(mediaPath)).toEqual(VIDEO);
    expect(fileSystem.files.has(SOURCE)).toBe(true);
  });

  test("is moved when it is a picker's copy, which needs no room for a second copy", async () => {
    fileSystem.freeBytes = Math.ceil(VIDEO.length * 0.2);
    failMethod(fileSystem, 'copyFile');

    const { mediaPath } = await importBytes('video', VIDEO, { isTemporaryCopy: true });

    expect(readStoredFile(mediaPath)).toEqual(VIDEO);
    expect(fileSystem.files.has(SOURCE)).toBe(false);
  });

  test('takes its type and extension from the content, not the name', async () => {
    const project = await importBytes('video', readFileSync('test/fixtures/stamped/rotated.mov'));

    expect(project.mediaType).toBe('video/quicktime');
    expect(project.mediaPath).toMatch(/^media\/[\da-f-]+\.mov$/);
  });

  test('reports progress up to 1', async () => {
    const fractions = [];

    await importBytes('video', VIDEO, { onProgress: fraction => fractions.push(fraction) });

    expect([...new Set(fractions)]).toEqual([0.5, 1]);
  });

  test('gets a thumbnail', async () => {
    const { thumbnailPath } = await importBytes('video', VIDEO);

    expect(readStoredFile(thumbnailPath)).toEqual(mediaDecoder.frameBytes);
  });

  test('is imported without a thumbnail when making one fails', async () => {
    failMethod(mediaDecoder, 'createThumbnail');

    await importBytes('video', VIDEO);

    expect(listProjects(context.database)).toMatchObject([{ thumbnailPath: null }]);
  });
});

describe('an image', () => {
  test.each([
    ['JPEG', JPEG, 'image/jpeg', '.jpg'],
    ['HEIC', fileTypeBox('heic'), 'image/jpeg', '.jpg'],
    ['PNG', PNG, 'image/png', '.png'],
  ])('in %s is stored in a format that Skia reads', async (_name, bytes, mediaType, extension) => {
    const project = await importBytes('image', bytes);

    expect(project).toMatchObject({ mode: 'image', mediaType, durationMs: null, fps: null });
    expect(project.mediaPath.endsWith(extension)).toBe(true);
  });

  test('of 48 megapixels is stored at 4,096 pixels on the long edge', async () => {
    mediaDecoder.sourceSize = { width: 6048, height: 8064 };

    expect(await importBytes('image', JPEG)).toMatchObject({ width: 3072, height: 4096 });
  });

  test("leaves only the stored image and its thumbnail of a picker's copy", async () => {
    const { mediaPath, thumbnailPath } = await importBytes('image', JPEG, {
      isTemporaryCopy: true,
    });

    expect([...fileSystem.files.keys()]).toEqual(
      [mediaPath, thumbnailPath].map(path => resolveStoredPath(fileSystem, path)),
    );
  });
});

describe.each([
  ['an original', false, [SOURCE]],
  ["a picker's copy", true, []],
])(
  'a failed import of %s leaves no row and no new file',
  (_source, isTemporaryCopy, remainingPaths) => {
    async function expectFailure(reason, kind, bytes, options = {}) {
      const error = await importBytes(kind, bytes, { isTemporaryCopy, ...options }).catch(
        caught => caught,
      );

      expect(error).toBeInstanceOf(ImportError);
      expect(error.reason).toBe(reason);
      expect(listProjects(context.database)).toEqual([]);
      expect([...fileSystem.files.keys()]).toEqual(remainingPaths);
      return error;
    }

    test.each([
      ['an image picked as a video', 'wrongType', 'video', JPEG],
      ['a video picked as an image', 'wrongType', 'image', VIDEO],
      ['an MP4 with only audio', 'noVideoTrack', 'video', buildMp4({ handler: 'soun' })],
      ['8K', 'resolutionTooHigh', 'video', buildMp4({ size: [7680, 4320] })],
      ['an empty file', 'damagedFile', 'video', Buffer.alloc(0)],
      ['a video cut inside moov', 'damagedFile', 'video', buildMp4({}).subarray(0, 200)],
      ['a video cut inside mdat', 'damagedFile', 'video', buildMp4({}).subarray(0, -1)],
    ])('%s is %s', (_name, reason, kind, bytes) => expectFailure(reason, kind, bytes));

    test('above 4 GB', async () => {
      jest.spyOn(fileSystem, 'getSizeBytes').mockResolvedValue(4 * 1024 ** 3 + 1);

      await expectFailure('fileTooLarge', 'video', VIDEO);
    });

    test('without enough space', async () => {
      fileSystem.freeBytes = 100;

      await expectFailure('insufficientSpace', 'video', VIDEO);
    });

    test('without a decoder', async () => {
      mediaDecoder.hasVideoDecoder = false;

      const { message } = await expectFailure('unsupportedCodec', 'video', VIDEO);

      expect(message).toBe("This video can't be played. Try exporting it as MP4/MOV.");
    });

    test('when an image does not decode', async () => {
      failMethod(mediaDecoder, 'decodeImage');

      await expectFailure('damagedFile', 'image', JPEG);
    });

    test('when a decoded image fills the disk', async () => {
      fileSystem.freeBytes = 1000;
      failMethod(mediaDecoder, 'decodeImage');

      await expectFailure('insufficientSpace', 'image', JPEG);
    });

    test('when the source cannot be read', async () => {
      failMethod(fileSystem, 'readBytes');

      await expectFailure('copyFailed', 'video', VIDEO);
    });

    test('when the transfer fails halfway', async () => {
      jest
        .spyOn(fileSystem, isTemporaryCopy ? 'moveFile' : 'copyFile')
        .mockImplementation(async (_sourcePath, destinationPath) => {
          await fileSystem.writeBytes(destinationPath, VIDEO.subarray(0, 100));
          throw new Error('ENOSPC');
        });

      await expectFailure('copyFailed', 'video', VIDEO);
    });

    test('when the row cannot be written', async () => {
      context.database.execute('PRAGMA query_only = ON');

      await expectFailure('copyFailed', 'video', VIDEO);
    });

    test.each([
      ['video', VIDEO],
      ['image', JPEG],
    ])('when cancelled while the %s is being stored', async (kind, bytes) => {
      const controller = new AbortController();

      await expectFailure('cancelled', kind, bytes, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      });
    });
  },
);

test('a refused video is never copied', async () => {
  const copyFile = jest.spyOn(fileSystem, 'copyFile');
  fileSystem.freeBytes = VIDEO.length;

  await expect(importBytes('video', VIDEO)).rejects.toThrow('Free up');

  expect(copyFile).not.toHaveBeenCalled();
});
