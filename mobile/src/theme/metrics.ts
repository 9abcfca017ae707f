import type { TextStyle } from 'react-native';

export const FONT_FAMILY = 'Inter';

export const metrics = {
  margin: 14,
  cardRadius: 16,
  sheetRadius: 24,
  rowHeight: 62,
  touchTarget: 44,
};

export const typography = {
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  time: { fontSize: 22, lineHeight: 26, fontWeight: '700', fontVariant: ['tabular-nums'] },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  row: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
