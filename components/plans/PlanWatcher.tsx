import { useEffect } from 'react';
import { Refused } from '@/core/basics/commands/command';
import { usePremium } from '@/src/plans/usePremium';
import { billing } from '@/src/platform/billing';
import { useToday } from '@/src/store/today';

/** Asks the store when a renewal or an approval may have gone unheard. */
export function PlanWatcher(): null {
  const { plan, subscription, waitingFor } = usePremium();
  const today = useToday();

  const awaitsStore = waitingFor !== null || (!plan && Boolean(subscription?.renewsAs));
  useEffect(() => {
    if (!awaitsStore) return;
    billing.entitlement().catch((error: unknown) => {
      if (!(error instanceof Refused)) throw error;
    });
  }, [awaitsStore, today]);

  return null;
}
