import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { computeEditorLayout, type EditorLayout, type Insets } from '@/domain/editorLayout';
import type { ProjectMedia } from '@/services/openProject';
import { useWindowClass } from '@/hooks/useWindowClass';

/** Hiding the system bars changes the insets. While frozen, only a resized window updates them. */
function useFreezableInsets(isFrozen: boolean): Insets {
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const [held, setHeld] = useState({ insets, width, height });
  const isResized = held.width !== width || held.height !== height;
  if (isResized || (!isFrozen && held.insets !== insets)) setHeld({ insets, width, height });
  return held.insets;
}

export function useEditorLayout(
  media: ProjectMedia,
  isLayerPanelOpen: boolean,
  isRecording: boolean,
): EditorLayout {
  const { width, height } = useSafeAreaFrame();
  const insets = useFreezableInsets(isRecording);
  const isTablet = useWindowClass().startsWith('tablet');
  return useMemo(
    () =>
      computeEditorLayout({
        windowSize: { width, height },
        insets,
        isTablet,
        mode: media.mode,
        mediaSize: media.size,
        isLayerPanelOpen,
      }),
    [width, height, insets, isTablet, media, isLayerPanelOpen],
  );
}
