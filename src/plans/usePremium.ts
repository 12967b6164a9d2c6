import { useMemo, useSyncExternalStore } from 'react';
import { lastTurn, planStatusOf, type Standing, planStandingOf } from '@/core/features/plans/standing';
import { useBudget } from '@/src/store/budget';
import { onTick } from '@/src/store/onTick';

/** The user's plan, offline too. It runs out on time, and renders again only when something has changed. */
export function usePremium(): Standing {
  const status = useBudget(({ ledger }) => planStatusOf(ledger));
  const turn = useSyncExternalStore(onTick, () => (status ? lastTurn(status, new Date().toISOString()) : ''));
  return useMemo(() => planStandingOf(status, turn), [status, turn]);
}
