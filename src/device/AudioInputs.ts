import type { AudioRoute } from '@/domain/recording/audioInput';
import type { Unsubscribe } from './Unsubscribe';

export interface AudioInputs {
  getRoute(): Promise<AudioRoute>;
  /** Null lets the system choose. If the input disconnects, the built-in microphone takes over. */
  setPreferredInput(inputId: string | null): void;
  /** The microphone is open while monitoring or recording. Needs the microphone permission. */
  setMonitoring(isEnabled: boolean): void;
  addRouteListener(listener: (route: AudioRoute) => void): Unsubscribe;
  /** Reports the linear RMS of the routed input, 0 to 1, about 15 times a second while it is open. */
  addLevelListener(listener: (rms: number) => void): Unsubscribe;
}
