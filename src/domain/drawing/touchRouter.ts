import type { Point } from '@/domain/geometry';
import { getDistance } from './segments';
import type { PointerSample, ToolGesture } from './toolGesture';

/** A stroke that exceeds both is deliberate: a stray second finger no longer cancels it. */
const ESTABLISHED_DURATION_MS = 1000;
const ESTABLISHED_DISTANCE_PT = 48;

export interface TouchRouterDelegate {
  isStylusOnly(): boolean;
  startTool(sample: PointerSample): ToolGesture;
  /** Follows the `finish` or `cancel` of each gesture that `startTool` returned. */
  onToolEnd(isKept: boolean): void;
  /** Moves the picture from `from` to `to`, and scales it by `factor`. */
  onPinch(from: Point, to: Point, factor: number): void;
  onPinchEnd(): void;
  setStylusDown(isDown: boolean): void;
}

export interface TouchRouter {
  handleDown(sample: PointerSample): void;
  handleMove(sample: PointerSample): void;
  handleUp(sample: PointerSample): void;
  /** The system took the pointer away, as it does with a palm. */
  handleCancel(sample: PointerSample): void;
  /** Finishes what is in progress, and ignores the pointers that are down until they lift. */
  interrupt(): void;
}

interface ActiveTool {
  gesture: ToolGesture;
  firstSample: PointerSample;
  maxDistance: number;
}

function isEstablished(tool: ActiveTool, timeMs: number): boolean {
  'worklet';
  return (
    tool.firstSample.isStylus ||
    (tool.maxDistance >= ESTABLISHED_DISTANCE_PT &&
      timeMs - tool.firstSample.timeMs >= ESTABLISHED_DURATION_MS)
  );
}

function measurePinch(fingers: Map<number, Point>): { center: Point; span: number } {
  'worklet';
  const points = Array.from(fingers.values());
  const first = points[0];
  const last = points[points.length - 1];
  return {
    center: { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 },
    span: getDistance(first, last),
  };
}

/** Gives each pointer one role until it lifts: it uses the tool, moves the picture or is ignored. */
export function createTouchRouter(delegate: TouchRouterDelegate): TouchRouter {
  'worklet';
  let tool: ActiveTool | null = null;
  let toolPosition: Point = { x: 0, y: 0 };
  const pinchFingers = new Map<number, Point>();

  function startTool(sample: PointerSample): void {
    tool = { gesture: delegate.startTool(sample), firstSample: sample, maxDistance: 0 };
    toolPosition = sample;
    delegate.setStylusDown(sample.isStylus);
  }

  function endTool(isKept: boolean): void {
    if (!tool) return;
    if (isKept) tool.gesture.finish();
    else tool.gesture.cancel();
    tool = null;
    delegate.setStylusDown(false);
    delegate.onToolEnd(isKept);
  }

  function removePinchFinger(id: number): void {
    if (pinchFingers.delete(id) && pinchFingers.size === 0) delegate.onPinchEnd();
  }

  function endPinch(): void {
    Array.from(pinchFingers.keys()).forEach(removePinchFinger);
  }

  return {
    handleDown(sample) {
      if (tool?.firstSample.isStylus) return;
      if (sample.isStylus) {
        // Whatever touched first was the palm.
        endTool(false);
        endPinch();
        startTool(sample);
      } else if (tool) {
        if (isEstablished(tool, sample.timeMs)) return;
        pinchFingers.set(tool.firstSample.id, toolPosition).set(sample.id, sample);
        endTool(false);
      } else if (pinchFingers.size === 0 && !delegate.isStylusOnly()) {
        startTool(sample);
      } else if (pinchFingers.size < 2) {
        pinchFingers.set(sample.id, sample);
      }
    },

    handleMove(sample) {
      if (tool?.firstSample.id === sample.id) {
        tool.maxDistance = Math.max(tool.maxDistance, getDistance(tool.firstSample, sample));
        toolPosition = sample;
        tool.gesture.addSample(sample);
      } else if (pinchFingers.has(sample.id)) {
        const before = measurePinch(pinchFingers);
        const after = measurePinch(pinchFingers.set(sample.id, sample));
        const factor = before.span > 0 && after.span > 0 ? after.span / before.span : 1;
        delegate.onPinch(before.center, after.center, factor);
      }
    },

    handleUp(sample) {
      if (tool?.firstSample.id === sample.id) endTool(true);
      removePinchFinger(sample.id);
    },

    handleCancel(sample) {
      if (tool?.firstSample.id === sample.id) endTool(isEstablished(tool, sample.timeMs));
      removePinchFinger(sample.id);
    },

    interrupt() {
      endTool(true);
      endPinch();
    },
  };
}
