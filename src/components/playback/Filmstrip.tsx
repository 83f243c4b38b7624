import { View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { MARKS_HEIGHT } from './FilmstripMarks';
import { FilmstripTrack, type FilmstripProps } from './FilmstripTrack';

/** The whole clip across its parent's width. `height` is that of the pictures, without the marks. */
export function Filmstrip(props: FilmstripProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      testID="filmstrip"
      onLayout={handleLayout}
      style={{ height: props.height + MARKS_HEIGHT }}
    >
      {size && <FilmstripTrack {...props} width={size.width} />}
    </View>
  );
}
