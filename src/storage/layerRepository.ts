import type { Database } from '@/device/Database';
import { createId } from '@/domain/createId';
import type { Layer, LayerHeader } from '@/domain/drawing/layers';
import type { Stroke } from '@/domain/drawing/stroke';
import { deleteRow } from './rows';
import { decodeStrokes, encodeStrokes, StrokeBlobError } from './strokeCodec';

/** Reads no blob. */
export function listLayerHeaders(database: Database, projectId: string): LayerHeader[] {
  return database.execute<LayerHeader>(
    'SELECT id, startMs, endMs, sortOrder FROM layers WHERE projectId = ? ORDER BY startMs, sortOrder',
    [projectId],
  );
}

/** Throws `StrokeBlobError` when the blob is invalid, and leaves the row as it is. */
export function readLayerStrokes(database: Database, layerId: string): Stroke[] {
  const [row] = database.execute<{ strokesBlob: unknown }>(
    'SELECT strokesBlob FROM layers WHERE id = ?',
    [layerId],
  );
  if (!ArrayBuffer.isView(row?.strokesBlob)) {
    throw new StrokeBlobError(`Layer ${layerId} has no strokesBlob`);
  }
  return decodeStrokes(row.strokesBlob as Uint8Array);
}

/** Inserts the layer or replaces it. */
export function saveLayer(database: Database, projectId: string, layer: Layer): void {
  database.execute(
    `INSERT OR REPLACE INTO layers (id, projectId, startMs, endMs, sortOrder, strokesBlob)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      layer.id,
      projectId,
      layer.startMs,
      layer.endMs,
      layer.sortOrder,
      encodeStrokes(layer.strokes),
    ],
  );
}

export function deleteLayerRow(database: Database, layerId: string): void {
  deleteRow(database, 'layers', layerId);
}

/** Copies the blobs without decoding them. Call it inside the transaction that adds the project. */
export function copyLayers(database: Database, fromProjectId: string, toProjectId: string): void {
  for (const { id } of listLayerHeaders(database, fromProjectId)) {
    database.execute(
      `INSERT INTO layers (id, projectId, startMs, endMs, sortOrder, strokesBlob)
       SELECT ?, ?, startMs, endMs, sortOrder, strokesBlob FROM layers WHERE id = ?`,
      [createId(), toProjectId, id],
    );
  }
}
