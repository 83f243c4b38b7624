import type { IconName } from '@/components/ui/Icon';
import type { AudioInputKind } from '@/domain/recording/audioInput';

export const AUDIO_INPUT_ICONS: Record<AudioInputKind, IconName> = {
  builtin: 'mic',
  wired: 'headphones',
  bluetooth: 'bluetooth',
};
