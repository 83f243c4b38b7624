import type { Unsubscribe } from './Unsubscribe';

export interface SystemUi {
  hideLaunchScreen(): void;
  /** While true, the system bars are hidden, the screen stays awake and orientation is locked. */
  setImmersiveMode(isEnabled: boolean): void;
  /** Android's Back. The newest listener consumes the press, and navigation does not see it. */
  addBackListener(listener: () => void): Unsubscribe;
}
