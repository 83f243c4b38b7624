import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { AUDIO_INPUT_LABELS } from '@/domain/recording/audioRoute';
import { useAudioStore, useMicrophonePermission } from '@/hooks/recording/audioContext';
import { useColors } from '@/hooks/useColors';
import { useRecordingUi } from '@/hooks/recording/useRecordingUi';
import { radius, sizes, spacing } from '@/theme/tokens';
import { AUDIO_INPUT_ICONS } from './audioInputIcons';
import { AudioInputSheet } from './AudioInputSheet';
import { LevelMeter } from './LevelMeter';

/** Shows the routed input and its level. It opens the list of inputs, except while recording. */
export function AudioIndicator({ hasName }: { hasName?: boolean }) {
  const colors = useColors();
  const { isActive } = useRecordingUi();
  const routedInput = useAudioStore(state => state.routedInput);
  const isDenied = useMicrophonePermission().status === 'denied';
  const [isSheetOpen, setSheetOpen] = useState(false);

  const input = isDenied ? null : routedInput;
  const label = `Microphone: ${input?.name ?? 'off'}`;
  const shortName = input?.kind === 'builtin' ? AUDIO_INPUT_LABELS.builtin : input?.name;
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors.raised }]}>
      <Icon
        name={isDenied ? 'mic-off' : AUDIO_INPUT_ICONS[input?.kind ?? 'builtin']}
        size={16}
        color={input ? 'text' : 'secondaryText'}
      />
      {hasName && (
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {shortName ?? 'Mic off'}
        </AppText>
      )}
      <LevelMeter isLive={input !== null} />
    </View>
  );

  return (
    <>
      {isActive ? (
        <View accessible role="status" aria-label={label} style={styles.target}>
          {pill}
        </View>
      ) : (
        <PressTarget aria-label={label} onPress={() => setSheetOpen(true)} style={styles.target}>
          {pill}
        </PressTarget>
      )}
      <AudioInputSheet isOpen={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    height: 40,
    maxWidth: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  name: { maxWidth: 74 },
});
