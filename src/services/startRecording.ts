import type { RecordingFinish } from '@/device/ScreenRecorder';
import { createId } from '@/domain/createId';
import type { Project } from '@/domain/project';
import { findRoutedInput } from '@/domain/recording/audioRoute';
import type { CaptureFormat } from '@/domain/recording/captureFormat';
import type { Recording } from '@/domain/recording/recording';
import {
  FIRST_FRAME_TIMEOUT_MS,
  MAX_RECORDING_MINUTES,
  MIN_FREE_BYTES,
} from '@/domain/recording/recordingLimits';
import { createTakeTitle } from '@/domain/recording/takeTitle';
import { insertRecording, listProjectRecordings } from '@/storage/recordingRepository';
import { createStoredPath, resolveStoredPath } from '@/storage/storedPaths';
import { deleteRecording } from './deleteRecording';
import type { ServiceContext } from './serviceContext';

export interface Capture {
  recording: Recording;
  /** Resolves after the recorder has closed the file, whatever ended the capture. */
  finish: Promise<RecordingFinish>;
}

async function createRecording(
  { device, database }: ServiceContext,
  project: Project,
  format: CaptureFormat,
): Promise<Recording> {
  const routedInput = findRoutedInput(await device.audioInputs.getRoute());
  const existingTitles = listProjectRecordings(database, project.id).map(({ title }) => title);
  const recording: Recording = {
    id: createId(),
    projectId: project.id,
    title: createTakeTitle(project.title, existingTitles),
    filePath: createStoredPath('recordings', 'mp4'),
    thumbnailPath: null,
    durationMs: 0,
    sizeBytes: 0,
    ...format.outputSize,
    audioSource: routedInput?.name ?? 'Microphone',
    createdAt: Date.now(),
    status: 'recording',
  };
  insertRecording(database, recording);
  return recording;
}

/**
 * Writes the row and then starts the capture, so that the next launch finds the file of a killed
 * app. Needs capture consent. When it rejects, the consent is released and nothing is stored.
 */
export async function startRecording(
  context: ServiceContext,
  project: Project,
  format: CaptureFormat,
): Promise<Capture> {
  const { fileSystem, screenRecorder } = context.device;
  let recording: Recording | undefined;
  let unsubscribe = () => {};
  // Subscribed first, because the finish event can overtake the result of `startRecording`.
  const finish = new Promise<RecordingFinish>(resolve => {
    unsubscribe = screenRecorder.addFinishListener(resolve);
  });

  try {
    await fileSystem.makeDirectory(resolveStoredPath(fileSystem, 'recordings'));
    recording = await createRecording(context, project, format);
    await screenRecorder.startRecording({
      ...format,
      outputPath: resolveStoredPath(fileSystem, recording.filePath),
      maxDurationMs: MAX_RECORDING_MINUTES * 60_000,
      minFreeBytes: MIN_FREE_BYTES,
      firstFrameTimeoutMs: FIRST_FRAME_TIMEOUT_MS,
    });
    return { recording, finish: finish.finally(unsubscribe) };
  } catch (error) {
    unsubscribe();
    screenRecorder.releaseConsent();
    if (recording) await deleteRecording(context, recording);
    throw error;
  }
}
