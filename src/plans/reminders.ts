import type { Ledger } from '@/core/basics/ledger/ledger';
import { dayOf } from '@/core/basics/time/day';
import { COVER_WARNING_DAYS } from '@/core/features/plans/alerts';
import { daysAfter } from '@/core/features/plans/lifecycle';
import { planStandingOf, planStatusOf, trialReminderAt } from '@/core/features/plans/standing';
import { trialWorth } from '@/core/features/plans/worth';
import { alertWords, listNames } from './words';

interface PlanReminder {
  key: string;
  when: Date;
  title: string;
  body: string;
  route: string;
}

/** Before a trial turns into a paid plan, and before a parent's plan stops covering a teen. */
export function planReminders(ledger: Ledger): PlanReminder[] {
  const status = planStatusOf(ledger);
  if (!status) return [];
  const { state, subscription: trial, coverEndsAt } = planStandingOf(status, status.updatedAt);
  const reminders: PlanReminder[] = [];

  if (state === 'trial' && trial) {
    const when = new Date(trialReminderAt(trial.expiresAt));
    const { title, body } = alertWords({ kind: 'trialEnding', at: trial.expiresAt }, dayOf(when));
    const worth = listNames(trialWorth(ledger, trial));
    const words = [worth && `So far: ${worth}.`, body, 'Budgeting by hand stays free.'];
    reminders.push({
      key: 'trial/ending',
      when,
      title,
      body: words.filter(Boolean).join(' '),
      route: '/plan',
    });
  }
  if (coverEndsAt) {
    const when = new Date(daysAfter(coverEndsAt, -COVER_WARNING_DAYS));
    const words = alertWords({ kind: 'coverEnding', at: coverEndsAt }, dayOf(when));
    reminders.push({ key: 'cover/ending', when, ...words, route: '/plan' });
  }
  return reminders;
}
