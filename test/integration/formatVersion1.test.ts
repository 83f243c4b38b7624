// The fixtures are what release 1.0.0 stored. Every later release must open them unchanged.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openServiceContext } from '@/services/openServiceContext';
import { listCustomColors } from '@/storage/customColorRepository';
import { listLayerHeaders, readLayerStrokes } from '@/storage/layerRepository';
import { listProjects } from '@/storage/projectRepository';
import { listRecordings } from '@/storage/recordingRepository';
import { loadSettings } from '@/storage/settingsStorage';
import { decodeStrokes } from '@/storage/strokeCodec';
import { createFakeDevice } from '@test/fakes/createFakeDevice';

const readFixture = name => readFileSync(path.join(__dirname, '../fixtures/version1', name));

async function openDatabase() {
  const device = await createFakeDevice(Uint8Array.from(readFixture('chalkover.sqlite')));
  return (await openServiceContext(device)).database;
}

const EXPECTED_STROKES = [
  {
    tool: 'fountain',
    color: '#FFD60AFF',
    width: 1 / 64,
    points: [
      { x: 0.25, y: 0.5, pressure: 0.1, tilt: 0, t: 0 },
      { x: 0.75, y: 0.125, pressure: 1, tilt: 0, t: 16 },
    ],
  },
  {
    tool: 'marker',
    color: '#32D7FFFF',
    width: 1 / 32,
    points: [{ x: 0.5, y: 0.5, pressure: 0.5, tilt: 0, t: 0 }],
  },
  {
    tool: 'pencil',
    color: '#11111380',
    width: 1 / 128,
    points: [
      { x: -0.25, y: 0, pressure: 0.25, tilt: 0.75, t: 0 },
      { x: 1.5, y: 1, pressure: 0.75, tilt: 1.5708, t: 70_000 },
    ],
  },
];

test('a version 1 stroke blob opens whole', () => {
  expect(decodeStrokes(readFixture('strokes.bin'))).toEqual(EXPECTED_STROKES);
});

test('the projects of a version 1 database open whole', async () => {
  expect(listProjects(await openDatabase())).toMatchObject([
    {
      id: 'video-project',
      title: "O'Neill; pénalty ⚽",
      mode: 'video',
      mediaPath: 'media/clip.mov',
      mediaType: 'video/quicktime',
      durationMs: 8008,
      width: 1080,
      height: 1920,
      fps: 29.97,
      thumbnailPath: 'thumbnails/clip.jpg',
      lastFrameIndex: 31,
      createdAt: 1000,
      updatedAt: 6000,
    },
    { id: 'image-project', mode: 'image', mediaPath: 'media/board.png', width: 1600, fps: null },
    { id: 'live-project', mode: 'live', mediaPath: null, thumbnailPath: null },
  ]);
});

test('the layers of a version 1 database open whole', async () => {
  const database = await openDatabase();
  const layers = listLayerHeaders(database, 'video-project').map(header => ({
    ...header,
    strokes: readLayerStrokes(database, header.id),
  }));
  expect(layers).toEqual([
    { id: 'ended-layer', startMs: 1034, endMs: 3203, sortOrder: 0, strokes: EXPECTED_STROKES },
    { id: 'open-layer', startMs: 3269, endMs: null, sortOrder: 1, strokes: [] },
  ]);
});

test('the recordings of a version 1 database open whole', async () => {
  expect(listRecordings(await openDatabase())).toMatchObject([
    {
      id: 'ready-recording',
      projectId: 'video-project',
      title: 'Take 1',
      filePath: 'recordings/take.mp4',
      thumbnailPath: 'thumbnails/take.jpg',
      durationMs: 3_600_000,
      sizeBytes: 3_400_000_000,
      width: 1080,
      height: 1920,
      audioSource: 'Headset',
      createdAt: 9000,
      status: 'ready',
    },
    { id: 'failed-recording', projectId: null, status: 'failed' },
  ]);
});

test('the custom colours of a version 1 database open whole', async () => {
  expect(listCustomColors(await openDatabase())).toEqual(['#7B61FF']);
});

test('version 1 settings open whole', async () => {
  const json = readFixture('settings.json').toString();
  const { keyValueStore } = await createFakeDevice();
  keyValueStore.setString('settings', json);
  expect(loadSettings(keyValueStore)).toMatchObject(JSON.parse(json));
});
