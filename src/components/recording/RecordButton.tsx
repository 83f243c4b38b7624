import { PressTarget } from '@/components/ui/PressTarget';
import { hasCaptureStarted } from '@/domain/recording/recordingState';
import { useRecordingPhase, useRecordingStore } from '@/hooks/recording/recordingContext';
import { RecordGlyph } from './RecordGlyph';

const BUTTON_SIZE = 56;

export function RecordButton() {
  const isStop = hasCaptureStarted(useRecordingPhase());
  const handlePress = useRecordingStore(state => (isStop ? state.requestStop : state.requestStart));
  return (
    <PressTarget aria-label={isStop ? 'Stop recording' : 'Record'} onPress={handlePress}>
      <RecordGlyph size={BUTTON_SIZE} isStop={isStop} />
    </PressTarget>
  );
}
