import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Database } from '@/device/Database';
import { createHitTester, type EraserSweep } from '@/domain/drawing/eraser';
import type { Layer, LayerHeader, LayerRange } from '@/domain/drawing/layers';
import type { Stroke } from '@/domain/drawing/stroke';
import { findFrameAtTimeMs, getFrameTimeMs } from '@/domain/frames/frameTable';
import type { Size } from '@/domain/geometry';
import { LayerEditor } from '@/services/drawing/LayerEditor';
import { ProjectLayers } from '@/services/drawing/ProjectLayers';
import type { PlaybackStore } from './playbackStore';

interface DrawingSnapshot {
  layers: readonly LayerHeader[];
  /** The lowest first. */
  visibleLayers: readonly Layer[];
  /** Hidden by the eraser gesture in progress, and removed when it ends. */
  erasedStrokes: ReadonlySet<Stroke>;
  activeLayerId: string | null;
  canUndo: boolean;
  canRedo: boolean;
  canClear: boolean;
  /** Grows with each edit. */
  revision: number;
  unreadableLayerCount: number;
  hasUnsavedChanges: boolean;
}

export interface DrawingState extends DrawingSnapshot {
  mediaSize: Size;
  getVisibleStrokes(): Stroke[];
  /** The time of the current frame, and 0 without a timeline. */
  getTimeMs(): number;
  /** Decodes the layer if needed. Returns null when it cannot be read. */
  loadLayer(id: string): Layer | null;
  /** Follows playback and background saves until the returned function is called. */
  connect(): () => void;
  pausePlayback(): void;
  /** Keeps a stroke on the frame where it began, whatever else the hand touches meanwhile. */
  holdFrame(): void;
  /** Playback resumes after a touch that was not kept, such as the first finger of a pinch. */
  releaseFrame(isKept: boolean): void;
  addStroke(stroke: Stroke, shape: Stroke | null): void;
  sweepEraser(sweep: EraserSweep): void;
  /** Returns true when the gesture touched only strokes of layers that are not active. */
  endErasing(isKept: boolean): boolean;
  clearLayer(): void;
  undo(): void;
  redo(): void;
  /** Makes the layer active, and seeks to its first frame. */
  jumpToLayer(layer: LayerHeader): void;
  /** Returns the reason when the range is refused. */
  setLayerRange(id: string, changes: Partial<LayerRange>): string | null;
  deleteLayer(id: string): void;
}

export type DrawingStore = StoreApi<DrawingState>;

interface DrawingOptions {
  database: Database;
  projectId: string;
  mediaSize: Size;
  /** Null for an image or a live project. */
  playbackStore: PlaybackStore | null;
}

export function createDrawingStore(options: DrawingOptions): DrawingStore {
  const { database, projectId, mediaSize, playbackStore } = options;

  function getTimeMs(): number {
    const playback = playbackStore?.getState();
    return playback ? getFrameTimeMs(playback.frameTable, playback.frameIndex) : 0;
  }

  const layers = new ProjectLayers(database, projectId);
  const editor = new LayerEditor(layers, getTimeMs());
  const findTouchedStrokes = createHitTester(mediaSize);
  let visibleLayers: readonly Layer[] = [];
  let erasedStrokes: ReadonlySet<Stroke> = new Set();
  let hasTouchedInk = false;

  function getSnapshot(): DrawingSnapshot {
    const currentLayers = editor.getVisibleLayers();
    if (!shallow(currentLayers, visibleLayers)) visibleLayers = currentLayers;
    return {
      layers: layers.headers,
      visibleLayers,
      erasedStrokes,
      activeLayerId: editor.activeLayerId,
      canUndo: editor.canUndo,
      canRedo: editor.canRedo,
      canClear: !!editor.getEditableLayer()?.strokes.length,
      revision: layers.revision,
      unreadableLayerCount: layers.unreadableCount,
      hasUnsavedChanges: layers.hasUnsavedChanges,
    };
  }

  return createStore<DrawingState>((set, get) => {
    /** Notifies subscribers only of a change, since playback calls it for every frame. */
    function publish(): void {
      const state = { ...get(), ...getSnapshot() };
      if (!shallow(state, get())) set(state);
    }

    /** Wraps `action` so that its effects on the layers are published. */
    function withPublish<Arguments extends unknown[], Result>(
      action: (...args: Arguments) => Result,
    ) {
      return (...args: Arguments): Result => {
        const result = action(...args);
        publish();
        return result;
      };
    }

    const followPlayback = withPublish(() => editor.setTime(getTimeMs()));

    function seekToLayer({ startMs }: LayerHeader): void {
      const playback = playbackStore?.getState();
      playback?.seekToFrame(findFrameAtTimeMs(playback.frameTable, startMs));
    }

    return {
      ...getSnapshot(),
      mediaSize,
      getTimeMs,
      getVisibleStrokes: () =>
        visibleLayers.flatMap(layer => layer.strokes).filter(stroke => !erasedStrokes.has(stroke)),
      loadLayer: withPublish((id: string) => layers.loadLayer(id)),

      connect() {
        followPlayback();
        const stopFollowingSaves = layers.addRetryListener(publish);
        const stopFollowingPlayback = playbackStore?.subscribe((state, previous) => {
          if (state.frameIndex !== previous.frameIndex) followPlayback();
        });
        return () => {
          stopFollowingSaves();
          stopFollowingPlayback?.();
        };
      },

      pausePlayback: () => playbackStore?.getState().pause(),
      holdFrame: () => playbackStore?.getState().holdFrame(),

      releaseFrame(isKept) {
        if (isKept) playbackStore?.getState().releaseFrame();
        else playbackStore?.getState().cancelHold();
      },

      addStroke: withPublish((stroke, shape) => editor.addStroke(stroke, shape)),

      sweepEraser(sweep) {
        const touchedStrokes = findTouchedStrokes(get().getVisibleStrokes(), sweep);
        if (touchedStrokes.length === 0) return;
        hasTouchedInk = true;
        const editableStrokes = editor.getEditableLayer()?.strokes ?? [];
        const strokes = touchedStrokes.filter(stroke => editableStrokes.includes(stroke));
        if (strokes.length > 0) erasedStrokes = new Set([...erasedStrokes, ...strokes]);
        publish();
      },

      endErasing: withPublish(isKept => {
        const hasMissedLayer = isKept && hasTouchedInk && erasedStrokes.size === 0;
        if (isKept) editor.removeStrokes(erasedStrokes);
        if (erasedStrokes.size > 0) erasedStrokes = new Set();
        hasTouchedInk = false;
        return hasMissedLayer;
      }),

      clearLayer: withPublish(() => editor.clearLayer()),

      undo: withPublish(() => editor.undo()),

      redo: withPublish(() => {
        const restoredLayer = editor.redo();
        if (restoredLayer && !editor.getEditableLayer()) seekToLayer(restoredLayer);
      }),

      jumpToLayer: withPublish(layer => {
        seekToLayer(layer);
        editor.selectLayer(layer.id);
      }),

      setLayerRange: withPublish((id, changes) => editor.setRange(id, changes)),

      deleteLayer: withPublish(id => editor.deleteLayer(id)),
    };
  });
}
