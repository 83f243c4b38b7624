import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { AUDIO_INPUT_KINDS, type AudioSourcePreference } from '@/domain/recording/audioInput';
import { AUDIO_INPUT_LABELS } from '@/domain/recording/audioRoute';
import type { RecordingQuality } from '@/domain/settings';
import { useSettingsStore } from '@/hooks/appContexts';
import { ChoiceSetting, type Choice } from './ChoiceSetting';

const QUALITY_CHOICES: Choice<RecordingQuality>[] = [
  { value: '720', label: '720p', description: 'Smaller files that are quick to send' },
  { value: '1080', label: '1080p', description: 'Suits most breakdowns' },
  { value: 'native', label: 'Native', description: "Matches this screen's own pixels" },
];

const MICROPHONE_CHOICES: Choice<AudioSourcePreference>[] = [
  { value: 'automatic', label: 'Automatic', description: 'Uses a headset when one is connected' },
  ...AUDIO_INPUT_KINDS.map(kind => ({ value: kind, label: AUDIO_INPUT_LABELS[kind] })),
];

export function RecordingSettings() {
  const { settings, updateSettings } = useSettingsStore(state => state);
  return (
    <RowGroup title="Recording">
      <SwitchRow
        title="Clean feed"
        description="Keep the controls out of recordings"
        icon="eye-off"
        isOn={settings.cleanFeed}
        onChange={cleanFeed => updateSettings({ cleanFeed })}
      />
      <ChoiceSetting
        title="Quality"
        icon="monitor"
        choices={QUALITY_CHOICES}
        note="Applies to new recordings."
        value={settings.quality}
        onChange={quality => updateSettings({ quality })}
      />
      <ChoiceSetting
        title="Microphone"
        icon="mic"
        choices={MICROPHONE_CHOICES}
        note="If your choice isn't connected, Chalkover uses a microphone that is."
        value={settings.audioSource}
        onChange={audioSource => updateSettings({ audioSource })}
      />
    </RowGroup>
  );
}
