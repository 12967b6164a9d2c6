import { type ReactElement, type ReactNode, useEffect } from 'react';
import { later } from '@/components/ui/later';
import { useBudget } from '@/src/store/budget';
import { keepSynced } from '@/src/store/keepSynced';
import { useProfile } from '@/src/store/profile';
import { useSession } from '@/src/store/session';
import { FirstSync } from './FirstSync';

const Welcome = later(() => import('@/components/signIn/Welcome'));
const Onboarding = later(() => import('@/components/onboarding/Onboarding'));
const GameLayer = later(() => import('@/components/game/GameLayer'));
const Watchers = later(() => import('./Watchers'));

/** Welcome and Onboarding show in place of the route, so a link still leads to its screen after them. */
export function Gate({ children }: { children: ReactNode }): ReactElement {
  const userId = useSession(({ session }) => session?.user.id);
  const ready = useBudget((state) => state.ready);
  const isSetUp = useProfile() !== undefined;

  useEffect(() => (userId ? keepSynced() : undefined), [userId]);

  if (!userId) return <Welcome />;
  if (!ready) return <FirstSync awaited="budget" />;
  if (!isSetUp) return <Onboarding />;
  return (
    <>
      {children}
      <GameLayer />
      <Watchers />
    </>
  );
}
