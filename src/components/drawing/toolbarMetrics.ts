import { sizes } from '@/theme/tokens';

/** Eight buttons of this length fit the narrowest phone. */
export const BUTTON_LENGTH = 44;
export const BUTTON_HIT_SLOP = (sizes.touchTarget - BUTTON_LENGTH) / 2;
