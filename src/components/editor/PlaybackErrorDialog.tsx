import { Dialog } from '@/components/ui/Dialog';
import type { DialogContent } from '@/components/ui/DialogCard';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';
import { useEditor } from './editorContext';

/** It waits for a recording to end, because it would cover the viewport. */
export function PlaybackErrorDialog() {
  const { isRecording, onBack } = useEditor();
  const hasError = usePlaybackStore(state => state.hasError);
  const clearError = usePlaybackStore(state => state.clearError);

  const content: DialogContent = {
    icon: 'alert-triangle',
    title: 'The video stopped playing',
    message: 'Your drawings are safe. Close other apps that use video, then try again.',
    actions: [
      { label: 'Go to library', onPress: onBack },
      { label: 'Try again', variant: 'main', onPress: clearError },
    ],
  };
  return <Dialog content={hasError && !isRecording ? content : null} onDismiss={onBack} />;
}
