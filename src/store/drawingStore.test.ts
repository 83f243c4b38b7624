import fc from 'fast-check';
import { buildStroke } from '@test/fakes/buildStrokes';
import { buildConstantRateTable } from '@test/fakes/frameTables';
import { createProjectDatabase, openDrawing, readStoredLayers } from '@test/fakes/openDrawing';

const SEED = 20_270_111;

/** A dot whose values the blob stores exactly. `index` is 0 to 15. */
const buildDot = index => buildStroke([[index / 16, 0.5]]);
const [FIRST, SECOND, THIRD] = [4, 8, 12].map(buildDot);

async function createHarness(frameTable) {
  const database = await createProjectDatabase();
  const drawing = openDrawing(database, frameTable);
  const { store, actions, seekToFrame } = drawing;
  return {
    ...drawing,
    database,
    drawAt(frameIndex, stroke) {
      seekToFrame(frameIndex);
      actions.addStroke(stroke, null);
      return store.getState().layers.find(({ id }) => id === store.getState().activeLayerId);
    },
    getStrokesAt(frameIndex) {
      seekToFrame(frameIndex);
      return actions.getVisibleStrokes();
    },
    /** Sweeps horizontally over dots `from` to `to`. */
    erase(from, to, isKept = true) {
      const [start, end] = [from, to].map(index => ({ x: index * 100, y: 450 }));
      actions.sweepEraser({ start, end, radius: 5 });
      return actions.endErasing(isKept);
    },
  };
}

