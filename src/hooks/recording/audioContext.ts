import type { AudioState } from '@/store/audioStore';
import type { PermissionState } from '@/store/permissionStore';
import { createRequiredContext, createStoreContext } from '@/hooks/createRequiredContext';

export const [AudioStoreProvider, useAudioStore] = createStoreContext<AudioState>('AudioStore');

export const [MicrophonePermissionProvider, useMicrophonePermission] =
  createRequiredContext<PermissionState>('MicrophonePermission');
