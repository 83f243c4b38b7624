import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useColors } from '@/hooks/useColors';
import { useWindowClass } from '@/hooks/useWindowClass';
import { motion, radius, sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { RowBackgroundContext } from './Row';
import type { SheetProps } from './Sheet';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetPanelProps extends Omit<SheetProps, 'isOpen'> {
  progress: SharedValue<number>;
}

export function SheetPanel({
  title,
  onClose,
  isScrollable = true,
  progress,
  children,
}: SheetPanelProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isSideSheet = useWindowClass() === 'phoneLandscape';
  const sideWidth = sizes.sideSheetWidth + insets.right;
  const panelHeight = useSharedValue(frame.height);
  const dragOffset = useSharedValue(0);

  const dismissGesture = usePanGesture({
    enabled: !isSideSheet,
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissed && !event.canceled) scheduleOnRN(onClose);
      dragOffset.set(withSpring(0, motion.moveSpring));
    },
  });

  const slideStyle = useAnimatedStyle(() => {
    const hiddenFraction = 1 - progress.get();
    return {
      transform: [
        { translateX: isSideSheet ? hiddenFraction * sideWidth : 0 },
        { translateY: isSideSheet ? 0 : hiddenFraction * panelHeight.get() + dragOffset.get() },
      ],
    };
  });

  const placement = isSideSheet
    ? [
        styles.sidePanel,
        { width: sideWidth, paddingTop: insets.top + spacing.sm, paddingRight: insets.right },
      ]
    : [styles.bottomPanel, { marginTop: insets.top + spacing.xl }];
  const bodyStyle = [styles.body, { paddingBottom: insets.bottom + spacing.lg }];

  return (
    <View style={styles.container}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
        style={[placement, { backgroundColor: colors.raised }, slideStyle]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            {!isSideSheet && (
              <View style={[styles.handle, { backgroundColor: colors.fillStrong }]} />
            )}
            <View style={styles.header}>
              <AppText role="heading" variant="section" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton label="Close" icon="x" color="secondaryText" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <RowBackgroundContext value="fill">
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={bodyStyle}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[bodyStyle, styles.listBody]}>{children}</View>
          )}
        </RowBackgroundContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  bottomPanel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  sidePanel: {
    flex: 1,
    alignSelf: 'flex-end',
    borderTopLeftRadius: radius.sheet,
    borderBottomLeftRadius: radius.sheet,
  },
  handle: { width: 32, height: 4, marginTop: spacing.sm, alignSelf: 'center', borderRadius: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
  body: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  listBody: { flexGrow: 1, flexShrink: 1 },
});
