import { useEffect, useState, type ReactNode } from 'react';
import type { Size } from '@/domain/geometry';
import type { Project } from '@/domain/project';
import { useServiceContext, useSettingsStoreApi } from '@/hooks/appContexts';
import { DrawingStoreProvider, ToolStoreProvider } from '@/hooks/drawing/drawingContext';
import { useDrawingToasts } from '@/hooks/drawing/useDrawingToasts';
import { createDrawingStore } from '@/store/drawingStore';
import type { PlaybackStore } from '@/store/playbackStore';
import { createToolStore } from '@/store/toolStore';

interface DrawingProviderProps {
  project: Project;
  /** The space of the strokes, in pixels. */
  mediaSize: Size;
  /** Null for an image or a live project. */
  playbackStore: PlaybackStore | null;
  children: ReactNode;
}

/** Creates the layers and the tools of one Editor, from the props of its first render. */
export function DrawingProvider({
  project,
  mediaSize,
  playbackStore,
  children,
}: DrawingProviderProps) {
  const { database } = useServiceContext();
  const settingsStore = useSettingsStoreApi();
  const [toolStore] = useState(() => createToolStore(settingsStore.getState().settings));
  const [drawingStore] = useState(() =>
    createDrawingStore({ database, projectId: project.id, mediaSize, playbackStore }),
  );
  useDrawingToasts(drawingStore);
  useEffect(() => drawingStore.getState().connect(), [drawingStore]);

  return (
    <DrawingStoreProvider value={drawingStore}>
      <ToolStoreProvider value={toolStore}>{children}</ToolStoreProvider>
    </DrawingStoreProvider>
  );
}
