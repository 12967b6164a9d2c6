import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, card: 16, gutter: 20, section: 24 } as const;

export const radius = { input: 12, card: 16, feature: 22, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
export const COLUMN_WIDTH = 480;
export const TAB_BAR = { height: 62, inset: 18, radius: 20 } as const;

export const fonts = {
  icons: 'ionicons',
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const type = {
  hero: { fontFamily: fonts.bold, fontSize: 45, letterSpacing: -2, ...tabular },
  figure: { fontFamily: fonts.bold, fontSize: 34, letterSpacing: -1.2, ...tabular },
  title: { fontFamily: fonts.bold, fontSize: 25, letterSpacing: -0.6 },
  section: { fontFamily: fonts.bold, fontSize: 18, letterSpacing: -0.35 },
  row: { fontFamily: fonts.semibold, fontSize: 15, letterSpacing: -0.1 },
  amount: { fontFamily: fonts.bold, fontSize: 15, letterSpacing: -0.2, ...tabular },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  overline: { fontFamily: fonts.bold, fontSize: 11, letterSpacing: 1.2, textTransform: 'uppercase' },
  tab: { fontFamily: fonts.semibold, fontSize: 11 },
} as const satisfies Record<string, TextStyle>;

export const raised = { boxShadow: '0 5px 14px rgba(32, 20, 42, 0.2)' } as const;
