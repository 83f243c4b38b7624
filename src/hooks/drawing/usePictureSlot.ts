import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { recordPicture } from '@/services/rendering/strokePainter';

/** Shared by all slots and never disposed of, so that a canvas always has a valid picture. */
let emptyPicture: SkPicture | undefined;

export interface PictureSlot {
  picture: SharedValue<SkPicture>;
  /** A worklet. It takes ownership of `picture`, and disposes of the previous one. */
  showPicture(picture: SkPicture): void;
}

/** The content of one canvas. Garbage collectors do not see Skia's memory, so it is freed here. */
export function usePictureSlot(): PictureSlot {
  emptyPicture ??= recordPicture(() => {});
  const placeholder = emptyPicture;
  const picture = useSharedValue(placeholder);
  const ownedPicture = useSharedValue<SkPicture | null>(null);

  const showPicture = useCallback(
    (nextPicture: SkPicture | null) => {
      'worklet';
      picture.set(nextPicture ?? placeholder);
      ownedPicture.get()?.dispose();
      ownedPicture.set(nextPicture);
    },
    [picture, ownedPicture, placeholder],
  );
  useEffect(() => () => scheduleOnUI(showPicture, null), [showPicture]);

  return { picture, showPicture };
}
