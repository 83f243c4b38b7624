import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PressTarget } from '@/components/ui/PressTarget';
import type { PipCorner } from '@/domain/camera/pipGeometry';
import type { Rect, Size } from '@/domain/geometry';
import { useCamera } from '@/hooks/camera/cameraContext';
import { useCameraRemedy } from '@/hooks/camera/useCameraRemedy';
import { useColors } from '@/hooks/useColors';
import { radius, sizes, spacing } from '@/theme/tokens';
import { CAMERA_PROBLEM_TEXT } from './cameraText';
import { PipButtons } from './PipButtons';

interface PipMenuProps {
  viewportSize: Size;
  pipRect: Rect;
  corner: PipCorner;
}

/** The PIP's buttons, or its problem and the remedy. It is beside the PIP, which may be tiny. */
export function PipMenu({ viewportSize, pipRect, corner }: PipMenuProps) {
  const colors = useColors();
  const { problem } = useCamera();
  const remedy = useCameraRemedy();

  const { x, y, width, height } = pipRect;
  const menuStyle = [
    styles.menu,
    { backgroundColor: colors.mediaBadge, maxWidth: viewportSize.width - width - spacing.xl },
    corner.endsWith('l')
      ? { left: x + width + spacing.xs }
      : { right: viewportSize.width - x + spacing.xs },
    corner.startsWith('t') ? { top: y } : { bottom: viewportSize.height - y - height },
  ];

  if (!problem) {
    return (
      <View style={[menuStyle, styles.buttons]}>
        <PipButtons />
      </View>
    );
  }

  const title = <AppText variant="caption">{CAMERA_PROBLEM_TEXT[problem].title}</AppText>;
  if (!remedy) return <View style={[menuStyle, styles.problem]}>{title}</View>;
  return (
    <PressTarget onPress={remedy.onPress} style={[menuStyle, styles.problem]}>
      {title}
      <AppText variant="label" color="accent">
        {remedy.label}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', minHeight: sizes.touchTarget },
  buttons: { flexDirection: 'row', borderRadius: radius.pill },
  problem: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
});
