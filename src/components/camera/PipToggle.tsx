import Svg, { Rect } from 'react-native-svg';
import { IconButton } from '@/components/ui/IconButton';
import { useSettingsStore, useShowToast } from '@/hooks/appContexts';
import { useCamera } from '@/hooks/camera/cameraContext';
import { useColors } from '@/hooks/useColors';
import { useRecordingUi } from '@/hooks/recording/useRecordingUi';
import { sizes } from '@/theme/tokens';
import { PIP_LIMITATION_TEXT } from './cameraText';

export function PipToggle() {
  const colors = useColors();
  const showToast = useShowToast();
  const { isPipVisible, pipLimitation, isPermitted } = useCamera();
  const { isActive } = useRecordingUi();
  const updateSettings = useSettingsStore(state => state.updateSettings);

  function togglePip(): void {
    if (isPipVisible) updateSettings({ pipEnabled: false });
    else if (pipLimitation) showToast(PIP_LIMITATION_TEXT[pipLimitation]);
    else if (isActive && !isPermitted) showToast('Stop recording to allow the camera.');
    else updateSettings({ pipEnabled: true });
  }

  const color = isPipVisible ? colors.accent : colors.text;
  return (
    <IconButton
      label={isPipVisible ? 'Hide camera window' : 'Show camera window'}
      onPress={togglePip}
    >
      <Svg width={sizes.icon} height={sizes.icon} viewBox="0 0 24 24">
        <Rect
          x={2}
          y={4}
          width={20}
          height={16}
          rx={2.5}
          fill="none"
          stroke={color}
          strokeWidth={2}
        />
        <Rect x={11.5} y={11} width={7.5} height={6} rx={1.2} fill={color} />
      </Svg>
    </IconButton>
  );
}
