import { CleanFeedHint } from '@/components/recording/CleanFeedHint';
import { StopHandle } from '@/components/recording/StopHandle';
import { controlStyles } from './controlStyles';
import { useEditor } from './editorContext';
import { Region } from './Region';

/** What remains on screen while the controls are hidden. */
export function CleanFeedControls() {
  const { session, layout } = useEditor();
  return (
    <>
      <Region rect={layout.cleanFeedHint} style={controlStyles.centered}>
        <CleanFeedHint hasTimeline={session.project.mode === 'video'} />
      </Region>
      <Region rect={layout.stopHandle} style={controlStyles.centered}>
        <StopHandle isVertical={layout.arrangement === 'rails'} />
      </Region>
    </>
  );
}
