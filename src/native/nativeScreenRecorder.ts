import type { ScreenRecorder } from '@/device/ScreenRecorder';
import type { FinishReason } from '@/domain/recording/recording';
import NativeScreenRecorder from './specs/NativeScreenRecorder';

export const nativeScreenRecorder: ScreenRecorder = {
  requestConsent: async () =>
    (await NativeScreenRecorder.requestConsent()) ? 'granted' : 'denied',
  releaseConsent: () => NativeScreenRecorder.releaseConsent(),
  startRecording: ({ outputSize, cropRect, ...options }) =>
    NativeScreenRecorder.startRecording({
      ...options,
      outputWidth: outputSize.width,
      outputHeight: outputSize.height,
      cropX: cropRect.x,
      cropY: cropRect.y,
      cropWidth: cropRect.width,
      cropHeight: cropRect.height,
    }),
  setCropRect: ({ x, y, width, height }) => NativeScreenRecorder.setCropRect(x, y, width, height),
  stopRecording: () => NativeScreenRecorder.stopRecording(),
  addFinishListener(listener) {
    const subscription = NativeScreenRecorder.onFinish(({ reason, errorMessage }) =>
      listener({ reason: reason as FinishReason, errorMessage: errorMessage ?? null }),
    );
    return () => subscription.remove();
  },
};
