import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { RowBackgroundContext } from './Row';

export interface DialogContent {
  title: string;
  message?: string;
  icon?: IconName;
  /** In reading order, with the main action last. An action does not close the dialog by itself. */
  actions: ButtonProps[];
  children?: ReactNode;
}

export function DialogCard({
  title,
  message,
  icon,
  actions,
  children,
  progress,
}: DialogContent & { progress: SharedValue<number> }) {
  const colors = useColors();
  const appearStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));

  return (
    <SafeAreaView style={styles.container}>
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.card, { backgroundColor: colors.raised }, appearStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {icon && <Icon name={icon} size={26} color="secondaryText" />}
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
          <RowBackgroundContext value="fill">{children}</RowBackgroundContext>
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} style={styles.action} />
            ))}
          </View>
        </ScrollView>
      </Animated.View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  body: { gap: spacing.md, padding: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, minHeight: 48, paddingHorizontal: spacing.lg },
});
