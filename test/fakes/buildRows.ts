import { createId } from '@/domain/createId';
import type { Project } from '@/domain/project';
import type { Recording } from '@/domain/recording/recording';

export function buildProject(overrides: Partial<Project> = {}): Project {
  const id = overrides.id ?? createId();
  return {
    id,
    title: 'Through ball',
    mode: 'video',
    mediaPath: `media/${id}.mp4`,
    mediaType: 'video/mp4',
    durationMs: 8000,
    width: 1920,
    height: 1080,
    fps: 30,
    thumbnailPath: null,
    lastFrameIndex: 0,
    createdAt: 1000,
    updatedAt: 1000,
    ...overrides,
  };
}

export function buildRecording(overrides: Partial<Recording> = {}): Recording {
  const id = overrides.id ?? createId();
  return {
    id,
    projectId: null,
    title: 'Through ball · Take 1',
    filePath: `recordings/${id}.mp4`,
    thumbnailPath: null,
    durationMs: 42_000,
    sizeBytes: 1024,
    width: 1920,
    height: 1080,
    audioSource: 'Built-in microphone',
    createdAt: 2000,
    status: 'ready',
    ...overrides,
  };
}
