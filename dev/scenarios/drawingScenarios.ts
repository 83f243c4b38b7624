import type { Database } from '@/device/Database';
import { createId } from '@/domain/createId';
import type { Stroke } from '@/domain/drawing/stroke';
import { saveLayer } from '@/storage/layerRepository';
import { listProjects } from '@/storage/projectRepository';
import { buildScatteredStrokes } from '@test/fakes/buildStrokes';
import type { Scenario } from './scenario';

/** For a launch after the first, when the tables and a project exist. */
const changeDatabase =
  (change: (database: Database) => void): Scenario =>
  device => ({
    async openDatabase() {
      const database = await device.openDatabase();
      change(database);
      return database;
    },
  });

/** Gives the most recent project these layers instead of its own, 16 ms apart. */
const replaceLayers = (layerCount: number, getStrokes: () => Stroke[]): Scenario =>
  changeDatabase(database => {
    const [project] = listProjects(database);
    database.execute('DELETE FROM layers WHERE projectId = ?', [project.id]);
    for (let index = 0; index < layerCount; index += 1) {
      const range = { startMs: 16 * index, endMs: null };
      saveLayer(database, project.id, {
        id: createId(),
        ...range,
        sortOrder: index,
        strokes: getStrokes(),
      });
    }
  });

export const scenarios: Record<string, Scenario> = {
  /** Saving a layer fails until the X key frees space. */
  layerStorageFull: changeDatabase(database => {
    const { execute } = database;
    database.execute = (sql, parameters) => {
      if (sql.includes('INTO layers')) throw new Error('database or disk is full');
      return execute(sql, parameters);
    };
    window.addEventListener('keydown', event => event.key === 'x' && (database.execute = execute));
  }),
  /** The blob of the layer that starts last is cut short. */
  damagedLayer: changeDatabase(database =>
    database.execute(
      'UPDATE layers SET strokesBlob = substr(strokesBlob, 1, 20) WHERE startMs = (SELECT max(startMs) FROM layers)',
    ),
  ),
  noStrokes: replaceLayers(0, () => []),
  strokes200: replaceLayers(1, () => buildScatteredStrokes(200)),
  strokes2000: replaceLayers(1, () => buildScatteredStrokes(2000)),
  layers500: replaceLayers(500, () => buildScatteredStrokes(3)),
};
