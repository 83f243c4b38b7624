import type { PlaybackStore } from './playbackStore';

/** Longer than the gap between two seeks of a drag. */
export const SEEK_IDLE_MS = 80;

/** Resolves once the player has had no seek to perform for `SEEK_IDLE_MS`. */
export function waitForSeekIdle(store: PlaybackStore): Promise<void> {
  return new Promise(resolve => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.isSeeking !== previousState.isSeeking) restartTimeout();
    });

    function restartTimeout(): void {
      if (timeoutId !== undefined) clearTimeout(timeoutId);
      if (store.getState().isSeeking) return;
      timeoutId = setTimeout(() => {
        unsubscribe();
        resolve();
      }, SEEK_IDLE_MS);
    }

    restartTimeout();
  });
}
