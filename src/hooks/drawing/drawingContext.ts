import type { DrawingState } from '@/store/drawingStore';
import type { ToolState } from '@/store/toolStore';
import { createStoreContext } from '@/hooks/createRequiredContext';

export const [DrawingStoreProvider, useDrawingStore, useDrawingStoreApi] =
  createStoreContext<DrawingState>('DrawingStore');

export const [ToolStoreProvider, useToolStore, useToolStoreApi] =
  createStoreContext<ToolState>('ToolStore');
