import { useEffect, useState } from 'react';
import { findFrameAtTimeMs } from '@/domain/frames/frameTable';
import { loadLayerFrame } from '@/services/drawing/loadLayerFrame';
import { waitForSeekIdle } from '@/store/waitForSeekIdle';
import { useDevice } from '@/hooks/appContexts';
import { usePlaybackStoreApi } from '@/hooks/playback/playbackContext';

/** Returns the URI of a small picture of the frame at `timeMs`, once it has loaded. */
export function useLayerFrame(videoPath: string, timeMs: number): string | null {
  const device = useDevice();
  const store = usePlaybackStoreApi();
  const [frame, setFrame] = useState<{ timeMs: number; path: string } | null>(null);

  useEffect(() => {
    const { frameTable } = store.getState();
    const abortController = new AbortController();
    const { signal } = abortController;
    void loadLayerFrame(device, {
      videoPath,
      frameTimeUs: frameTable.frameTimesUs[findFrameAtTimeMs(frameTable, timeMs)],
      signal,
      waitForDecoder: () => waitForSeekIdle(store),
    }).then(path => {
      if (path !== null && !signal.aborted) setFrame({ timeMs, path });
    });
    return () => abortController.abort();
  }, [device, store, videoPath, timeMs]);

  // A recycled row must not show the picture of its previous layer.
  return frame?.timeMs === timeMs ? device.fileSystem.getUri(frame.path) : null;
}
