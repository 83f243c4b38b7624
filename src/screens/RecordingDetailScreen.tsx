import { useCallback, useEffect, useState } from 'react';
import { RecordingDetail } from '@/components/recordingDetail/RecordingDetail';
import { SafeContent } from '@/components/ui/SafeContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useServiceContext } from '@/hooks/appContexts';
import { findRecording } from '@/storage/recordingRepository';
import type { ScreenProps } from './routes';

export function RecordingDetailScreen({ navigation, route }: ScreenProps<'RecordingDetail'>) {
  const { recordingId } = route.params;
  const { database } = useServiceContext();
  const [recording, setRecording] = useState(() => findRecording(database, recordingId));
  const reloadRecording = useCallback(
    () => setRecording(findRecording(database, recordingId)),
    [database, recordingId],
  );
  // The same recording can be renamed or deleted further up the stack, through its project.
  useEffect(() => navigation.addListener('focus', reloadRecording), [navigation, reloadRecording]);

  function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <SafeContent>
        <ScreenHeader title="Recording" onBack={goBack} />
        {recording ? (
          <RecordingDetail
            recording={recording}
            // `pop` returns to the project's Editor when it is already in the stack.
            onOpenProject={projectId => navigation.navigate('Editor', { projectId }, { pop: true })}
            onRenamed={reloadRecording}
            onDeleted={goBack}
          />
        ) : (
          <StatusMessage
            icon="trash-2"
            title="Recording deleted"
            message="Go back to see your other projects and recordings."
          />
        )}
      </SafeContent>
    </Screen>
  );
}
