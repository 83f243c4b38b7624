import { renderHook, waitFor } from '@testing-library/react-native';
import { createPlaybackStore } from '@/store/playbackStore';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { buildConstantRateTable } from '@test/fakes/frameTables';
import { DeviceProvider } from '@/hooks/appContexts';
import { PlaybackStoreProvider } from './playbackContext';
import { useFilmstripThumbnails } from './useFilmstripThumbnails';

test('after a resize, each tile shows the earlier picture of its position until its own loads', async () => {
  const device = await createFakeDevice();
  const createThumbnail = jest.spyOn(device.thumbnails, 'createThumbnail').mockResolvedValue();
  const frameTable = buildConstantRateTable(30, 240);
  const store = createPlaybackStore({ frameTable, initialFrameIndex: 0 });
  store.setState({ isSeeking: false });
  const { result, rerender } = await renderHook(
    tileCount => useFilmstripThumbnails('/clip.mp4', tileCount),
    {
      initialProps: 2,
      wrapper: ({ children }) => (
        <DeviceProvider value={device}>
          <PlaybackStoreProvider value={store}>{children}</PlaybackStoreProvider>
        </DeviceProvider>
      ),
    },
  );
  await waitFor(() => expect(result.current).not.toContain(undefined), { timeout: 20_000 });
  const [firstUri, secondUri] = result.current;
  createThumbnail.mockReturnValue(new Promise(() => {}));

  await rerender(4);

  expect(result.current).toEqual([firstUri, firstUri, secondUri, secondUri]);
});
