import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PALETTES } from '@/core/basics/look/palette';
import { useProfile } from '@/src/store/profile';
import { COLUMN_WIDTH } from '@/src/theme/scales';
import { SchemeContext } from '@/src/theme/theme';

/** Picks the theme, and keeps the app a phone-width column in a wide window. */
export function ThemedFrame({ children }: { children: ReactNode }): ReactElement {
  const choice = useProfile()?.theme ?? 'system';
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const { page } = PALETTES[scheme];

  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.window, { backgroundColor: page }]}>
        <View role="main" style={styles.column}>
          {children}
        </View>
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
