import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { TapShield } from '@/components/ui/doubleTap';
import { PALETTES } from '@/core/basics/look/palette';
import { deviceTheme } from '@/src/platform/deviceTheme';
import { useGameChoices } from '@/src/game/settings';
import { useProfile } from '@/src/store/profile';
import { useSession } from '@/src/store/session';
import { COLUMN_WIDTH } from '@/src/theme/scales';
import { AccentContext, SchemeContext } from '@/src/theme/theme';

/** Picks the theme, and keeps the app a phone-width column in a wide window. */
export function ThemedFrame({ children }: { children: ReactNode }): ReactElement {
  const loaded = useSession((state) => state.loaded);
  const choice = useProfile()?.theme ?? (loaded ? 'system' : deviceTheme.atStart);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const { accent } = useGameChoices();
  const { page } = PALETTES[scheme];

  useEffect(() => deviceTheme.follow(choice), [choice]);
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.window, { backgroundColor: page }]}>
        <View role="main" style={styles.column}>
          <AccentContext value={accent}>{children}</AccentContext>
        </View>
        <TapShield />
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
