import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLock } from '@/components/lock/AppLock';
import { CrashGuard } from '@/components/shell/CrashGuard';
import { Gate } from '@/components/shell/Gate';
import { Navigation } from '@/components/shell/Navigation';
import type { RouteScreen } from '@/components/shell/screen';
import { ThemedFrame } from '@/components/shell/ThemedFrame';
import { ConfirmHost } from '@/components/ui/Confirm';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { later } from '@/components/ui/later';
import { ToastHost } from '@/components/ui/Toast';
import { useAppLock, watchAppLock } from '@/src/lock/appLock';
import { linksTo } from '@/src/navigation/links';
import { TAB_GROUP } from '@/src/navigation/routes';
import { afterFrame } from '@/src/platform/afterFrame';
import { prepareOffline } from '@/src/platform/prepareOffline';
import { restoreSession, useIsLoaded } from '@/src/store/session';
import { watchToday } from '@/src/store/today';
import { useFontsReady } from '@/src/theme/useFontsReady';
import TabLayout from './(tabs)/_layout';
import { SCREENS } from './_routes';

const Stack = createNativeStackNavigator();
const LINKS = linksTo(Object.keys(SCREENS));

const SyncWatcher = later('SyncWatcher');
const OutsideWatcher = later('OutsideWatcher');

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const hasFonts = useFontsReady();
  const isLockKnown = useAppLock((state) => state.loaded);
  const isLoaded = useIsLoaded();
  const canDraw = isLockKnown && hasFonts;

  // Storage is asked at once, not after a frame.
  useLayoutEffect(() => {
    void restoreSession();
    return watchToday();
  }, []);
  useEffect(() => watchAppLock(), []);

  useEffect(() => {
    if (!canDraw || !isLoaded) return;
    void SplashScreen.hideAsync();
    return afterFrame(prepareOffline);
  }, [canDraw, isLoaded]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemedFrame>
          {canDraw && (
            <AppLock>
              <CrashGuard>
                <Gate>
                  <Screens />
                </Gate>
                {isLoaded && <SyncWatcher />}
                {isLoaded && <OutsideWatcher />}
                <ToastHost />
                <ConfirmHost />
              </CrashGuard>
            </AppLock>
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
