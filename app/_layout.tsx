import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLock } from '@/components/lock/AppLock';
import { CrashGuard } from '@/components/shell/CrashGuard';
import { Gate } from '@/components/shell/Gate';
import { Navigation } from '@/components/shell/Navigation';
import type { RouteScreen } from '@/components/shell/screen';
import { ThemedFrame } from '@/components/shell/ThemedFrame';
import { ConfirmHost } from '@/components/ui/Confirm';
import { Loading } from '@/components/ui/EmptyState';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { later } from '@/components/ui/later';
import { ToastHost } from '@/components/ui/Toast';
import { useAppLock, watchAppLock } from '@/src/lock/appLock';
import { linkConfig } from '@/src/navigation/links';
import { TAB_GROUP } from '@/src/navigation/routes';
import { prepareOffline } from '@/src/platform/prepareOffline';
import { restoreSession, useSession } from '@/src/store/session';
import { watchToday } from '@/src/store/today';
import { fontFiles } from '@/src/theme/fontFiles';
import TabLayout from './(tabs)/_layout';
import { SCREENS } from './_routes';

const Stack = createNativeStackNavigator();
const LINKS = linkConfig(Object.keys(SCREENS));

const OutsideWatcher = later('OutsideWatcher');

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const [fontsLoaded] = useFonts(fontFiles);
  const isLockKnown = useAppLock((state) => state.loaded);
  // A browser redraws text when its font arrives. A phone does not, so it waits.
  const canDraw =
    useSession((state) => state.loaded) && isLockKnown && (fontsLoaded || Platform.OS === 'web');

  useEffect(() => {
    void restoreSession();
    return watchToday();
  }, []);
  useEffect(() => watchAppLock(), []);

  useEffect(() => {
    if (!canDraw) return;
    void SplashScreen.hideAsync();
    // A frame later, so that it never competes with the first screen.
    requestAnimationFrame(() => setTimeout(prepareOffline));
  }, [canDraw]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemedFrame>
          {canDraw ? (
            <AppLock>
              <CrashGuard>
                <Gate>
                  <Screens />
                </Gate>
                <OutsideWatcher />
                <ToastHost />
                <ConfirmHost />
              </CrashGuard>
            </AppLock>
          ) : (
            <Loading />
          )}
        </ThemedFrame>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

function Screens(): ReactElement {
  return (
    <Navigation links={LINKS}>
      <Stack.Navigator
        // From iOS 26 a swipe anywhere goes back, which takes the drag from sliders and cards.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name={TAB_GROUP} component={TabLayout} />
        {Object.entries(SCREENS).map(([path, screen]) => (
          <Stack.Screen key={path} name={path} component={screen as RouteScreen<object>} />
        ))}
      </Stack.Navigator>
    </Navigation>
  );
}
