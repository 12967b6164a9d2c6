import type { StyleProp, TextStyle } from 'react-native';

export const browserTextScale = (): number => 1;

/** A phone scales text by itself, up to each `maxFontSizeMultiplier`. */
export function scaledText(style: StyleProp<TextStyle>, _limit?: number | null): StyleProp<TextStyle> {
  return style;
}
