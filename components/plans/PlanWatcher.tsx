import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ignoreRefusal } from '@/src/plans/ignoreRefusal';
import { usePremium } from '@/src/plans/usePremium';
import { billing } from '@/src/platform/billing';
import { useBudget } from '@/src/store/budget';
import { useToday } from '@/src/store/today';

/** Listens to the store, and asks it when a renewal or an approval may have gone unheard. */
export function PlanWatcher(): null {
  const { plan, state, subscription, waitingFor, uncheckedSince } = usePremium();
  const today = useToday();
  const isOnline = useBudget(({ syncProblem }) => syncProblem === null);

  useEffect(() => {
    let stop = billing.watch();
    // Google Play tells of a purchase that was made outside the app only when it is asked.
    const inFront = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      stop();
      stop = billing.watch();
    });
    return () => {
      inFront.remove();
      stop();
    };
  }, []);

  const isUnsure = state === 'unchecked' || uncheckedSince !== null || waitingFor !== null;
  const awaitsStore = isOnline && (isUnsure || (!plan && Boolean(subscription?.renewsAs)));
  useEffect(() => {
    if (awaitsStore) billing.entitlement().catch(ignoreRefusal);
  }, [awaitsStore, today]);

  return null;
}
