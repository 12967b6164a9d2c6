import { type ReactElement, type ReactNode, useEffect } from 'react';
import { dropQuestion } from '@/components/ui/Confirm';
import { later } from '@/components/ui/later';
import { hideToast } from '@/components/ui/Toast';
import { LedgerChanges, useBudget } from '@/src/store/budget';
import { subscribeToDraw } from '@/src/store/drawing';
import { keepSynced } from '@/src/store/keepSynced';
import { useProfile } from '@/src/store/profile';
import { useSession } from '@/src/store/session';
import { FirstSync } from './FirstSync';

const Welcome = later('Welcome');
const Onboarding = later('Onboarding');
const GameLayer = later('GameLayer');
const Watchers = later('Watchers');

/** Welcome and Onboarding show in place of the route, so a link still leads to its screen after them. */
export function Gate({ children }: { children: ReactNode }): ReactElement {
  const userId = useSession(({ session }) => session?.user.id);
  const ready = useBudget((state) => state.ready);
  const isSetUp = useProfile() !== undefined;

  useEffect(() => (userId ? keepSynced() : undefined), [userId]);
  // What was said to one person is not for the next.
  useEffect(
    () => () => {
      hideToast();
      dropQuestion();
    },
    [userId],
  );

  if (!userId) return <Welcome />;
  if (!ready) return <FirstSync />;
  if (!isSetUp) return <Onboarding />;
  return (
    <LedgerChanges value={subscribeToDraw}>
      {children}
      <GameLayer />
      <Watchers />
    </LedgerChanges>
  );
}
