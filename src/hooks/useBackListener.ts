import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from './appContexts';
import { useLatestCallback } from './useLatestCallback';

/** While enabled and the screen has focus, Android's Back calls `onBack` instead of leaving it. */
export function useBackListener(isEnabled: boolean, onBack: () => void): void {
  const { systemUi } = useDevice();
  const handleBack = useLatestCallback(onBack);
  useFocusEffect(
    useCallback(
      () => (isEnabled ? systemUi.addBackListener(handleBack) : undefined),
      [systemUi, isEnabled, handleBack],
    ),
  );
}
