import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = { thumbnail: 8, card: 12, group: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  icon: 22,
  contentMaxWidth: 640,
  sideSheetWidth: 360,
} as const;

/** Each is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const fonts = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  medium: 'AtkinsonHyperlegibleNext-Medium',
  semiBold: 'AtkinsonHyperlegibleNext-SemiBold',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  readout: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  row: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** Reanimated skips these animations when the system's Reduce Motion is on. */
export const motion = {
  pressSpring: { mass: 1, stiffness: 1200, damping: 64 },
  moveSpring: { mass: 1, stiffness: 600, damping: 49 },
  pressScale: 0.97,
  fadeInMs: 120,
  fadeOutMs: 280,
} as const;
