import type { EraserSweep } from './eraser';
import type { PointerSample, ToolGesture } from './toolGesture';
import { convertViewportToMedia, type ViewTransform } from './viewTransform';

export interface EraserGestureOptions {
  widthPt: number;
  transform: ViewTransform;
  onSweep(sweep: EraserSweep): void;
  onEnd(isKept: boolean): void;
}

export function startEraserGesture(
  firstSample: PointerSample,
  { widthPt, transform, onSweep, onEnd }: EraserGestureOptions,
): ToolGesture {
  'worklet';
  const radius = widthPt / 2 / transform.scale;
  let start = convertViewportToMedia(firstSample, transform);
  onSweep({ start, end: start, radius });

  return {
    addSample(sample) {
      const end = convertViewportToMedia(sample, transform);
      onSweep({ start, end, radius });
      start = end;
    },
    finish: () => onEnd(true),
    cancel: () => onEnd(false),
  };
}
