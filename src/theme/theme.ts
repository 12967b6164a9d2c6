import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES, type Scheme } from '@/core/basics/look/palette';

export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Palette => PALETTES[useScheme()];

/** A style sheet for each theme, made once. Assign it to `useStyles` at the foot of a file. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
