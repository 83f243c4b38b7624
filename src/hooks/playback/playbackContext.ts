import type { PlaybackState } from '@/store/playbackStore';
import { createStoreContext } from '@/hooks/createRequiredContext';

export const [PlaybackStoreProvider, usePlaybackStore, usePlaybackStoreApi] =
  createStoreContext<PlaybackState>('PlaybackStore');
