import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColors, useIsDark } from '@/hooks/useColors';
import { EditorScreen } from '@/screens/EditorScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { RecordingDetailScreen } from '@/screens/RecordingDetailScreen';
import type { RouteParams } from '@/screens/routes';
import { SettingsScreen } from '@/screens/SettingsScreen';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme}>
      {/* From iOS 26, a swipe anywhere goes back by default, which would steal a slider's drag. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        {/* The swipe-back gesture would steal a stroke that starts near the edge. */}
        <Stack.Screen name="Editor" component={EditorScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="RecordingDetail" component={RecordingDetailScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
