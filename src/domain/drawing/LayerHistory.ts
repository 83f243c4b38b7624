import type { Layer } from './layers';

export const MAX_UNDO_STEP_COUNT = 100;

/** One edit of one layer. `before` is null when the edit created the layer. */
export interface LayerEdit {
  before: Layer | null;
  after: Layer;
}

/** Undo and redo steps, kept for each layer. Snapshots share their strokes, so a step is small. */
export class LayerHistory {
  private readonly doneEdits = new Map<string, LayerEdit[]>();
  /** Of all layers, in the order in which they were undone. */
  private undoneEdits: LayerEdit[] = [];

  /** Discards the redo steps of the edited layer, and of layers that Undo removed. */
  record(edit: LayerEdit): void {
    const obsoleteIds = new Set([edit.after.id]);
    for (const { before, after } of this.undoneEdits) {
      if (before === null) obsoleteIds.add(after.id);
    }
    this.undoneEdits = this.undoneEdits.filter(({ after }) => !obsoleteIds.has(after.id));
    this.pushDoneEdit(edit);
  }

  canUndo(activeLayerId: string | null): boolean {
    return activeLayerId !== null && !!this.doneEdits.get(activeLayerId)?.length;
  }

  canRedo(activeLayerId: string | null): boolean {
    return this.findRedoIndex(activeLayerId) !== -1;
  }

  /** Returns the edit to revert. */
  undo(activeLayerId: string | null): LayerEdit | null {
    const edit = activeLayerId === null ? undefined : this.doneEdits.get(activeLayerId)?.pop();
    if (!edit) return null;
    this.undoneEdits.push(edit);
    return edit;
  }

  /** Returns the edit to apply again. */
  redo(activeLayerId: string | null): LayerEdit | null {
    const index = this.findRedoIndex(activeLayerId);
    if (index === -1) return null;
    const [edit] = this.undoneEdits.splice(index, 1);
    this.pushDoneEdit(edit);
    return edit;
  }

  discardLayer(layerId: string): void {
    this.doneEdits.delete(layerId);
    this.undoneEdits = this.undoneEdits.filter(({ after }) => after.id !== layerId);
  }

  private pushDoneEdit(edit: LayerEdit): void {
    const edits = [...(this.doneEdits.get(edit.after.id) ?? []), edit];
    this.doneEdits.set(edit.after.id, edits.slice(-MAX_UNDO_STEP_COUNT));
  }

  /** A layer that Undo removed cannot be active, so its creation can be redone from anywhere. */
  private findRedoIndex(activeLayerId: string | null): number {
    return this.undoneEdits
      .map(({ before, after }) => before === null || after.id === activeLayerId)
      .lastIndexOf(true);
  }
}
