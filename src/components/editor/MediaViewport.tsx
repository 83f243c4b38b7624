import { useMemo, type ComponentProps } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { CameraNotice } from '@/components/camera/CameraNotice';
import { LiveCameraView } from '@/components/camera/LiveCameraView';
import { PipWindow } from '@/components/camera/PipWindow';
import { DrawingSurface } from '@/components/drawing/DrawingSurface';
import { VideoSurface } from '@/components/playback/VideoSurface';
import { useDevice } from '@/hooks/appContexts';
import { useColors } from '@/hooks/useColors';
import { useEditor } from './editorContext';
import { getRectStyle } from './Region';

type MediaViewportProps = Pick<
  ComponentProps<typeof DrawingSurface>,
  'isStylusDown' | 'simultaneousWith'
>;

/** The media, the strokes and the PIP, and nothing else: a clean feed records this rectangle. */
export function MediaViewport(gestureProps: MediaViewportProps) {
  const { fileSystem } = useDevice();
  const colors = useColors();
  const { session, layout } = useEditor();
  const { media } = session;
  const { width, height } = layout.viewport;
  const viewportSize = useMemo(() => ({ width, height }), [width, height]);

  return (
    <View testID="media-viewport" style={[getRectStyle(layout.viewport), styles.viewport]}>
      <DrawingSurface
        viewportSize={viewportSize}
        isZoomable={media.mode !== 'live'}
        {...gestureProps}
      >
        {media.mode === 'video' && <VideoSurface uri={fileSystem.getUri(media.path)} />}
        {media.mode === 'image' && (
          // Android would otherwise decode at the view's size, which blurs when zoomed.
          <Image
            source={{ uri: fileSystem.getUri(media.path) }}
            resizeMethod="none"
            resizeMode="stretch"
            style={[styles.image, { backgroundColor: colors.imageBacking }]}
          />
        )}
        {media.mode === 'live' && <LiveCameraView />}
      </DrawingSurface>
      {media.mode === 'live' && <CameraNotice />}
      <PipWindow viewportSize={viewportSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
