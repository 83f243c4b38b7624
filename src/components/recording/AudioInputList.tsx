import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { AUDIO_INPUT_LABELS } from '@/domain/recording/audioRoute';
import { useAudioStore } from '@/hooks/recording/audioContext';
import { spacing } from '@/theme/tokens';
import { AUDIO_INPUT_ICONS } from './audioInputIcons';
import { LevelMeter } from './LevelMeter';

/** The tick marks the user's choice, and the meter marks the input that is really in use. */
export function AudioInputList() {
  const { inputs, routedInput, preferredInputId, selectInput } = useAudioStore(state => state);

  return (
    <RowGroup>
      <ChoiceRow
        icon="shuffle"
        title="Automatic"
        description="Uses a headset when one is connected"
        isSelected={preferredInputId === null}
        onPress={() => selectInput(null)}
      />
      {inputs.map(input => {
        const isRouted = input.id === routedInput?.id;
        const isSelected = input.id === preferredInputId;
        return (
          <ChoiceRow
            key={input.id}
            icon={AUDIO_INPUT_ICONS[input.kind]}
            title={input.name}
            description={`${AUDIO_INPUT_LABELS[input.kind]} · ${isRouted ? 'In use' : 'Connected'}`}
            isSelected={isSelected}
            trailing={
              <View style={styles.trailing}>
                {isRouted && <LevelMeter isLive />}
                {isSelected && <Icon name="check" size={20} />}
              </View>
            }
            onPress={() => selectInput(input)}
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
