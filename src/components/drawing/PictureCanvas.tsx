import {
  Canvas,
  Group,
  Picture,
  type SkPicture,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';

interface PictureCanvasProps {
  picture: SharedValue<SkPicture>;
  transform?: DerivedValue<Transforms3d>;
}

/** Renders once: a later render could read a picture that the UI thread is disposing of. */
export const PictureCanvas = memo(function PictureCanvasView({
  picture,
  transform,
}: PictureCanvasProps) {
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});

const styles = StyleSheet.create({
  canvas: { position: 'absolute', width: '100%', height: '100%' },
});
