import type { TextStyle } from 'react-native';

export const DISPLAY_FONT = 'BricolageGrotesque_800ExtraBold';

function createDisplayStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: DISPLAY_FONT, fontSize, lineHeight, letterSpacing: -0.02 * fontSize };
}

export const textStyles = {
  title: createDisplayStyle(34, 40),
  detailTitle: createDisplayStyle(25, 30),
  heading: createDisplayStyle(20, 25),
  strip: createDisplayStyle(17, 22),
  rowTitle: { fontSize: 17, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  note: { fontSize: 15, lineHeight: 22 },
  noteStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  meta: { fontSize: 14, lineHeight: 19 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 14 },
  tabActive: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
