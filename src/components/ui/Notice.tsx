import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  title: string;
  message: string;
  icon?: IconName;
  children?: ReactNode;
}

/** An error that stays beside the controls with which the user can try again. */
export function Notice({ title, message, icon = 'alert-circle', children }: NoticeProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View role="alert" style={styles.notice}>
      <Icon name={icon} size={20} color="error" />
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        <AppText color="secondaryText">{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
