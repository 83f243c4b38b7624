import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { getLibraryColumns, type LibraryColumns } from '@/domain/libraryRows';
import { spacing } from '@/theme/tokens';
import { useWindowClass } from '@/hooks/useWindowClass';

export function useLibraryColumns(): LibraryColumns {
  const { fontScale } = useWindowDimensions();
  const isTablet = useWindowClass().startsWith('tablet');
  const insets = useSafeAreaInsets();
  const contentWidth = useSafeAreaFrame().width - insets.left - insets.right - 2 * spacing.gutter;
  return useMemo(
    () => getLibraryColumns(contentWidth, fontScale, isTablet),
    [contentWidth, fontScale, isTablet],
  );
}
