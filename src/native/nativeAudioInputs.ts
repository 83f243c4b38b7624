import type { AudioInputs } from '@/device/AudioInputs';
import type { AudioInput, AudioRoute } from '@/domain/recording/audioInput';
import NativeScreenRecorder, { type Spec } from './specs/NativeScreenRecorder';

type NativeRoute = Awaited<ReturnType<Spec['getAudioRoute']>>;

function convertRoute({ inputs, routedInputId }: NativeRoute): AudioRoute {
  return { inputs: inputs as AudioInput[], routedInputId: routedInputId ?? null };
}

export const nativeAudioInputs: AudioInputs = {
  getRoute: async () => convertRoute(await NativeScreenRecorder.getAudioRoute()),
  setPreferredInput: inputId => NativeScreenRecorder.setPreferredInput(inputId),
  setMonitoring: isEnabled => NativeScreenRecorder.setMonitoring(isEnabled),
  addRouteListener(listener) {
    const subscription = NativeScreenRecorder.onAudioRouteChange(route =>
      listener(convertRoute(route)),
    );
    return () => subscription.remove();
  },
  addLevelListener(listener) {
    const subscription = NativeScreenRecorder.onAudioLevel(listener);
    return () => subscription.remove();
  },
};
