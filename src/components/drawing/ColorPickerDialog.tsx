import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { convertHexToHsv, convertHsvToHex, parseHexColor, type Hsv } from '@/domain/drawing/color';
import { spacing } from '@/theme/tokens';
import { HsvPicker } from './HsvPicker';
import { Swatch } from './Swatch';

interface ColorPickerDialogProps {
  isOpen: boolean;
  initialHex: string;
  onAdd(hex: string): void;
  onCancel(): void;
}

interface Draft {
  /** Kept beside the text, which has no hue for black, white or grey. */
  hsv: Hsv;
  text: string;
  isRefused?: boolean;
}

export function ColorPickerDialog({ isOpen, initialHex, onAdd, onCancel }: ColorPickerDialogProps) {
  const [draft, setDraft] = useState<Draft | null>(null);
  if (!isOpen && draft !== null) setDraft(null);
  const { hsv, text, isRefused } = draft ?? { hsv: convertHexToHsv(initialHex), text: initialHex };

  function handleChangeText(nextText: string): void {
    const hex = parseHexColor(nextText);
    setDraft({ hsv: hex === null ? hsv : convertHexToHsv(hex), text: nextText });
  }

  function handleAdd(): void {
    const hex = parseHexColor(text);
    if (hex === null) setDraft({ hsv, text, isRefused: true });
    else onAdd(hex);
  }

  const form = (
    <>
      <HsvPicker
        hsv={hsv}
        onChange={next => setDraft({ hsv: next, text: convertHsvToHex(next) })}
      />
      <View style={styles.codeRow}>
        <View style={styles.swatch}>
          <Swatch hex={convertHsvToHex(hsv)} size={56} />
        </View>
        <View style={styles.field}>
          <TextField
            label="Hex code"
            value={text}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            errorMessage={isRefused ? 'Enter a code such as #7B61FF.' : null}
            onChangeText={handleChangeText}
            onSubmitEditing={handleAdd}
          />
        </View>
      </View>
    </>
  );

  return (
    <Dialog
      onDismiss={onCancel}
      content={
        isOpen
          ? {
              title: 'New colour',
              children: form,
              actions: [
                { label: 'Cancel', onPress: onCancel },
                { label: 'Add', variant: 'main', onPress: handleAdd },
              ],
            }
          : null
      }
    />
  );
}

const styles = StyleSheet.create({
  codeRow: { flexDirection: 'row', gap: spacing.sm },
  swatch: { marginTop: spacing.lg, marginLeft: -spacing.xs },
  field: { flex: 1 },
});
