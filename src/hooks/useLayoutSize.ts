import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/geometry';

/** Returns a view's size, null until its first layout, and the `onLayout` handler that sets it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is covered by another may report an empty layout.
    if (width === 0 || height === 0) return;
    setSize(previous =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout];
}
