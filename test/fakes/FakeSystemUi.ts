import type { SystemUi } from '@/device/SystemUi';
import type { Unsubscribe } from '@/device/Unsubscribe';

export class FakeSystemUi implements SystemUi {
  isLaunchScreenVisible = true;
  isImmersive = false;
  private backListeners: (() => void)[] = [];

  hideLaunchScreen(): void {
    this.isLaunchScreenVisible = false;
  }

  setImmersiveMode(isEnabled: boolean): void {
    this.isImmersive = isEnabled;
  }

  addBackListener(listener: () => void): Unsubscribe {
    this.backListeners.push(listener);
    return () => {
      this.backListeners = this.backListeners.filter(other => other !== listener);
    };
  }

  pressBack(): void {
    this.backListeners.at(-1)?.();
  }
}
