import type { TextStyle, ViewStyle } from 'react-native';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  section: 48,
};

export const radii = {
  badge: 6,
  control: 10,
  card: 14,
  dialog: 20,
  round: 999,
};

export const minHeights = {
  target: 44,
  field: 48,
  button: 52,
  row: 60,
  tabBar: 58,
};

export const durationsMs = { press: 90, state: 140, content: 200 };

/** Centres content, with the screen margin, and caps its width on a tablet. */
export const contentColumn: ViewStyle = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
};

// One family per weight: with `fontWeight`, Android falls back to Roboto.
export const fontFamilies = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

const { regular, semiBold, bold } = fontFamilies;

export const textStyles = {
  display: {
    fontFamily: bold,
    fontSize: 38,
    lineHeight: 42,
    letterSpacing: -1,
  },
  tabTitle: {
    fontFamily: bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.7,
  },
  heading: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 26,
    letterSpacing: -0.4,
  },
  header: { fontFamily: semiBold, fontSize: 18, lineHeight: 22 },
  figure: {
    fontFamily: bold,
    fontSize: 18,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  rowTitle: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: {
    fontFamily: semiBold,
    fontSize: 15,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
