import { Filmstrip } from '@/components/playback/Filmstrip';
import { useLayerMarks } from '@/hooks/drawing/useLayerMarks';
import { useEditor } from './editorContext';

/** Subscribes to the layer marks here, so that a change re-renders only the filmstrip. */
export function EditorFilmstrip({ height }: { height: number }) {
  const { media } = useEditor().session;
  const marks = useLayerMarks();
  return (
    media.mode === 'video' && <Filmstrip videoPath={media.path} height={height} marks={marks} />
  );
}
