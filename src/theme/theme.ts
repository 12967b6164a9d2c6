import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette, Scheme } from '@/core/basics/look/palette';
import { type Accent, ACCENT_PALETTES } from '@/core/basics/look/styles';

export const SchemeContext = createContext<Scheme>('light');
export const AccentContext = createContext<Accent>('aubergine');

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Palette => ACCENT_PALETTES[use(AccentContext)][useScheme()];

/** A style sheet for each palette, made when first worn. Assign it to `useStyles` at the foot of a file. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  function sheetFor(colors: Palette): Styles {
    if (!sheets.has(colors)) sheets.set(colors, StyleSheet.create(describe(colors)));
    return sheets.get(colors)!;
  }
  return function useStyles() {
    return sheetFor(useColors());
  };
}
