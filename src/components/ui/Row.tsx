import { createContext, useContext, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/useColors';
import type { Colors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget, type PressTargetProps } from './PressTarget';

/** A sheet is itself a raised surface, so its rows need another background. */
export const RowBackgroundContext = createContext<keyof Colors>('surface');

export interface RowProps extends Omit<PressTargetProps, 'children' | 'style'> {
  title: string;
  icon?: IconName;
  description?: string;
  value?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Shows a spinner in place of the chevron. */
  isBusy?: boolean;
  trailing?: ReactNode;
}

/** One row of a `RowGroup`. Without `onPress` it is plain text. */
export function Row({
  title,
  icon,
  description,
  value,
  hasChevron,
  isDestructive,
  isBusy,
  trailing,
  ...pressProps
}: RowProps) {
  const colors = useColors();
  const backgroundColor = colors[useContext(RowBackgroundContext)];
  const content = (
    <>
      {icon && <Icon name={icon} size={20} color={isDestructive ? 'error' : 'secondaryText'} />}
      <View style={styles.labels}>
        <View style={styles.text}>
          <AppText variant="row" color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
      </View>
      {trailing}
      {isBusy && <ActivityIndicator color={colors.secondaryText} />}
      {hasChevron && !isBusy && <Icon name="chevron-right" size={18} color="secondaryText" />}
    </>
  );

  if (!pressProps.onPress) return <View style={[styles.row, { backgroundColor }]}>{content}</View>;
  return (
    <View style={{ backgroundColor }}>
      <PressTarget
        aria-label={value === undefined ? title : `${title}, ${value}`}
        aria-busy={isBusy}
        accessibilityHint={description}
        {...pressProps}
        style={styles.row}
      >
        {content}
      </PressTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // With large text the value moves below the title, instead of breaking its words.
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
