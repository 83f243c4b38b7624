import { useAppState } from 'react-native';

/** False in the background, and also behind a system prompt. */
export function useIsAppActive(): boolean {
  const appState = useAppState();
  return appState !== 'background' && appState !== 'inactive';
}
