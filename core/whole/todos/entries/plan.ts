import type { Ledger } from '@/core/basics/ledger/ledger';
import { dateOf, type Instant } from '@/core/basics/time/day';
import { linkedAccounts } from '@/core/features/bank/figures';
import { alertFor, alertKey } from '@/core/features/plans/alerts';
import { lastTurn, planStandingOf, planStatusOf, type Standing } from '@/core/features/plans/standing';
import type { Source } from '../todo';

export function standingAt(ledger: Ledger, now: Instant): Standing {
  const status = planStatusOf(ledger);
  return planStandingOf(status, status ? lastTurn(status, now) : now);
}

export const plan: Source = (ledger, today, { now, dismissedAlert }) => {
  const alert = alertFor(standingAt(ledger, now), dateOf(today).toISOString());
  if (!alert || dismissedAlert === undefined || dismissedAlert === alertKey(alert)) return [];
  // The bank's own entry tells of an end, for as long as it matters.
  const hasEnded = alert.kind === 'ended' || alert.kind === 'coverEnded';
  if (hasEnded && linkedAccounts(ledger).length > 0) return [];
  return [
    {
      urgency: hasEnded || alert.kind === 'unchecked' ? 'soon' : 'today',
      title: 'Your plan needs a look',
      route: '/plan',
    },
  ];
};

/** Each teen who is waiting to hear whether this parent will pay. */
export const askToPay: Source<{ name: string; linkId: string }> = (ledger) =>
  (planStatusOf(ledger)?.teens ?? []).flatMap(({ id, name, asksThrough: linkId }) =>
    linkId ? { id, urgency: 'today', title: 'Your teen has a question', route: '/', name, linkId } : [],
  );
