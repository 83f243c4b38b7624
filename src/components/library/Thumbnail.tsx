import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { formatDuration } from '@/domain/format';
import { useDevice } from '@/hooks/appContexts';
import { useColors } from '@/hooks/useColors';
import { getStoredUri } from '@/storage/storedPaths';
import { MediaBadge } from './MediaBadge';

export const THUMBNAIL_ASPECT_RATIO = 16 / 10;

interface ThumbnailProps {
  storedPath: string | null;
  /** Shown when there is no picture, or it cannot be loaded. */
  placeholderIcon: IconName;
  durationMs: number | null;
  style: StyleProp<ViewStyle>;
}

export function Thumbnail({ storedPath, placeholderIcon, durationMs, style }: ThumbnailProps) {
  const { fileSystem } = useDevice();
  const colors = useColors();
  // A path, not a flag, because the list reuses this component for other items.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  return (
    <View
      style={[
        styles.thumbnail,
        { backgroundColor: colors.placeholder, borderColor: colors.placeholder },
        style,
      ]}
    >
      {storedPath !== null && storedPath !== failedPath ? (
        <Image
          key={storedPath}
          accessibilityIgnoresInvertColors
          source={{ uri: getStoredUri(fileSystem, storedPath) }}
          fadeDuration={0}
          onError={() => setFailedPath(storedPath)}
          style={[
            StyleSheet.absoluteFill,
            storedPath.endsWith('.png') && { backgroundColor: colors.imageBacking },
          ]}
        />
      ) : (
        <Icon name={placeholderIcon} size={24} color="secondaryText" />
      )}
      {durationMs !== null && (
        <MediaBadge label={formatDuration(durationMs)} style={styles.duration} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    // A dark picture would otherwise vanish into the page.
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  duration: { right: 0, bottom: 0 },
});
