import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '@/theme/colors';

/** True below a screen that is dark whatever the system setting. */
export const ForceDarkContext = createContext(false);

export function useIsDark(): boolean {
  const isSystemDark = useColorScheme() === 'dark';
  return useContext(ForceDarkContext) || isSystemDark;
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
