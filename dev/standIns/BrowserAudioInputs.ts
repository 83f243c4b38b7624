import type { AudioInputs } from '@/device/AudioInputs';
import type { AudioInputKind, AudioRoute } from '@/domain/recording/audioInput';
import { createEmitter } from '@test/fakes/createEmitter';

const LEVEL_INTERVAL_MS = 66;

/** A browser does not tell how an input is connected, except through its label. */
function guessInputKind(label: string): AudioInputKind {
  if (/bluetooth|airpods|hands-free/i.test(label)) return 'bluetooth';
  return /usb|headset|external/i.test(label) ? 'wired' : 'builtin';
}

/** Every input feeds one audio graph, so that a recording continues across a change of input. */
export class BrowserAudioInputs implements AudioInputs {
  private readonly context = new AudioContext({ sampleRate: 48_000 });
  private readonly analyser = new AnalyserNode(this.context, { fftSize: 4096 });
  private readonly output = new MediaStreamAudioDestinationNode(this.context, { channelCount: 1 });
  private readonly routeEmitter = createEmitter<AudioRoute>();
  private readonly levelEmitter = createEmitter<number>();
  private readonly consumers = new Set<'meter' | 'recorder'>();
  private source: MediaStreamAudioSourceNode | null = null;
  private preferredInputId: string | null = null;
  private levelTimer?: ReturnType<typeof setInterval>;
  private pendingUpdate = Promise.resolve();

  addRouteListener = this.routeEmitter.addListener;
  addLevelListener = this.levelEmitter.addListener;

  constructor() {
    this.analyser.connect(this.output);
    navigator.mediaDevices.addEventListener('devicechange', () => this.scheduleUpdate());
  }

  async getRoute(): Promise<AudioRoute> {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return {
      inputs: devices
        .filter(({ kind, deviceId }) => kind === 'audioinput' && deviceId !== '')
        .map(({ deviceId, label }) => ({ id: deviceId, name: label, kind: guessInputKind(label) })),
      routedInputId: this.source?.mediaStream.getTracks()[0].getSettings().deviceId ?? null,
    };
  }

  setPreferredInput(inputId: string | null): void {
    this.preferredInputId = inputId;
    void this.scheduleUpdate();
  }

  setMonitoring(isEnabled: boolean): void {
    if (isEnabled) this.consumers.add('meter');
    else this.consumers.delete('meter');
    void this.scheduleUpdate();
  }

  /** Keeps the microphone open until `closeRecorderTrack`. */
  async openRecorderTrack(): Promise<MediaStreamTrack> {
    this.consumers.add('recorder');
    if (!this.source) await this.scheduleUpdate();
    if (!this.source) throw new Error('The microphone could not be opened');
    await this.context.resume();
    return this.output.stream.getAudioTracks()[0];
  }

  closeRecorderTrack(): void {
    this.consumers.delete('recorder');
    void this.scheduleUpdate();
  }

  private scheduleUpdate(): Promise<void> {
    this.pendingUpdate = this.pendingUpdate.then(async () => {
      this.closeInput();
      // An input that cannot be opened is reported as a route without an input.
      if (this.consumers.size > 0) await this.openInput().catch(() => {});
      this.routeEmitter.emit(await this.getRoute());
    });
    return this.pendingUpdate;
  }

  private async openInput(): Promise<void> {
    const { inputs } = await this.getRoute();
    const preferredInput = inputs.find(({ id }) => id === this.preferredInputId);
    const mediaStream = await navigator.mediaDevices.getUserMedia({
      audio: {
        deviceId: preferredInput && { exact: preferredInput.id },
        echoCancellation: false,
        noiseSuppression: false,
      },
    });
    this.source = new MediaStreamAudioSourceNode(this.context, { mediaStream });
    this.source.connect(this.analyser);
    void this.context.resume();
    this.levelTimer = setInterval(() => this.emitLevel(), LEVEL_INTERVAL_MS);
  }

  private closeInput(): void {
    clearInterval(this.levelTimer);
    this.source?.mediaStream.getTracks()[0].stop();
    this.source?.disconnect();
    this.source = null;
  }

  private emitLevel(): void {
    const samples = new Float32Array(this.analyser.fftSize);
    this.analyser.getFloatTimeDomainData(samples);
    const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
    this.levelEmitter.emit(Math.sqrt(energy / samples.length));
  }
}
