import { useEffect, useState } from 'react';
import { loadFilmstripThumbnails } from '@/services/filmstripThumbnails';
import { waitForSeekIdle } from '@/store/waitForSeekIdle';
import { useDevice } from './appContexts';
import { usePlaybackStoreApi } from './playbackContext';

/** Returns the image URIs that have loaded, by tile index. */
export function useFilmstripThumbnails(
  videoPath: string,
  tileCount: number,
): Partial<Record<number, string>> {
  const device = useDevice();
  const store = usePlaybackStoreApi();
  const [uris, setUris] = useState<Record<number, string>>({});

  useEffect(() => {
    const { frameTimesUs } = store.getState().frameTable;
    const abortController = new AbortController();
    void loadFilmstripThumbnails(device, {
      videoPath,
      startMs: frameTimesUs[0] / 1000,
      endMs: frameTimesUs[frameTimesUs.length - 1] / 1000,
      tileCount,
      signal: abortController.signal,
      waitForDecoder: () => waitForSeekIdle(store),
      onThumbnail: (tileIndex, path) =>
        setUris(previousUris => ({ ...previousUris, [tileIndex]: device.fileSystem.getUri(path) })),
    });
    return () => abortController.abort();
  }, [device, store, videoPath, tileCount]);

  return uris;
}
