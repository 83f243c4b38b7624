import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TOOL_LABELS, type Tool } from '@/domain/drawing/tools';
import { useSettingsStore } from '@/hooks/appContexts';
import { ChoiceSetting, type Choice } from './ChoiceSetting';
import { ColorSetting } from './ColorSetting';

const TOOL_CHOICES: Choice<Tool>[] = [
  { value: 'fountain', label: TOOL_LABELS.fountain, description: 'Widens as you press harder' },
  { value: 'marker', label: TOOL_LABELS.marker, description: 'Even and see-through' },
  { value: 'pencil', label: TOOL_LABELS.pencil, description: 'Shades when you tilt the stylus' },
  { value: 'eraser', label: TOOL_LABELS.eraser, description: 'Removes whole strokes' },
];

export function DrawingSettings() {
  const { settings, updateSettings } = useSettingsStore(state => state);
  return (
    <RowGroup title="Drawing">
      <ChoiceSetting
        title="Default tool"
        icon="pen-tool"
        choices={TOOL_CHOICES}
        note="Selected each time you open a project."
        value={settings.defaultTool}
        onChange={defaultTool => updateSettings({ defaultTool })}
      />
      <ColorSetting
        color={settings.defaultColor}
        onChange={defaultColor => updateSettings({ defaultColor })}
      />
      <SwitchRow
        title="Draw with stylus only"
        description="A finger moves the picture"
        icon="edit-3"
        isOn={settings.stylusOnly}
        onChange={stylusOnly => updateSettings({ stylusOnly })}
      />
    </RowGroup>
  );
}
