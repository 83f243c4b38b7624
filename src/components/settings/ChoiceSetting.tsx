import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/theme/tokens';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceSettingProps<Value> {
  title: string;
  icon: IconName;
  choices: Choice<Value>[];
  note: string;
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows a setting's value, and the sheet in which it is chosen. */
export function ChoiceSetting<Value extends string>({
  title,
  icon,
  choices,
  note,
  value,
  onChange,
}: ChoiceSettingProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value) {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <Row
        title={title}
        icon={icon}
        value={choices.find(choice => choice.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {choices.map(choice => (
            <ChoiceRow
              key={choice.value}
              title={choice.label}
              description={choice.description}
              isSelected={choice.value === value}
              onPress={() => selectValue(choice.value)}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          {note}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg },
});
