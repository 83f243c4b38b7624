export interface Haptics {
  /** The lightest feedback: a jog tick, a layer start, a PIP snap. */
  playTick(): void;
  /** A long press, or a stroke that snaps to a shape. */
  playImpact(): void;
}
