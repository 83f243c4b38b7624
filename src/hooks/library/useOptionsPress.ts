import type { PressableProps } from 'react-native';
import { useDevice } from '@/hooks/appContexts';

const ACCESSIBILITY_ACTIONS = [{ name: 'showOptions', label: 'Show options' }];

type OptionsPressProps = Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Calls `showOptions` for a long press, and for a screen reader's or switch control's action. */
export function useOptionsPress(showOptions: () => void): OptionsPressProps {
  const { haptics } = useDevice();
  return {
    onLongPress() {
      haptics.playImpact();
      showOptions();
    },
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: showOptions,
  };
}
