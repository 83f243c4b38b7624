import { useEffect, useState } from 'react';
import { formatElapsedTime } from '@/domain/format';
import { useRecordingStore } from './recordingContext';

const REFRESH_INTERVAL_MS = 250;

/** Returns the length of the recording as "0:42". It keeps its last value after the stop. */
export function useElapsedTime(): string {
  const startedAt = useRecordingStore(({ recordingState }) =>
    recordingState.phase === 'recording' ? recordingState.startedAt : null,
  );
  const [elapsedTime, setElapsedTime] = useState(() =>
    formatElapsedTime(startedAt === null ? 0 : Date.now() - startedAt),
  );

  useEffect(() => {
    if (startedAt === null) return undefined;
    const timer = setInterval(
      () => setElapsedTime(formatElapsedTime(Date.now() - startedAt)),
      REFRESH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAt]);

  return elapsedTime;
}
