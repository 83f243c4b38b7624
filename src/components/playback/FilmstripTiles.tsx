import { Image, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import { useFilmstripThumbnails } from '@/hooks/playback/useFilmstripThumbnails';
import { radius } from '@/theme/tokens';

const TILE_ASPECT_RATIO = 1.4;

interface FilmstripTilesProps {
  videoPath: string;
  width: number;
  height: number;
}

export function FilmstripTiles({ videoPath, width, height }: FilmstripTilesProps) {
  const colors = useColors();
  const tileCount = Math.max(1, Math.round(width / (height * TILE_ASPECT_RATIO)));
  const uris = useFilmstripThumbnails(videoPath, tileCount);

  return (
    <View aria-hidden style={[styles.strip, { height }]}>
      {uris.map((uri, tileIndex) => (
        <View
          key={tileIndex}
          testID="filmstrip-tile"
          style={[styles.tile, { backgroundColor: colors.placeholder }]}
        >
          {uri !== undefined && (
            <Image
              testID="filmstrip-thumbnail"
              source={{ uri }}
              fadeDuration={0}
              style={styles.tile}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    pointerEvents: 'none',
  },
  tile: { flex: 1 },
});
