import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's Back do this, in place of leaving the route or the app. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  // Welcome and Onboarding are drawn outside the navigator.
  const navigation = use(NavigationContext);
  const isWanted = !!onBack && Platform.OS === 'android';
  const answer = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!isWanted) return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => answer());
    return () => presses.remove();
  }, [isWanted]);
}
