import { useEffect, useState } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { motion } from '@/theme/tokens';

/** Animates `progress` between 0 and 1, and keeps `isMounted` true until the exit has played. */
export function usePresence(isOpen: boolean): {
  isMounted: boolean;
  progress: SharedValue<number>;
} {
  const progress = useSharedValue(0);
  const [wasOpen, setWasOpen] = useState(isOpen);

  useEffect(() => {
    progress.set(withSpring(isOpen ? 1 : 0, motion.moveSpring));
    if (isOpen) {
      setWasOpen(true);
      return undefined;
    }
    const unmountTimer = setTimeout(() => setWasOpen(false), motion.fadeOutMs);
    return () => clearTimeout(unmountTimer);
  }, [isOpen, progress]);

  return { isMounted: isOpen || wasOpen, progress };
}
