import { useSafeAreaFrame } from 'react-native-safe-area-context';

const TABLET_MIN_EDGE = 600;

export type WindowClass = 'phonePortrait' | 'phoneLandscape' | 'tabletPortrait' | 'tabletLandscape';

/** Classifies the app's window, not the display, so that split screen gets a phone layout. */
export function useWindowClass(): WindowClass {
  const { width, height } = useSafeAreaFrame();
  const isTablet = Math.min(width, height) >= TABLET_MIN_EDGE;
  if (width > height) return isTablet ? 'tabletLandscape' : 'phoneLandscape';
  return isTablet ? 'tabletPortrait' : 'phonePortrait';
}
