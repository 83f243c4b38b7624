/** Colours that are the same in light and dark. */
const fixedColors = {
  accent: '#FFD60A',
  record: '#FF453A',
  level: '#5EDBA5',
  /** Behind and around a picture, and the text on a badge over one. */
  mediaBackground: '#000000',
  mediaBadge: 'rgba(0, 0, 0, 0.72)',
  onMedia: '#FFFFFF',
  /** Behind a transparent image. Both black and white lines show on it. */
  imageBacking: '#C7C7CC',
};

export const darkColors = {
  ...fixedColors,
  background: '#000000',
  surface: '#121214',
  raised: '#1C1C1F',
  placeholder: '#26262A',
  /** Translucent, so that a control shows on any surface. */
  fill: 'rgba(255, 255, 255, 0.1)',
  fillStrong: 'rgba(255, 255, 255, 0.22)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  text: '#EDEDEF',
  secondaryText: '#A1A1A8',
  mainAction: '#FFFFFF',
  onMainAction: '#000000',
  error: '#FF6B6B',
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  ...fixedColors,
  background: '#F6F6F8',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  placeholder: '#E8E8EC',
  fill: 'rgba(0, 0, 0, 0.06)',
  fillStrong: 'rgba(0, 0, 0, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#111113',
  secondaryText: '#5E5E66',
  mainAction: '#111113',
  onMainAction: '#FFFFFF',
  error: '#C42B2B',
};
