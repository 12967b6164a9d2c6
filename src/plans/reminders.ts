import type { Ledger } from '@/core/basics/ledger/ledger';
import { dayOf } from '@/core/basics/time/day';
import {
  planStandingOf,
  planStatusOf,
  TRIAL_REMINDER_DAYS,
  trialReminderAt,
} from '@/core/features/plans/standing';
import { alertWords } from './words';

interface PlanReminder {
  key: string;
  when: Date;
  title: string;
  body: string;
  route: string;
}

/** Before a trial turns into a paid plan. */
export function planReminders(ledger: Ledger): PlanReminder[] {
  const { state, subscription } = planStandingOf(planStatusOf(ledger), new Date().toISOString());
  if (state !== 'trial' || !subscription) return [];
  const when = new Date(trialReminderAt(subscription.expiresAt));
  const title = `Your free trial ends in ${TRIAL_REMINDER_DAYS} days`;
  const { body } = alertWords({ kind: 'trialEnding', at: subscription.expiresAt }, dayOf(when));
  return [{ key: 'trial/ending', when, title, body, route: '/plan' }];
}
