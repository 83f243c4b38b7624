import type { Point } from '@/domain/geometry';

/** One reading of a pointer. `x` and `y` are in viewport points. */
export interface PointerSample extends Point {
  id: number;
  isStylus: boolean;
  pressure: number;
  tilt: number;
  timeMs: number;
}

/** One use of a tool, from pointer down to pointer up. */
export interface ToolGesture {
  addSample(sample: PointerSample): void;
  finish(): void;
  /** Leaves no trace. */
  cancel(): void;
}
