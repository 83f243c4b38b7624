import type { Database } from '@/device/Database';
import type { Unsubscribe } from '@/device/Unsubscribe';
import type { Layer } from '@/domain/drawing/layers';
import { deleteLayerRow, saveLayer } from '@/storage/layerRepository';
import { findProject, updateProject } from '@/storage/projectRepository';
import { runTransaction } from '@/storage/runTransaction';

const RETRY_INTERVAL_MS = 2000;

/** The latest state of each layer by its id. Null is a deleted layer. */
export type LayerChanges = Map<string, Layer | null>;

const writers = new WeakMap<Database, LayerWriter>();

/**
 * Saves layers at once, and retries until a refused write succeeds. It lives as long as the
 * database, because users leave the Editor to free space.
 */
export class LayerWriter {
  private readonly unsavedChanges = new Map<string, LayerChanges>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly retryListeners = new Set<() => void>();

  private constructor(private readonly database: Database) {}

  static getInstance(database: Database): LayerWriter {
    const writer = writers.get(database) ?? new LayerWriter(database);
    writers.set(database, writer);
    return writer;
  }

  getUnsavedChanges(projectId: string): LayerChanges {
    return this.unsavedChanges.get(projectId) ?? new Map();
  }

  /** `listener` runs after each retry, whether or not it succeeded. */
  addRetryListener(listener: () => void): Unsubscribe {
    this.retryListeners.add(listener);
    return () => this.retryListeners.delete(listener);
  }

  write(projectId: string, layerId: string, layer: Layer | null): void {
    this.unsavedChanges.set(projectId, this.getUnsavedChanges(projectId).set(layerId, layer));
    this.flush();
  }

  private flush(): void {
    clearTimeout(this.retryTimer);
    try {
      for (const [projectId, changes] of this.unsavedChanges) {
        runTransaction(this.database, () => this.saveChanges(projectId, changes));
        this.unsavedChanges.delete(projectId);
      }
    } catch {
      this.retryTimer = setTimeout(() => this.retry(), RETRY_INTERVAL_MS);
    }
  }

  private retry(): void {
    this.flush();
    this.retryListeners.forEach(listener => listener());
  }

  private saveChanges(projectId: string, changes: LayerChanges): void {
    const isProjectDeleted = findProject(this.database, projectId) === null;
    if (isProjectDeleted) return;
    for (const [layerId, layer] of changes) {
      if (layer) saveLayer(this.database, projectId, layer);
      else deleteLayerRow(this.database, layerId);
    }
    updateProject(this.database, projectId, { updatedAt: Date.now() });
  }
}
