import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type CaptureOptions = {
  outputPath: string;
  outputWidth: number;
  outputHeight: number;
  cropX: number;
  cropY: number;
  cropWidth: number;
  cropHeight: number;
  frameRate: number;
  videoBitRate: number;
  maxDurationMs: number;
  minFreeBytes: number;
  firstFrameTimeoutMs: number;
};

/** `reason` is a `FinishReason`. `errorMessage` is present only when it is `error`. */
type FinishEvent = { reason: string; errorMessage?: string };

/** `kind` is an `AudioInputKind`. */
type InputDevice = { id: string; name: string; kind: string };

/** `routedInputId` is absent while the microphone is closed. */
type InputRoute = { inputs: InputDevice[]; routedInputId?: string };

/** The contracts are those of `ScreenRecorder`, `AudioInputs` and `SystemUi.setImmersiveMode`. */
export interface Spec extends TurboModule {
  /** Resolves false when the user refuses. Rejects when capture is unavailable. */
  requestConsent(): Promise<boolean>;
  releaseConsent(): void;
  startRecording(options: CaptureOptions): Promise<void>;
  setCropRect(x: number, y: number, width: number, height: number): void;
  stopRecording(): void;
  setImmersiveMode(isEnabled: boolean): void;
  getAudioRoute(): Promise<InputRoute>;
  setPreferredInput(inputId: string | null): void;
  setMonitoring(isEnabled: boolean): void;
  readonly onFinish: CodegenTypes.EventEmitter<FinishEvent>;
  readonly onAudioRouteChange: CodegenTypes.EventEmitter<InputRoute>;
  readonly onAudioLevel: CodegenTypes.EventEmitter<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenRecorder');
