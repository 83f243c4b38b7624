import { useEffect, useState } from 'react';
import { loadFilmstripThumbnails } from '@/services/filmstripThumbnails';
import { waitForSeekIdle } from '@/store/waitForSeekIdle';
import { useDevice } from '@/hooks/appContexts';
import { usePlaybackStoreApi } from './playbackContext';

/** The image URIs that have loaded, by tile count and then by tile index. */
type LoadedUris = Record<number, Partial<Record<number, string>>>;

/** Until its own picture loads, a tile shows the one that another layout had at its position. */
function findTileUri(loadedUris: LoadedUris, tileIndex: number, tileCount: number) {
  const position = (tileIndex + 0.5) / tileCount;
  return [tileCount, ...Object.keys(loadedUris).map(Number)]
    .map(count => loadedUris[count]?.[Math.floor(position * count)])
    .find(uri => uri !== undefined);
}

/** Returns the image URI of each tile, or undefined while it has none. */
export function useFilmstripThumbnails(
  videoPath: string,
  tileCount: number,
): (string | undefined)[] {
  const device = useDevice();
  const store = usePlaybackStoreApi();
  const [loadedUris, setLoadedUris] = useState<LoadedUris>({});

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
        setLoadedUris(previous => ({
          ...previous,
          [tileCount]: { ...previous[tileCount], [tileIndex]: device.fileSystem.getUri(path) },
        })),
    });
    return () => abortController.abort();
  }, [device, store, videoPath, tileCount]);

  return Array.from({ length: tileCount }, (_, index) => findTileUri(loadedUris, index, tileCount));
}
