import { lazy, type ReactElement, type ReactNode, Suspense, useEffect } from 'react';
import { BankWatcher } from '@/components/bank/BankWatcher';
import { GameLayer } from '@/components/game/GameLayer';
import { PlanWatcher } from '@/components/plans/PlanWatcher';
import { RoommateBillWatcher } from '@/components/tabs/RoommateBillWatcher';
import { useBudget } from '@/src/store/budget';
import { keepSynced } from '@/src/store/keepSynced';
import { useProfile } from '@/src/store/profile';
import { useSession } from '@/src/store/session';
import { FirstSync } from './FirstSync';

const Welcome = lazy(() => import('@/components/signIn/Welcome'));
const Onboarding = lazy(() => import('@/components/onboarding/Onboarding'));

/** Welcome and Onboarding show in place of the route, so a link still leads to its screen after them. */
export function Gate({ children }: { children: ReactNode }): ReactElement {
  const userId = useSession(({ session }) => session?.user.id);
  const ready = useBudget((state) => state.ready);
  const isSetUp = useProfile() !== undefined;

  useEffect(() => (userId ? keepSynced() : undefined), [userId]);

  if (userId && !ready) return <FirstSync />;
  if (!userId || !isSetUp) return <Suspense>{userId ? <Onboarding /> : <Welcome />}</Suspense>;
  return (
    <>
      {children}
      <GameLayer />
      <PlanWatcher />
      <BankWatcher />
      <RoommateBillWatcher />
    </>
  );
}
