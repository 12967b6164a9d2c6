import { type ReactElement, type ReactNode, useDeferredValue, useEffect } from 'react';
import { dropQuestion } from '@/components/ui/Confirm';
import { later } from '@/components/ui/later';
import { hideToast } from '@/components/ui/Toast';
import { LedgerChanges, useBudget } from '@/src/store/budget';
import { subscribeToDraw } from '@/src/store/drawing';
import { useProfile } from '@/src/store/profile';
import { useIsLoaded, useSession } from '@/src/store/session';
import { FirstSync } from './FirstSync';

const Welcome = later('Welcome');
const Onboarding = later('Onboarding');
const GameLayer = later('GameLayer');
const Watchers = later('Watchers');

/** Welcome and Onboarding show in place of the route, so a link still leads to its screen after them. */
export function Gate({ children }: { children: ReactNode }): ReactElement | null {
  const isLoaded = useIsLoaded();
  // The navigator is built, with empty screens, while the rows are read. Deferred, so that the reading goes first.
  const mayBuild = useDeferredValue(
    useSession(({ isOpening }) => isOpening),
    false,
  );
  const userId = useSession(({ session }) => session?.user.id);
  const ready = useBudget((state) => state.ready);
  const isSetUp = useProfile() !== undefined;

  // What was said to one person is not for the next.
  useEffect(
    () => () => {
      hideToast();
      dropQuestion();
    },
    [userId],
  );

  if (!isLoaded && !mayBuild) return null;
  if (isLoaded && !userId) return <Welcome />;
  if (isLoaded && !ready) return <FirstSync />;
  if (isLoaded && !isSetUp) return <Onboarding />;
  return (
    <LedgerChanges value={subscribeToDraw}>
      {children}
      {isLoaded && <GameLayer />}
      {isLoaded && <Watchers />}
    </LedgerChanges>
  );
}
