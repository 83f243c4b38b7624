import { useEffect, useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import {
  createInkSession,
  type InkListeners,
  type InkSession,
  type InkSessionOptions,
} from '@/services/drawing/inkSession';
import { useDevice, useSettingsStore, useShowToast } from '@/hooks/appContexts';
import { useDrawingStoreApi, useToolStore, useToolStoreApi } from './drawingContext';

interface Options extends Pick<
  InkSessionOptions,
  'viewportSize' | 'zoom' | 'isStylusDown' | 'showPicture'
> {
  isZoomable: boolean;
}

/** Keeps an ink session on the UI thread, and stores what it produces. Read it only there. */
export function useInkSession(options: Options): SharedValue<InkSession | null> {
  const { viewportSize, zoom, isStylusDown, showPicture, isZoomable } = options;
  const { haptics } = useDevice();
  const showToast = useShowToast();
  const drawingStore = useDrawingStoreApi();
  const toolStore = useToolStoreApi();
  const session = useSharedValue<InkSession | null>(null);

  const tool = useToolStore(state => state.tool);
  const colorHex = useToolStore(state => state.colorHex);
  const widthPt = useToolStore(state => state.widthsPt[state.tool]);
  const isStylusOnly = useSettingsStore(state => state.settings.stylusOnly);
  const settings = useSharedValue({ tool, colorHex, widthPt, isStylusOnly, isZoomable });
  useLayoutEffect(() => {
    settings.set({ tool, colorHex, widthPt, isStylusOnly, isZoomable });
  }, [settings, tool, colorHex, widthPt, isStylusOnly, isZoomable]);

  useEffect(() => {
    const { mediaSize, holdFrame, releaseFrame, addStroke, sweepEraser, endErasing } =
      drawingStore.getState();
    const { setLineAngle, setZoomScale } = toolStore.getState();
    const listeners: InkListeners = {
      onToolStart: holdFrame,
      onToolEnd: releaseFrame,
      onSnap: () => haptics.playImpact(),
      onLineAngleChange: setLineAngle,
      onStroke(stroke, shape) {
        addStroke(stroke, shape);
        // This joins the batch that shows the new stored picture, so one frame makes both changes.
        scheduleOnUI(() => {
          'worklet';
          session.get()?.releaseStroke();
        });
      },
      onEraserSweep: sweepEraser,
      onEraserEnd(isKept) {
        const hasMissedLayer = endErasing(isKept);
        if (hasMissedLayer) showToast('That is on another layer. Choose it in Layers to erase it.');
      },
      onZoomEnd: setZoomScale,
    };

    scheduleOnUI(() => {
      'worklet';
      const values = { viewportSize, settings, zoom, isStylusDown };
      session.set(createInkSession({ ...values, mediaSize, showPicture, listeners }));
    });
    return () =>
      scheduleOnUI(() => {
        'worklet';
        session.get()?.dispose();
        session.set(null);
      });
  }, [
    drawingStore,
    toolStore,
    haptics,
    showToast,
    session,
    viewportSize,
    settings,
    zoom,
    isStylusDown,
    showPicture,
  ]);

  return session;
}
