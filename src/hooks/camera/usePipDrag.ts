import { useEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampPipOrigin,
  findSnapCorner,
  getPipRect,
  type PipCorner,
} from '@/domain/camera/pipGeometry';
import type { Size } from '@/domain/geometry';
import { motion } from '@/theme/tokens';
import { useDevice, useSettingsStore } from '@/hooks/appContexts';

const DRAG_THRESHOLD_PT = 4;

/** Moves the PIP with a finger, and snaps it to a corner that the settings then remember. */
export function usePipDrag(viewportSize: Size) {
  const { haptics } = useDevice();
  const { pipCorner, pipSize } = useSettingsStore(state => state.settings);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const restingRect = getPipRect(viewportSize, pipCorner, pipSize);
  const { width, height } = restingRect;
  const x = useSharedValue(restingRect.x);
  const y = useSharedValue(restingRect.y);
  const [isDragging, setDragging] = useState(false);

  useEffect(() => {
    x.set(withSpring(restingRect.x, motion.moveSpring));
    y.set(withSpring(restingRect.y, motion.moveSpring));
  }, [x, y, restingRect.x, restingRect.y]);

  function finishDrag(corner: PipCorner): void {
    setDragging(false);
    haptics.playTick();
    updateSettings({ pipCorner: corner });
  }

  const gesture = usePanGesture({
    minDistance: DRAG_THRESHOLD_PT,
    onActivate: () => scheduleOnRN(setDragging, true),
    onUpdate: ({ changeX, changeY }) => {
      const draggedRect = { x: x.get() + changeX, y: y.get() + changeY, width, height };
      const origin = clampPipOrigin(viewportSize, draggedRect);
      x.set(origin.x);
      y.set(origin.y);
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const releasedRect = { x: x.get(), y: y.get(), width, height };
      const corner = findSnapCorner(viewportSize, releasedRect, { x: velocityX, y: velocityY });
      const target = getPipRect(viewportSize, corner, pipSize);
      x.set(withSpring(target.x, motion.moveSpring));
      y.set(withSpring(target.y, motion.moveSpring));
      scheduleOnRN(finishDrag, corner);
    },
  });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));

  return { gesture, positionStyle, restingRect, isDragging };
}
