import type { AudioInputs } from '@/device/AudioInputs';
import type { AudioInput, AudioRoute } from '@/domain/recording/audioInput';
import { createEmitter } from './createEmitter';

export const BUILT_IN_INPUT: AudioInput = {
  id: 'builtin',
  name: 'Built-in microphone',
  kind: 'builtin',
};

export const BLUETOOTH_INPUT: AudioInput = { id: 'headset', name: 'Headset', kind: 'bluetooth' };

export class FakeAudioInputs implements AudioInputs {
  isMonitoring = false;
  private inputs = [BUILT_IN_INPUT];
  private preferredInputId: string | null = null;
  private readonly routeEmitter = createEmitter<AudioRoute>();
  readonly levelEmitter = createEmitter<number>();

  addRouteListener = this.routeEmitter.addListener;
  addLevelListener = this.levelEmitter.addListener;

  async getRoute(): Promise<AudioRoute> {
    return this.buildRoute();
  }

  setPreferredInput(inputId: string | null): void {
    this.preferredInputId = inputId;
    this.routeEmitter.emit(this.buildRoute());
  }

  setMonitoring(isEnabled: boolean): void {
    this.isMonitoring = isEnabled;
  }

  /** Connects and disconnects inputs. The last one is routed unless another is preferred. */
  setInputs(inputs: AudioInput[]): void {
    this.inputs = inputs;
    this.routeEmitter.emit(this.buildRoute());
  }

  private buildRoute(): AudioRoute {
    const routedInput =
      this.inputs.find(input => input.id === this.preferredInputId) ?? this.inputs.at(-1);
    return { inputs: this.inputs, routedInputId: routedInput?.id ?? null };
  }
}
