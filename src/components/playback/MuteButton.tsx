import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePlaybackStore } from '@/hooks/playback/playbackContext';

export function MuteButton() {
  const isMuted = usePlaybackStore(state => state.isMuted);
  const setMuted = usePlaybackStore(state => state.setMuted);
  return (
    <IconButton label={isMuted ? 'Unmute' : 'Mute'} onPress={() => setMuted(!isMuted)}>
      <Icon
        name={isMuted ? 'volume-x' : 'volume-2'}
        size={20}
        color={isMuted ? 'text' : 'secondaryText'}
      />
    </IconButton>
  );
}
