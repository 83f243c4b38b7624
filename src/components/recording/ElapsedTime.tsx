import { AppText } from '@/components/ui/AppText';
import { useElapsedTime } from '@/hooks/recording/useElapsedTime';

/** The spaces that hold it are fixed, so it does not follow the system font scale. */
export function ElapsedTime() {
  const elapsedTime = useElapsedTime();
  return (
    <AppText
      role="timer"
      aria-label={`Recording, ${elapsedTime}`}
      variant="label"
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={1}
    >
      {elapsedTime}
    </AppText>
  );
}
