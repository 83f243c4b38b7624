import type { Recording } from '@/domain/recording/recording';
import { listRecordings } from '@/storage/recordingRepository';
import { finalizeRecording } from './finalizeRecording';
import type { ServiceContext } from './serviceContext';

export interface RecoveryResult {
  recovered: Recording[];
  failed: Recording[];
}

/**
 * Finalizes the recordings that were in progress when the app last ended. Call it at launch only.
 * One that cannot be read or updated now is in neither list, and is tried again at the next launch.
 */
export async function recoverRecordings(context: ServiceContext): Promise<RecoveryResult> {
  const unfinished = listRecordings(context.database).filter(
    ({ status }) => status === 'recording' || status === 'finalizing',
  );
  const results = await Promise.allSettled(
    unfinished.map(recording => finalizeRecording(context, recording)),
  );
  const finalized = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
  return {
    recovered: finalized.filter(({ status }) => status === 'ready'),
    failed: finalized.filter(({ status }) => status === 'failed'),
  };
}
