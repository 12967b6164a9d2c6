import { useEffect } from 'react';
import { Refused } from '@/core/basics/commands/command';
import { TRIAL_REMINDER_DAYS, trialReminderAt } from '@/core/features/plans/standing';
import { usePremium } from '@/src/plans/usePremium';
import { alertWords } from '@/src/plans/words';
import { billing } from '@/src/platform/billing';
import { useReminders } from '@/src/reminders/useReminders';
import { useToday } from '@/src/store/today';

/** Schedules the trial reminder, and asks the store when a renewal or an approval may have gone unheard. */
export function PlanWatcher(): null {
  const { state, plan, subscription, waitingFor } = usePremium();
  const today = useToday();

  const trialEnds = state === 'trial' && subscription ? [subscription.expiresAt] : [];
  useReminders(
    'trial',
    trialEnds.map((endsAt) => ({
      key: 'ending',
      when: new Date(trialReminderAt(endsAt)),
      title: `Your free trial ends in ${TRIAL_REMINDER_DAYS} days`,
      body: alertWords({ kind: 'trialEnding', at: endsAt }, today).body,
      route: '/plan',
    })),
  );

  const awaitsStore = waitingFor !== null || (!plan && Boolean(subscription?.renewsAs));
  useEffect(() => {
    if (!awaitsStore) return;
    billing.entitlement().catch((error: unknown) => {
      if (!(error instanceof Refused)) throw error;
    });
  }, [awaitsStore, today]);

  return null;
}
