import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  assignCameras,
  findPipLimitation,
  getOppositePosition,
} from '@/domain/camera/cameraAssignment';
import type { CameraPosition } from '@/domain/settings';
import { useDevice, useSettingsStore } from '@/hooks/appContexts';
import {
  CameraContextProvider,
  type CameraContextValue,
  type CameraProblem,
} from '@/hooks/camera/cameraContext';
import { useIsEditorInFront } from '@/hooks/editor/useIsEditorInFront';
import { usePermission } from '@/hooks/usePermission';
import { createCameraStore, NO_CAMERAS } from '@/store/cameraStore';

/** Runs the one session behind the live view and the PIP, while the Editor is in front. */
export function CameraProvider({ isLive, children }: { isLive: boolean; children: ReactNode }) {
  const { camera } = useDevice();
  const [store] = useState(() => createCameraStore(camera));
  const { capabilities, session, isUnavailable, loadCapabilities, runCameras, restartCameras } =
    useStore(store);
  const { pipEnabled, pipCamera } = useSettingsStore(state => state.settings);
  const updateSettings = useSettingsStore(state => state.updateSettings);
  const [liveCamera, setLiveCamera] = useState<CameraPosition>('rear');

  const isCameraNeeded = isLive || pipEnabled;
  const { status, requestPermission } = usePermission('camera');
  useEffect(() => {
    if (isCameraNeeded && status === 'requestable') void requestPermission();
  }, [isCameraNeeded, status, requestPermission]);

  const isPermitted = status === 'granted';
  const isEnabled = isCameraNeeded && isPermitted;
  useEffect(() => {
    if (isEnabled) void loadCapabilities();
  }, [isEnabled, loadCapabilities]);

  const requested = { live: isLive ? liveCamera : null, pip: pipEnabled ? pipCamera : null };
  const { live, pip } =
    isEnabled && capabilities ? assignCameras(capabilities, requested) : NO_CAMERAS;
  const isInFront = useIsEditorInFront();
  useEffect(() => {
    if (!isInFront) return undefined;
    runCameras({ live, pip });
    return () => runCameras(NO_CAMERAS);
  }, [isInFront, live, pip, runCameras]);

  const cameraCount = capabilities?.positions.length;
  const pipLimitation =
    isLive && status === 'denied'
      ? 'liveDenied'
      : capabilities && findPipLimitation(capabilities, isLive);
  let problem: CameraProblem | null = null;
  if (status === 'denied') problem = 'denied';
  else if (cameraCount === 0) problem = 'noCamera';
  else if (isUnavailable) problem = 'unavailable';

  const value = useMemo<CameraContextValue>(
    () => ({
      assignment: { live, pip },
      session,
      problem,
      isPermitted,
      // Over Live, it stays hidden until the device is known to run two cameras.
      isPipVisible: isLive ? pip !== null : pipEnabled,
      pipLimitation,
      canFlip: cameraCount === 2 && problem !== 'denied',
      flipCamera: () =>
        isLive
          ? setLiveCamera(getOppositePosition)
          : updateSettings({ pipCamera: getOppositePosition(pipCamera) }),
      restartCameras,
    }),
    [
      live,
      pip,
      session,
      problem,
      isPermitted,
      isLive,
      pipEnabled,
      pipLimitation,
      cameraCount,
      pipCamera,
      updateSettings,
      restartCameras,
    ],
  );

  return <CameraContextProvider value={value}>{children}</CameraContextProvider>;
}
