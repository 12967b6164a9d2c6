import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Curtain } from '@/components/ui/Curtain';
import { LayersHidden } from '@/components/ui/Layer';
import { layout } from '@/components/ui/Layout';
import { setAppLock, useAppLock } from '@/src/lock/appLock';
import { useSession } from '@/src/store/session';
import { LockScreen } from './LockScreen';

/** On iOS an open sheet is above the app's own views, and would show in the switcher. */
const OverSheets = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Hides the budget in the app switcher, and while the app is locked. What was being typed stays behind it. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const isSignedIn = useSession(({ session }) => session !== null);
  const hasLeft = useSession(({ loaded, session, ending }) => loaded && !session && ending !== 'expired');
  const { isOn, isAway, isLocked: wantsOwner } = useAppLock();
  const isLocked = isSignedIn && wantsOwner;

  // The lock is its owner's choice, so the next person to sign in does not inherit it.
  useEffect(() => {
    if (isOn && hasLeft) setAppLock(false).catch(() => undefined);
  }, [isOn, hasLeft]);

  return (
    <>
      <View aria-hidden={isLocked} style={layout.grow}>
        <LayersHidden value={isLocked}>{children}</LayersHidden>
      </View>
      {isLocked && <LockScreen />}
      {isSignedIn && isAway && !isLocked && (
        <OverSheets>
          <Curtain testID="switcher-cover" />
        </OverSheets>
      )}
    </>
  );
}
