import {
  copyLayers,
  listLayerHeaders,
  readLayerStrokes,
  saveLayer,
} from '@/storage/layerRepository';
import { deleteProjectRow, findProject, insertProject } from '@/storage/projectRepository';
import * as strokeCodec from '@/storage/strokeCodec';
import { buildProject } from '@test/fakes/buildRows';
import { buildScatteredStrokes, buildStroke } from '@test/fakes/buildStrokes';
import {
  createProjectDatabase,
  openDrawing,
  PROJECT_ID,
  readStoredLayers,
} from '@test/fakes/openDrawing';

const DOT = buildStroke([[0.25, 0.5]]);
const [LONG_STROKE] = buildScatteredStrokes(1, 2000);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Layer N has the id "N" and starts on frame N. */
async function storeLayers(layerCount) {
  const database = await createProjectDatabase();
  for (let index = 0; index < layerCount; index += 1) {
    const range = { startMs: index * 100, endMs: null };
    saveLayer(database, PROJECT_ID, {
      id: String(index),
      ...range,
      sortOrder: index,
      strokes: [DOT],
    });
  }
  return database;
}

test('a stroke is stored at once', async () => {
  const database = await storeLayers(0);
  openDrawing(database).actions.addStroke(DOT, null);
  expect(openDrawing(database).actions.getVisibleStrokes()).toEqual([DOT]);
});

test("an edit sets the project's last-edited date", async () => {
  const database = await storeLayers(0);
  jest.setSystemTime(5000);
  openDrawing(database).actions.addStroke(DOT, null);
  expect(findProject(database, PROJECT_ID).updatedAt).toBe(5000);
});

test('opening a project with 500 layers decodes only the visible one', async () => {
  const database = await storeLayers(500);
  const decodeStrokes = jest.spyOn(strokeCodec, 'decodeStrokes');
  expect(openDrawing(database).store.getState().layers).toHaveLength(500);
  expect(decodeStrokes).toHaveBeenCalledTimes(1);
});

test('a copy of a project has layers of its own', async () => {
  const database = await storeLayers(2);
  insertProject(database, buildProject({ id: 'copy' }));
  copyLayers(database, PROJECT_ID, 'copy');
  deleteProjectRow(database, PROJECT_ID);
  const copies = listLayerHeaders(database, 'copy');
  expect(copies.map(({ id }) => readLayerStrokes(database, id))).toEqual([[DOT], [DOT]]);
});

describe.each([
  ['a damaged blob', "strokesBlob = x'43484B530100FFFFFFFF'"],
  ['text in place of a blob', "strokesBlob = 'text'"],
  ['a start that is not a number', "startMs = 'soon'"],
])('a layer with %s', (_, assignment) => {
  async function openDamagedProject() {
    const database = await storeLayers(2);
    database.execute(`UPDATE layers SET ${assignment} WHERE id = '1'`);
    const drawing = openDrawing(database);
    drawing.seekToFrame(1);
    return { ...drawing, database };
  }

  test('is skipped and reported', async () => {
    const { store } = await openDamagedProject();
    expect(store.getState()).toMatchObject({
      unreadableLayerCount: 1,
      visibleLayers: [{ id: '0' }],
    });
  });

  test('keeps its row when the user draws on its frame', async () => {
    const { actions, database } = await openDamagedProject();
    const readRow = () => database.execute("SELECT * FROM layers WHERE id = '1'");
    const rowBefore = readRow();
    actions.addStroke(DOT, null);
    expect(readRow()).toEqual(rowBefore);
  });
});

describe('on a full disk', () => {
  async function drawOnFullDisk() {
    const database = await storeLayers(0);
    // SQLite raises the limit to the current size, and then fails as it does without space.
    database.execute('PRAGMA max_page_count = 1');
    const drawing = openDrawing(database);
    drawing.actions.addStroke(LONG_STROKE, null);
    function freeSpace() {
      database.execute('PRAGMA max_page_count = 100000');
      jest.runOnlyPendingTimers();
    }
    return { ...drawing, database, freeSpace };
  }

  test('the stroke stays on screen, and is reported as unsaved', async () => {
    const { store, actions, database } = await drawOnFullDisk();
    expect(readStoredLayers(database)).toEqual([]);
    expect(actions.getVisibleStrokes()).toEqual([LONG_STROKE]);
    expect(store.getState().hasUnsavedChanges).toBe(true);
  });

  test('the stroke is saved when there is room', async () => {
    const { store, database, freeSpace } = await drawOnFullDisk();
    jest.advanceTimersByTime(60_000);
    freeSpace();
    expect(readStoredLayers(database)).toHaveLength(1);
    expect(store.getState().hasUnsavedChanges).toBe(false);
  });

  test('the stroke is saved after the Editor has closed', async () => {
    const { database, disconnect, freeSpace } = await drawOnFullDisk();
    disconnect();
    freeSpace();
    expect(readStoredLayers(database)).toHaveLength(1);
  });

  test('the unsaved stroke shows when the project is opened again', async () => {
    const { database, disconnect } = await drawOnFullDisk();
    disconnect();
    expect(openDrawing(database).actions.getVisibleStrokes()).toEqual([LONG_STROKE]);
  });

  test('retries stop when the project is deleted', async () => {
    const { database } = await drawOnFullDisk();
    deleteProjectRow(database, PROJECT_ID);
    jest.runOnlyPendingTimers();
    expect(jest.getTimerCount()).toBe(0);
  });
});
