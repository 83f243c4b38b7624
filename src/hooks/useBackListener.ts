import { useEffect } from 'react';
import { useDevice } from './appContexts';
import { useLatestCallback } from './useLatestCallback';

/** While enabled, Android's Back calls `onBack` instead of leaving the screen. */
export function useBackListener(isEnabled: boolean, onBack: () => void): void {
  const { systemUi } = useDevice();
  const handleBack = useLatestCallback(onBack);
  useEffect(
    () => (isEnabled ? systemUi.addBackListener(handleBack) : undefined),
    [systemUi, isEnabled, handleBack],
  );
}
