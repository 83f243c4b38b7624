import { z } from 'zod';
import type { Database } from '@/device/Database';
import type { Unsubscribe } from '@/device/Unsubscribe';
import {
  findVisibleLayers,
  sortLayers,
  type Layer,
  type LayerHeader,
} from '@/domain/drawing/layers';
import { listLayerHeaders, readLayerStrokes } from '@/storage/layerRepository';
import { LayerWriter } from './LayerWriter';

const rangeSchema = z.object({ startMs: z.int().nonnegative(), endMs: z.int().nullable() });

/** The layers of one project. Strokes are decoded on first use, and every change is saved. */
export class ProjectLayers {
  /** Sorted, and replaced when a layer is added, removed or given another range. */
  headers: readonly LayerHeader[];
  /** Layers that failed validation. They are skipped, and their rows are left untouched. */
  unreadableCount: number;
  /** The number of writes so far. */
  revision = 0;
  private readonly loadedLayers = new Map<string, Layer>();
  private readonly writer: LayerWriter;

  constructor(
    private readonly database: Database,
    private readonly projectId: string,
  ) {
    const storedHeaders = listLayerHeaders(database, projectId);
    this.headers = storedHeaders.filter(header => rangeSchema.safeParse(header).success);
    this.unreadableCount = storedHeaders.length - this.headers.length;
    this.writer = LayerWriter.getInstance(database);
    this.writer.getUnsavedChanges(projectId).forEach((layer, id) => this.replaceLayer(id, layer));
  }

  get hasUnsavedChanges(): boolean {
    return this.writer.getUnsavedChanges(this.projectId).size > 0;
  }

  addRetryListener(listener: () => void): Unsubscribe {
    return this.writer.addRetryListener(listener);
  }

  /** Returns null for a layer that does not exist or cannot be read. */
  loadLayer(id: string): Layer | null {
    const loadedLayer = this.loadedLayers.get(id);
    if (loadedLayer) return loadedLayer;
    const header = this.headers.find(candidate => candidate.id === id);
    if (!header) return null;
    try {
      const layer = { ...header, strokes: readLayerStrokes(this.database, id) };
      this.loadedLayers.set(id, layer);
      return layer;
    } catch {
      this.unreadableCount += 1;
      this.replaceLayer(id, null);
      return null;
    }
  }

  loadVisibleLayers(timeMs: number): Layer[] {
    // Skipping an unreadable layer can uncover the one before it, so the search then repeats.
    for (;;) {
      const layers = findVisibleLayers(this.headers, timeMs).map(({ id }) => this.loadLayer(id));
      if (layers.every(layer => layer !== null)) return layers;
    }
  }

  /** Null deletes the layer. */
  writeLayer(id: string, layer: Layer | null): void {
    this.replaceLayer(id, layer);
    this.revision += 1;
    this.writer.write(this.projectId, id, layer);
  }

  private replaceLayer(id: string, layer: Layer | null): void {
    const previous = this.loadedLayers.get(id);
    if (layer) this.loadedLayers.set(id, layer);
    else this.loadedLayers.delete(id);
    if (layer && layer.startMs === previous?.startMs && layer.endMs === previous.endMs) return;

    const headers = this.headers.filter(header => header.id !== id);
    if (layer) {
      headers.push({ id, startMs: layer.startMs, endMs: layer.endMs, sortOrder: layer.sortOrder });
    }
    this.headers = sortLayers(headers);
  }
}