describe('layers', () => {
  test('strokes on one frame share a layer, which the next layer replaces', async () => {
    const { drawAt, getStrokesAt } = await createHarness();
    drawAt(20, FIRST);
    drawAt(20, SECOND);
    drawAt(30, THIRD);
    expect([19, 20, 29, 30].map(getStrokesAt)).toEqual([
      [],
      [FIRST, SECOND],
      [FIRST, SECOND],
      [THIRD],
    ]);
  });

  test.each([29.97, 240])('a drawing starts on exactly its frame at %d fps', async fps => {
    const { drawAt, getStrokesAt } = await createHarness(buildConstantRateTable(fps, 99, 66_733));
    for (let frameIndex = 1; frameIndex < 16; frameIndex += 1)
      drawAt(frameIndex, buildDot(frameIndex));
    for (let frameIndex = 1; frameIndex < 16; frameIndex += 1) {
      expect(getStrokesAt(frameIndex)).toEqual([buildDot(frameIndex)]);
    }
  });

  test('a layer for the whole clip stays under later layers', async () => {
    const { actions, drawAt, getStrokesAt } = await createHarness();
    drawAt(10, FIRST);
    actions.setLayerRange(drawAt(20, SECOND).id, { startMs: 0, endMs: 100_000 });
    expect([0, 999].map(getStrokesAt)).toEqual([[SECOND], [SECOND, FIRST]]);
  });

  test('a range that ends at its start is refused with the reason', async () => {
    const { actions, drawAt, getStrokesAt } = await createHarness();
    expect(actions.setLayerRange(drawAt(20, FIRST).id, { endMs: 2000 })).toMatch(
      /must end after it starts/,
    );
    expect(getStrokesAt(20)).toEqual([FIRST]);
  });

  test('deleting a layer extends the one before it', async () => {
    const { actions, drawAt, getStrokesAt } = await createHarness();
    drawAt(10, FIRST);
    actions.deleteLayer(drawAt(20, SECOND).id);
    expect(getStrokesAt(20)).toEqual([FIRST]);
  });

  test('playback within a layer notifies no subscriber', async () => {
    const { store, drawAt, seekToFrame } = await createHarness();
    drawAt(10, FIRST);
    const listener = jest.fn();
    store.subscribe(listener);
    [11, 12, 13].forEach(frameIndex => seekToFrame(frameIndex));
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('Clear layer', () => {
  test('empties the layer on its first frame, without bringing the previous one back', async () => {
    const { actions, drawAt, getStrokesAt } = await createHarness();
    drawAt(10, FIRST);
    drawAt(20, SECOND);
    actions.clearLayer();
    expect([19, 20, 25].map(getStrokesAt)).toEqual([[FIRST], [], []]);
  });

  test('ends the layer on a later frame, without bringing the previous one back', async () => {
    const { actions, drawAt, getStrokesAt, seekToFrame } = await createHarness();
    drawAt(10, FIRST);
    drawAt(20, SECOND);
    seekToFrame(25);
    actions.clearLayer();
    expect([24, 25].map(getStrokesAt)).toEqual([[SECOND], []]);
  });

  test.each([20, 25])('is undone on frame %d', async frameIndex => {
    const { actions, drawAt, seekToFrame } = await createHarness();
    drawAt(20, FIRST);
    seekToFrame(frameIndex);
    actions.clearLayer();
    actions.undo();
    expect(actions.getVisibleStrokes()).toEqual([FIRST]);
  });
});

describe('the eraser', () => {
  test('removes several strokes in one undo step', async () => {
    const { actions, drawAt, erase } = await createHarness();
    [FIRST, SECOND, THIRD].forEach(stroke => drawAt(0, stroke));
    erase(3, 9);
    expect(actions.getVisibleStrokes()).toEqual([THIRD]);
    actions.undo();
    expect(actions.getVisibleStrokes()).toEqual([FIRST, SECOND, THIRD]);
  });

  test('restores the strokes when its gesture is cancelled', async () => {
    const { actions, drawAt, erase } = await createHarness();
    drawAt(0, FIRST);
    erase(3, 9, false);
    expect(actions.getVisibleStrokes()).toEqual([FIRST]);
  });

  async function createOverlappingLayers() {
    const harness = await createHarness();
    const lowerLayer = harness.drawAt(0, FIRST);
    harness.actions.setLayerRange(lowerLayer.id, { endMs: 100_000 });
    harness.drawAt(20, SECOND);
    return { ...harness, lowerLayer };
  }

  test('leaves a layer that is not active, and reports it', async () => {
    const { actions, erase } = await createOverlappingLayers();
    expect(erase(3, 5)).toBe(true);
    expect(actions.getVisibleStrokes()).toEqual([FIRST, SECOND]);
  });

  test('acts on the layer that was picked in the list', async () => {
    const { actions, erase, seekToFrame, lowerLayer } = await createOverlappingLayers();
    actions.jumpToLayer(lowerLayer);
    seekToFrame(20);
    erase(3, 9);
    expect(actions.getVisibleStrokes()).toEqual([SECOND]);
  });
});

describe('Undo and Redo', () => {
  test("undoing a layer's first stroke removes the layer, and Redo restores it", async () => {
    const { actions, database, drawAt } = await createHarness();
    drawAt(10, FIRST);
    drawAt(20, SECOND);
    actions.undo();
    expect(readStoredLayers(database)).toHaveLength(1);
    actions.redo();
    expect(actions.getVisibleStrokes()).toEqual([SECOND]);
  });

  test('Redo seeks to a restored layer that starts later', async () => {
    const { actions, playbackStore, drawAt, seekToFrame } = await createHarness();
    drawAt(20, FIRST);
    actions.undo();
    seekToFrame(5);
    actions.redo();
    expect(playbackStore.getState().frameIndex).toBe(20);
  });

  test('Undo restores the freehand version of a shape', async () => {
    const { actions } = await createHarness();
    actions.addStroke(FIRST, SECOND);
    expect(actions.getVisibleStrokes()).toEqual([SECOND]);
    actions.undo();
    expect(actions.getVisibleStrokes()).toEqual([FIRST]);
  });

  test('each layer keeps its own last 100 steps', async () => {
    const { actions, drawAt, getStrokesAt, seekToFrame } = await createHarness();
    for (const frameIndex of [10, 20]) {
      for (let index = 0; index < 105; index += 1) drawAt(frameIndex, buildDot(1));
    }
    seekToFrame(10);
    for (let index = 0; index < 105; index += 1) actions.undo();
    expect([10, 20].map(frameIndex => getStrokesAt(frameIndex).length)).toEqual([5, 105]);
  });

  const dotIndex = fc.nat(15);
  const editArbitrary = fc.oneof(
    fc.tuple(fc.constant('draw'), dotIndex),
    fc.tuple(fc.constant('erase'), dotIndex),
    fc.tuple(fc.constantFrom('clear', 'undo', 'undo', 'redo')),
  );

  function applyEdit({ actions, erase }, [name, index]) {
    if (name === 'draw') actions.addStroke(buildDot(index), null);
    else if (name === 'erase') erase(index, index);
    else if (name === 'clear') actions.clearLayer();
    else actions[name]();
  }

  test('any edits of one layer match a list of snapshots with a cursor', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(editArbitrary, { maxLength: 60, size: 'max' }), async edits => {
        const harness = await createHarness();
        let snapshots = [[]];
        let cursor = 0;
        for (const [name, index] of edits) {
          const dots = snapshots[cursor];
          const edited = {
            draw: [...dots, index],
            erase: dots.filter(dot => dot !== index),
            clear: [],
          };
          if (name === 'undo') cursor = Math.max(0, cursor - 1);
          else if (name === 'redo') cursor = Math.min(snapshots.length - 1, cursor + 1);
          else if (edited[name].length !== dots.length) {
            cursor += 1;
            snapshots = [...snapshots.slice(0, cursor), edited[name]];
          }

          applyEdit(harness, [name, index]);
          const { canUndo, canRedo, getVisibleStrokes } = harness.store.getState();
          expect(getVisibleStrokes()).toEqual(snapshots[cursor].map(buildDot));
          expect([canUndo, canRedo]).toEqual([cursor > 0, cursor < snapshots.length - 1]);
        }
      }),
      { seed: SEED, numRuns: 40 },
    );
  });

  test('after any edits on any frames, Redo reverses Undo in the database', async () => {
    const steps = fc.array(fc.tuple(fc.nat(4), editArbitrary), { maxLength: 40, size: 'max' });
    await fc.assert(
      fc.asyncProperty(steps, fc.nat(10), async (frameEdits, maxUndoCount) => {
        const harness = await createHarness();
        const { store, actions, database, seekToFrame } = harness;
        for (const [frameIndex, edit] of frameEdits) {
          seekToFrame(frameIndex);
          applyEdit(harness, edit);
        }

        const storedStates = [];
        while (storedStates.length < maxUndoCount && store.getState().canUndo) {
          storedStates.unshift(readStoredLayers(database));
          actions.undo();
        }
        for (const expected of storedStates) {
          actions.redo();
          expect(readStoredLayers(database)).toEqual(expected);
        }
      }),
      { seed: SEED, numRuns: 60 },
    );
  });
});
