import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useColors, useIsDark } from '@/hooks/useColors';
import { LibraryHeader } from './library/LibraryHeader';
import { SafeContent } from './ui/SafeContent';

/** Stands where the Library would while there is no navigator: at start-up, and after a crash. */
export function StartupScreen({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.screen, { backgroundColor: useColors().background }]}>
      <StatusBar barStyle={useIsDark() ? 'light-content' : 'dark-content'} />
      <SafeContent>
        <LibraryHeader />
        {children}
      </SafeContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
