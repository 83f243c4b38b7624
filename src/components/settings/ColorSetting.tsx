import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorPalette } from '@/components/drawing/ColorPalette';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { PRESET_COLORS } from '@/domain/drawing/tools';
import { useColors } from '@/hooks/useColors';
import { radius } from '@/theme/tokens';

const TITLE = 'Default colour';

export function ColorSetting({
  color,
  onChange,
}: {
  color: string;
  onChange(color: string): void;
}) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const colorName = PRESET_COLORS.find(({ hex }) => hex === color)?.label ?? color;

  return (
    <>
      <Row
        title={TITLE}
        aria-label={`${TITLE}, ${colorName}`}
        icon="droplet"
        trailing={
          <View
            style={[styles.swatch, { backgroundColor: color, borderColor: colors.fillStrong }]}
          />
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <ColorPalette selectedHex={color} onSelect={onChange} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 24, height: 24, borderWidth: 1, borderRadius: radius.pill },
});
