import type { RecordingPhase } from '@/domain/recording/recordingState';
import type { RecordingStoreState } from '@/store/recordingStore';
import { createStoreContext } from '@/hooks/createRequiredContext';

export const [RecordingStoreProvider, useRecordingStore, useRecordingStoreApi] =
  createStoreContext<RecordingStoreState>('RecordingStore');

export function useRecordingPhase(): RecordingPhase {
  return useRecordingStore(state => state.recordingState.phase);
}
