import { createDrawingStore } from '@/store/drawingStore';
import { createPlaybackStore } from '@/store/playbackStore';
import type { Database } from '@/device/Database';
import type { FrameTable } from '@/domain/frames/frameTable';
import { listLayerHeaders, readLayerStrokes } from '@/storage/layerRepository';
import { insertProject } from '@/storage/projectRepository';
import { buildProject } from './buildRows';
import { createFakeContext } from './createFakeDevice';
import { buildConstantRateTable } from './frameTables';

export const PROJECT_ID = 'project';

export async function createProjectDatabase(): Promise<Database> {
  const { database } = await createFakeContext();
  insertProject(database, buildProject({ id: PROJECT_ID }));
  return database;
}

/** Opens the project's drawing as the Editor does. By default frame N is at N × 100 ms. */
export function openDrawing(
  database: Database,
  frameTable: FrameTable = buildConstantRateTable(10, 1000),
) {
  const playbackStore = createPlaybackStore({ frameTable, initialFrameIndex: 0 });
  const mediaSize = { width: 1600, height: 900 };
  const store = createDrawingStore({ database, projectId: PROJECT_ID, mediaSize, playbackStore });
  const disconnect = store.getState().connect();
  const { seekToFrame } = playbackStore.getState();
  return { store, playbackStore, seekToFrame, disconnect, actions: store.getState() };
}

export function readStoredLayers(database: Database) {
  return listLayerHeaders(database, PROJECT_ID).map(header => ({
    ...header,
    strokes: readLayerStrokes(database, header.id),
  }));
}
