import type { Transforms3d } from '@shopify/react-native-skia';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { getViewTransform } from '@/domain/drawing/viewTransform';
import type { Size } from '@/domain/geometry';
import { useDrawingStore } from '@/hooks/drawing/drawingContext';
import { useDrawingGesture, type SimultaneousGestures } from '@/hooks/drawing/useDrawingGesture';
import { useInkSession } from '@/hooks/drawing/useInkSession';
import { usePictureSlot } from '@/hooks/drawing/usePictureSlot';
import { useStoredInk } from '@/hooks/drawing/useStoredInk';
import { useZoom } from '@/hooks/drawing/useZoom';
import { PictureCanvas } from './PictureCanvas';

interface DrawingSurfaceProps {
  viewportSize: Size;
  isZoomable: boolean;
  /** Written by the surface. */
  isStylusDown: SharedValue<boolean>;
  simultaneousWith?: SimultaneousGestures;
  /** The media, which fills the viewport. */
  children: ReactNode;
}

/** The stroke in progress has its own canvas, so that a sample never redraws the stored strokes. */
export function DrawingSurface({
  viewportSize: { width, height },
  isZoomable,
  isStylusDown,
  simultaneousWith,
  children,
}: DrawingSurfaceProps) {
  const mediaSize = useDrawingStore(state => state.mediaSize);
  const viewportSize = useSharedValue({ width, height });
  const zoom = useZoom();
  const storedPicture = useStoredInk();
  const { picture: livePicture, showPicture } = usePictureSlot();
  const session = useInkSession({ viewportSize, zoom, isStylusDown, showPicture, isZoomable });
  const gesture = useDrawingGesture(session, simultaneousWith);

  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      // A resize moves the picture under a pointer that is down, which would draw a line to it.
      session.get()?.router.interrupt();
      viewportSize.set({ width, height });
    });
  }, [session, viewportSize, width, height]);

  // The canvases are redrawn at each scale, instead of being scaled, so that strokes stay sharp.
  const inkTransform = useDerivedValue<Transforms3d>(() => {
    const { x, y, scale } = getViewTransform(mediaSize, viewportSize.get(), zoom.get());
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  const mediaStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    const size = viewportSize.get();
    return {
      transform: [{ translateX: x * size.width }, { translateY: y * size.height }, { scale }],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.surface, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, mediaStyle]}>{children}</Animated.View>
        <PictureCanvas picture={storedPicture} transform={inkTransform} />
        <PictureCanvas picture={livePicture} transform={inkTransform} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { pointerEvents: 'box-only' },
});
