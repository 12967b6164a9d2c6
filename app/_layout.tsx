import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { Gate } from '@/components/shell/Gate';
import { ThemedFrame } from '@/components/shell/ThemedFrame';
import { WithHistory } from '@/components/shell/WithHistory';
import { ConfirmHost } from '@/components/ui/Confirm';
import { Loading } from '@/components/ui/EmptyState';
import { later } from '@/components/ui/later';
import { ToastHost } from '@/components/ui/Toast';
import { prepareOffline } from '@/src/platform/prepareOffline';
import { restoreSession, useSession } from '@/src/store/session';
import { watchToday } from '@/src/store/today';
import { fontFiles } from '@/src/theme/fontFiles';
import { useColors, useScheme } from '@/src/theme/theme';

export { Crashed as ErrorBoundary } from '@/components/shell/Crashed';

/** A screen opened by a link has Home behind it. */
export const unstable_settings = { anchor: '(tabs)' };

const WidgetPublisher = later(() => import('@/components/widgets/WidgetPublisher'));

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const [fontsLoaded] = useFonts(fontFiles);
  // A browser redraws text when its font arrives. A phone does not, so it waits.
  const canDraw = useSession((state) => state.loaded) && (fontsLoaded || Platform.OS === 'web');

  useEffect(() => {
    void restoreSession();
    return watchToday();
  }, []);

  useEffect(() => {
    if (!canDraw) return;
    void SplashScreen.hideAsync();
    // A frame later, so that it never competes with the first screen.
    requestAnimationFrame(() => setTimeout(prepareOffline));
  }, [canDraw]);

  if (!canDraw)
    return (
      <ThemedFrame>
        <Loading />
      </ThemedFrame>
    );
  return (
    <ThemedFrame>
      <Gate>
        <Screens />
      </Gate>
      <WidgetPublisher />
      <ToastHost />
      <ConfirmHost />
    </ThemedFrame>
  );
}

function Screens(): ReactElement {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      <Stack
        screenLayout={({ route, children }) => <WithHistory routeName={route.name}>{children}</WithHistory>}
        screenOptions={{ headerShown: false }}
      />
    </ThemeProvider>
  );
}
