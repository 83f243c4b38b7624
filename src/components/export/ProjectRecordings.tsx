import { useEffect } from 'react';
import { View } from 'react-native';
import { RecordingRow } from '@/components/library/RecordingRow';
import { SectionTitle } from '@/components/library/SectionTitle';
import { AppText } from '@/components/ui/AppText';
import { useLibraryStore } from '@/hooks/library/libraryContext';

interface ProjectRecordingsProps {
  projectId: string;
  onOpen(recordingId: string): void;
}

export function ProjectRecordings({ projectId, onOpen }: ProjectRecordingsProps) {
  const reload = useLibraryStore(state => state.reload);
  const recordings = useLibraryStore(state => state.recordings).filter(
    recording => recording.projectId === projectId,
  );
  useEffect(reload, [reload]);

  return (
    <View>
      <SectionTitle title="Recordings" count={recordings.length} />
      {recordings.length === 0 && (
        <AppText color="secondaryText">
          To export a video with your drawings and commentary, close this and tap the red button.
        </AppText>
      )}
      {recordings.map(recording => (
        <RecordingRow key={recording.id} recording={recording} onOpen={({ id }) => onOpen(id)} />
      ))}
    </View>
  );
}
