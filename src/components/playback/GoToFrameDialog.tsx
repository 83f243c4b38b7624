import { PromptDialog } from '@/components/ui/PromptDialog';
import { formatTimecode } from '@/domain/format';
import { getDurationMs, getLastFrameIndex } from '@/domain/frames/frameTable';
import { parseFrameInput } from '@/domain/frames/parseFrameInput';
import { usePlaybackStoreApi } from '@/hooks/playback/playbackContext';

const APPROXIMATE_MESSAGE =
  'This file’s frame times couldn’t be read, so frame numbers assume 30 frames a second.';

interface GoToFrameDialogProps {
  isOpen: boolean;
  onClose(): void;
}

export function GoToFrameDialog({ isOpen, onClose }: GoToFrameDialogProps) {
  const { frameTable, frameIndex, seekToFrame } = usePlaybackStoreApi().getState();
  const endTimecode = formatTimecode(getDurationMs(frameTable));
  const rangeMessage = `Type a frame from 0 to ${getLastFrameIndex(frameTable)}, or a time up to ${endTimecode}.`;

  function submitInput(text: string): string | null {
    const result = parseFrameInput(frameTable, text);
    if ('errorMessage' in result) return result.errorMessage;
    seekToFrame(result.frameIndex);
    return null;
  }

  return (
    <PromptDialog
      isOpen={isOpen}
      title="Go to frame"
      message={frameTable.isApproximate ? `${rangeMessage} ${APPROXIMATE_MESSAGE}` : rangeMessage}
      field={{
        label: 'Frame or time',
        placeholder: '31 or 0:01.5',
        // Android has no such keypad and shows its full keyboard, which has the colon too.
        keyboardType: 'numbers-and-punctuation',
        autoCapitalize: 'none',
        autoCorrect: false,
        maxLength: 32,
        returnKeyType: 'go',
      }}
      initialText={String(frameIndex)}
      submitLabel="Go"
      onSubmit={submitInput}
      onClose={onClose}
    />
  );
}
