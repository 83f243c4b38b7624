import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePresence } from '@/hooks/usePresence';
import { useEditor } from './editorContext';
import { NarrowControls } from './NarrowControls';
import { PanelControls } from './PanelControls';
import { RailControls } from './RailControls';
import { WideControls } from './WideControls';

interface EditorControlsProps {
  isHidden: boolean;
  isLayerPanelOpen: boolean;
}

/** Every control of the current arrangement. They fade out for a clean feed. */
export function EditorControls({ isHidden, isLayerPanelOpen }: EditorControlsProps) {
  const { arrangement } = useEditor().layout;
  const { isMounted, progress } = usePresence(!isHidden);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  // With `display: 'none'`, iOS destroys the native views, and a Skia canvas returns blank.
  if (!isMounted) return null;

  return (
    <Animated.View
      aria-hidden={isHidden}
      style={[StyleSheet.absoluteFill, isHidden ? styles.fading : styles.controls, fadeStyle]}
    >
      {arrangement === 'narrow' && <NarrowControls />}
      {arrangement === 'wide' && <WideControls />}
      {arrangement === 'rails' && <RailControls />}
      {arrangement === 'panels' && <PanelControls isLayerPanelOpen={isLayerPanelOpen} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  fading: { pointerEvents: 'none' },
});
