import type { SkPicture } from '@shopify/react-native-skia';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { EraserSweep } from '@/domain/drawing/eraser';
import { startEraserGesture } from '@/domain/drawing/eraserGesture';
import { startPenGesture } from '@/domain/drawing/penGesture';
import { getLongEdge, type Stroke, type StrokeStyle } from '@/domain/drawing/stroke';
import type { PointerSample } from '@/domain/drawing/toolGesture';
import type { Tool } from '@/domain/drawing/tools';
import { createTouchRouter, type TouchRouter } from '@/domain/drawing/touchRouter';
import {
  applyPinch,
  getViewTransform,
  NO_ZOOM,
  type ViewTransform,
  type Zoom,
} from '@/domain/drawing/viewTransform';
import type { Size } from '@/domain/geometry';
import { createLiveInk } from '@/services/rendering/liveInk';

/** A pinch that ends below this scale returns to exactly 1. */
const MIN_KEPT_ZOOM_SCALE = 1.05;

export interface InkSettings {
  tool: Tool;
  colorHex: string;
  widthPt: number;
  isStylusOnly: boolean;
  isZoomable: boolean;
}

/** Functions of the React Native runtime, which the session schedules from the UI thread. */
export interface InkListeners {
  onToolStart(): void;
  /** Follows each `onToolStart`, after the tool's result has been reported. */
  onToolEnd(isKept: boolean): void;
  onSnap(): void;
  onLineAngleChange(angleDegrees: number | null): void;
  /** Must lead to one call of `releaseStroke`, in the frame that first shows the stored stroke. */
  onStroke(stroke: Stroke, shape: Stroke | null): void;
  onEraserSweep(sweep: EraserSweep): void;
  onEraserEnd(isKept: boolean): void;
  onZoomEnd(scale: number): void;
}

export interface InkSessionOptions {
  mediaSize: Size;
  viewportSize: SharedValue<Size>;
  settings: SharedValue<InkSettings>;
  zoom: SharedValue<Zoom>;
  isStylusDown: SharedValue<boolean>;
  showPicture(picture: SkPicture): void;
  listeners: InkListeners;
}

export interface InkSession {
  router: TouchRouter;
  releaseStroke(): void;
  dispose(): void;
}

/** Connects pointers to the tools, the zoom and the live canvas. It runs on the UI thread. */
export function createInkSession(options: InkSessionOptions): InkSession {
  'worklet';
  const { mediaSize, viewportSize, settings, zoom, isStylusDown, listeners } = options;
  const ink = createLiveInk(mediaSize, options.showPicture);

  function startPen(sample: PointerSample, style: StrokeStyle, transform: ViewTransform) {
    return startPenGesture(sample, {
      style,
      mediaSize,
      transform,
      showPoints: (points, firstChangedIndex) => ink.showPoints(style, points, firstChangedIndex),
      onSnap: () => scheduleOnRN(listeners.onSnap),
      onLineAngleChange: angle => scheduleOnRN(listeners.onLineAngleChange, angle),
      onFinish: (stroke, shape) => {
        ink.retainStroke();
        scheduleOnRN(listeners.onStroke, stroke, shape);
      },
      onCancel: ink.clearGesture,
    });
  }

  function startEraser(sample: PointerSample, widthPt: number, transform: ViewTransform) {
    return startEraserGesture(sample, {
      widthPt,
      transform,
      onSweep: sweep => {
        ink.showEraser(sweep.end, sweep.radius, transform.scale);
        scheduleOnRN(listeners.onEraserSweep, sweep);
      },
      onEnd: isKept => {
        ink.clearGesture();
        scheduleOnRN(listeners.onEraserEnd, isKept);
      },
    });
  }

  const router = createTouchRouter({
    isStylusOnly: () => settings.get().isStylusOnly,
    setStylusDown: isDown => isStylusDown.set(isDown),
    startTool: sample => {
      scheduleOnRN(listeners.onToolStart);
      const { tool, colorHex, widthPt } = settings.get();
      const transform = getViewTransform(mediaSize, viewportSize.get(), zoom.get());
      if (tool === 'eraser') return startEraser(sample, widthPt, transform);
      const width = widthPt / transform.scale / getLongEdge(mediaSize);
      return startPen(sample, { tool, color: `${colorHex}FF`, width }, transform);
    },
    onToolEnd: isKept => scheduleOnRN(listeners.onToolEnd, isKept),
    onPinch: (from, to, factor) => {
      if (!settings.get().isZoomable) return;
      zoom.set(applyPinch(zoom.get(), viewportSize.get(), from, to, factor));
    },
    onPinchEnd: () => {
      if (zoom.get().scale < MIN_KEPT_ZOOM_SCALE) zoom.set({ ...NO_ZOOM });
      scheduleOnRN(listeners.onZoomEnd, zoom.get().scale);
    },
  });

  return {
    router,
    releaseStroke: ink.releaseStroke,
    dispose() {
      router.interrupt();
      ink.dispose();
    },
  };
}
