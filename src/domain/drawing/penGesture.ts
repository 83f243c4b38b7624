import type { Point, Size } from '@/domain/geometry';
import { getDistance } from './segments';
import { fitEllipse, getLineAngleDegrees, isNearlyStraight } from './shapes';
import { convertToMediaPixels, type Stroke, type StrokePoint, type StrokeStyle } from './stroke';
import type { PointerSample, ToolGesture } from './toolGesture';
import { convertViewportToMedia, type ViewTransform } from './viewTransform';

export const HOLD_DURATION_MS = 600;
/** A hand that holds still trembles by less than this. */
const HOLD_TOLERANCE_PT = 4;
/** Closer samples add only the digitiser's noise. */
const MIN_SAMPLE_DISTANCE_PT = 1.5;
const MIN_SHAPE_SIZE_PT = 24;

export interface PenGestureOptions {
  style: StrokeStyle;
  mediaSize: Size;
  transform: ViewTransform;
  /** The points before `firstChangedIndex` are the same as in the previous call. */
  showPoints(points: readonly StrokePoint[], firstChangedIndex: number): void;
  onSnap(): void;
  /** Null when the gesture that held a line has ended. */
  onLineAngleChange(angleDegrees: number | null): void;
  /** `shape` is the line or ellipse that replaces the freehand `stroke`. */
  onFinish(stroke: Stroke, shape: Stroke | null): void;
  onCancel(): void;
}

/** Collects a stroke, and turns it into a line or an ellipse when the pointer holds still. */
export function startPenGesture(
  firstSample: PointerSample,
  options: PenGestureOptions,
): ToolGesture {
  'worklet';
  const { style, mediaSize, transform } = options;
  const points: StrokePoint[] = [];
  let shape: { isLine: boolean; points: StrokePoint[] } | null = null;
  let shownPointCount = 0;
  let lineAngle: number | null = null;
  let keptSample = firstSample;
  let latestSample = firstSample;
  let holdSample = firstSample;
  let holdTimer: ReturnType<typeof setTimeout> | undefined;

  const normalize = ({ x, y }: Point): Point => ({
    x: x / mediaSize.width,
    y: y / mediaSize.height,
  });
  const getPosition = (sample: Point) => normalize(convertViewportToMedia(sample, transform));

  function appendPoint(sample: PointerSample): void {
    keptSample = sample;
    const { x, y } = getPosition(sample);
    const t = Math.round(sample.timeMs - firstSample.timeMs);
    points.push({ x, y, pressure: sample.pressure, tilt: sample.tilt, t });
  }

  function showNewPoints(): void {
    options.showPoints(points, shownPointCount);
    shownPointCount = points.length;
  }

  function setLineAngle(angle: number | null): void {
    if (angle !== lineAngle) options.onLineAngleChange(angle);
    lineAngle = angle;
  }

  /** A shape has one width throughout, from the mean pressure and tilt of the freehand stroke. */
  function showShape(positions: Point[], isLine: boolean): void {
    const pressure = points.reduce((sum, point) => sum + point.pressure, 0) / points.length;
    const tilt = points.reduce((sum, point) => sum + point.tilt, 0) / points.length;
    const durationMs = points[points.length - 1].t;
    const shapePoints = positions.map(({ x, y }, index) => {
      const t = Math.round((durationMs * index) / (positions.length - 1));
      return { x, y, pressure, tilt, t };
    });
    shape = { isLine, points: shapePoints };
    options.showPoints(shapePoints, 0);
  }

  function showLine(): void {
    showShape([points[0], getPosition(latestSample)], true);
    // The viewport scales both axes equally, so its angles are those of the media's pixels.
    setLineAngle(getLineAngleDegrees(firstSample, latestSample));
  }

  function snapToShape(): void {
    const path = points.map(point => convertToMediaPixels(point, mediaSize));
    const minSize = MIN_SHAPE_SIZE_PT / transform.scale;
    if (isNearlyStraight(path, minSize)) {
      showLine();
    } else {
      const ellipse = fitEllipse(path, minSize);
      if (!ellipse) return;
      showShape(ellipse.map(normalize), false);
    }
    options.onSnap();
  }

  function stopHolding(): void {
    if (holdTimer !== undefined) clearTimeout(holdTimer);
    setLineAngle(null);
  }

  appendPoint(firstSample);
  // A finger may be a palm or half of a two-finger gesture, whose dot must not flash in a recording.
  if (firstSample.isStylus) showNewPoints();

  return {
    addSample(sample) {
      latestSample = sample;
      if (shape) {
        if (shape.isLine) showLine();
        return;
      }
      if (getDistance(keptSample, sample) >= MIN_SAMPLE_DISTANCE_PT) {
        appendPoint(sample);
        showNewPoints();
      }
      if (getDistance(holdSample, sample) > HOLD_TOLERANCE_PT) {
        stopHolding();
        holdSample = sample;
        holdTimer = setTimeout(snapToShape, HOLD_DURATION_MS);
      }
    },

    finish() {
      stopHolding();
      if (!shape) {
        // The stroke ends where the pointer did, even if that sample was too close to be kept.
        if (latestSample !== keptSample) appendPoint(latestSample);
        showNewPoints();
      }
      options.onFinish({ ...style, points }, shape && { ...style, points: shape.points });
    },

    cancel() {
      stopHolding();
      options.onCancel();
    },
  };
}
