import { createId } from '@/domain/createId';
import { LayerHistory } from '@/domain/drawing/LayerHistory';
import {
  findLatestLayer,
  findVisibleLayers,
  getRangeRefusal,
  type Layer,
  type LayerRange,
} from '@/domain/drawing/layers';
import type { Stroke } from '@/domain/drawing/stroke';
import type { ProjectLayers } from './ProjectLayers';

/** The rules for which layer an edit changes. Each edit is one undo step. */
export class LayerEditor {
  private readonly history = new LayerHistory();
  private selectedLayerId: string | null = null;

  constructor(
    private readonly layers: ProjectLayers,
    private timeMs: number,
  ) {}

  /** The layer that the user selected, otherwise the one that started most recently. */
  get activeLayerId(): string | null {
    return this.selectedLayerId ?? findLatestLayer(this.layers.headers, this.timeMs)?.id ?? null;
  }

  get canUndo(): boolean {
    return this.history.canUndo(this.activeLayerId);
  }

  get canRedo(): boolean {
    return this.history.canRedo(this.activeLayerId);
  }

  getVisibleLayers(): Layer[] {
    return this.layers.loadVisibleLayers(this.timeMs);
  }

  /** The active layer while it shows. The eraser and Clear layer never change a hidden one. */
  getEditableLayer(): Layer | null {
    const visibleLayers = this.getVisibleLayers();
    const { activeLayerId } = this;
    return visibleLayers.find(({ id }) => id === activeLayerId) ?? null;
  }

  /** A selection lasts until the playhead leaves the selected layer. */
  setTime(timeMs: number): void {
    this.timeMs = timeMs;
    if (this.selectedLayerId === null) return;
    const visibleLayers = findVisibleLayers(this.layers.headers, timeMs);
    if (!visibleLayers.some(({ id }) => id === this.selectedLayerId)) this.selectedLayerId = null;
  }

  selectLayer(id: string): void {
    this.selectedLayerId = id;
  }

  /** `shape` replaces `stroke` in a step of its own, so that Undo restores the freehand version. */
  addStroke(stroke: Stroke, shape: Stroke | null): void {
    const startingLayers = this.getVisibleLayers().filter(layer => layer.startMs === this.timeMs);
    const before =
      startingLayers.find(({ id }) => id === this.activeLayerId) ?? startingLayers.pop() ?? null;
    const layer = before ?? this.createLayer();
    const freehandLayer = { ...layer, strokes: [...layer.strokes, stroke] };
    if (shape === null) {
      this.commitEdit(before, freehandLayer);
    } else {
      this.history.record({ before, after: freehandLayer });
      this.commitEdit(freehandLayer, { ...layer, strokes: [...layer.strokes, shape] });
    }
  }

  removeStrokes(removedStrokes: ReadonlySet<Stroke>): void {
    const layer = this.getEditableLayer();
    if (!layer) return;
    const strokes = layer.strokes.filter(stroke => !removedStrokes.has(stroke));
    if (strokes.length < layer.strokes.length) this.commitEdit(layer, { ...layer, strokes });
  }

  /** After its first frame a layer is ended instead, which keeps the drawing on earlier frames. */
  clearLayer(): void {
    const layer = this.getEditableLayer();
    if (!layer?.strokes.length) return;
    const changes = layer.startMs === this.timeMs ? { strokes: [] } : { endMs: this.timeMs };
    this.commitEdit(layer, { ...layer, ...changes });
  }

  /** Returns the reason when the range is refused. */
  setRange(id: string, changes: Partial<LayerRange>): string | null {
    const before = this.layers.loadLayer(id);
    if (!before) return null;
    const after = { ...before, ...changes };
    const refusal = getRangeRefusal(after);
    const hasChanged = after.startMs !== before.startMs || after.endMs !== before.endMs;
    if (refusal === null && hasChanged) this.commitEdit(before, after);
    return refusal;
  }

  deleteLayer(id: string): void {
    this.history.discardLayer(id);
    this.applyLayer(id, null);
  }

  undo(): void {
    const edit = this.history.undo(this.activeLayerId);
    if (edit) this.applyLayer(edit.after.id, edit.before);
  }

  /** Returns the layer if it had been removed, since it may start on another frame. */
  redo(): Layer | null {
    const edit = this.history.redo(this.activeLayerId);
    if (edit) this.applyLayer(edit.after.id, edit.after);
    return edit?.before === null ? edit.after : null;
  }

  private createLayer(): Layer {
    const sortOrder = this.layers.headers.reduce(
      (nextOrder, header) => Math.max(nextOrder, header.sortOrder + 1),
      0,
    );
    return { id: createId(), startMs: this.timeMs, endMs: null, sortOrder, strokes: [] };
  }

  private commitEdit(before: Layer | null, after: Layer): void {
    this.history.record({ before, after });
    this.applyLayer(after.id, after);
  }

  /** The changed layer becomes the active one, so that Undo and Redo reach the change. */
  private applyLayer(id: string, layer: Layer | null): void {
    const wasSelected = this.selectedLayerId === id;
    this.selectedLayerId = null;
    this.layers.writeLayer(id, layer);
    if (layer && (wasSelected || this.activeLayerId !== id)) this.selectedLayerId = id;
  }
}
