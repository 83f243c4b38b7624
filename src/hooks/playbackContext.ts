import type { PlaybackState } from '@/store/playbackStore';
import { createStoreContext } from './createRequiredContext';

export const [PlaybackStoreProvider, usePlaybackStore, usePlaybackStoreApi] =
  createStoreContext<PlaybackState>('PlaybackStore');
