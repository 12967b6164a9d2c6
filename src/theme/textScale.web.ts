import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const USUAL_ROOT_SIZE = 16;

let measured: number | undefined;

export const browserTextScale = (): number =>
  (measured ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE);

/** Sizes here are pixels, which ignore the browser's text size unless they are scaled to it. */
export function scaledText(style: StyleProp<TextStyle>, limit?: number | null): StyleProp<TextStyle> {
  const scale = browserTextScale();
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const factor = Math.min(scale, limit ?? Infinity);
  return [style, { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor }];
}
