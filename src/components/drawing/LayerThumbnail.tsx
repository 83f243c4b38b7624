import { Image, StyleSheet, View } from 'react-native';
import type { LayerHeader } from '@/domain/drawing/layers';
import { useColors } from '@/hooks/useColors';
import { useInkThumbnail } from '@/hooks/drawing/useInkThumbnail';
import { useLayerFrame } from '@/hooks/drawing/useLayerFrame';
import { radius } from '@/theme/tokens';

export function LayerThumbnail({ layer, videoPath }: { layer: LayerHeader; videoPath: string }) {
  const colors = useColors();
  const uris = {
    'layer-frame': useLayerFrame(videoPath, layer.startMs),
    'layer-ink': useInkThumbnail(layer.id),
  };

  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.mediaBackground }]}>
      {Object.entries(uris).map(
        ([name, uri]) =>
          uri !== null && (
            <Image
              key={name}
              testID={name}
              source={{ uri }}
              resizeMode="contain"
              fadeDuration={0}
              style={StyleSheet.absoluteFill}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 78, height: 44, borderRadius: radius.thumbnail, overflow: 'hidden' },
});
