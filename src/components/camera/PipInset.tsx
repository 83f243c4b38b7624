import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useCompetingGestures, useTapGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import type { PipCorner } from '@/domain/camera/pipGeometry';
import type { Size } from '@/domain/geometry';
import { useSettingsStore } from '@/hooks/appContexts';
import { useCamera } from '@/hooks/camera/cameraContext';
import { useColors } from '@/hooks/useColors';
import { usePipDrag } from '@/hooks/camera/usePipDrag';
import { useRecordingUi } from '@/hooks/recording/useRecordingUi';
import { CameraFeed } from './CameraFeed';
import { PipMenu } from './PipMenu';

const CORNER_NAMES: Record<PipCorner, string> = {
  tl: 'top left',
  tr: 'top right',
  bl: 'bottom left',
  br: 'bottom right',
};
const CORNERS = Object.keys(CORNER_NAMES) as PipCorner[];
const CORNER_RADIUS_FRACTION = 0.16;
const ICON_FRACTION = 0.34;

/** The draggable camera window. A tap hides or shows its menu, which a recording never shows. */
export function PipInset({ viewportSize }: { viewportSize: Size }) {
  const colors = useColors();
  const { problem, assignment } = useCamera();
  const { isActive } = useRecordingUi();
  const corner = useSettingsStore(state => state.settings.pipCorner);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const [isMenuOpen, setMenuOpen] = useState(true);

  const { gesture: dragGesture, positionStyle, restingRect, isDragging } = usePipDrag(viewportSize);
  const toggleMenu = () => setMenuOpen(isOpen => !isOpen);
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: toggleMenu });
  const gesture = useCompetingGestures(dragGesture, tapGesture);

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const targetCorner = CORNERS.find(name => name === actionName);
    if (targetCorner) updateSettings({ pipCorner: targetCorner });
    else toggleMenu();
  }

  // Live has its own notice, and a recording should not show a crossed-out camera.
  if (problem && (assignment.live || isActive)) return null;

  const edge = restingRect.width;
  const shape = { width: edge, height: edge, borderRadius: edge * CORNER_RADIUS_FRACTION };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <Animated.View
          testID="pip-window"
          accessible
          aria-label={`Camera window, ${CORNER_NAMES[corner]}`}
          accessibilityActions={[
            { name: 'activate' },
            ...CORNERS.filter(name => name !== corner).map(name => ({
              name,
              label: `Move to ${CORNER_NAMES[name]}`,
            })),
          ]}
          onAccessibilityAction={handleAction}
          style={[styles.inset, shape, { backgroundColor: colors.raised }, positionStyle]}
        >
          <Icon
            name={problem ? 'camera-off' : 'camera'}
            size={edge * ICON_FRACTION}
            color="secondaryText"
          />
          {!problem && <CameraFeed view="pip" />}
          <View style={[styles.border, shape, { borderColor: colors.onMedia }]} />
        </Animated.View>
      </GestureDetector>
      {isMenuOpen && !isActive && !isDragging && (
        <PipMenu viewportSize={viewportSize} pipRect={restingRect} corner={corner} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: {
    position: 'absolute',
    left: 0,
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  border: { position: 'absolute', borderWidth: 2 },
});
