import { linkedAccounts } from '@/core/features/bank/figures';
import { alertFor } from '@/core/features/plans/alerts';
import { planStandingOf, planStatusOf } from '@/core/features/plans/standing';
import type { Source } from '../todo';

export const plan: Source = (ledger, _today, { now, dismissedAlert }) => {
  const alert = alertFor(planStandingOf(planStatusOf(ledger), now), now);
  if (!alert || dismissedAlert === undefined || dismissedAlert === `${alert.kind} ${alert.at}`) return [];
  // The bank's own entry tells of an end, for as long as it matters.
  const hasEnded = alert.kind === 'ended' || alert.kind === 'coverEnded';
  if (hasEnded && linkedAccounts(ledger).length > 0) return [];
  return [{ urgency: hasEnded ? 'soon' : 'today', title: 'Your plan needs a look', route: '/plan' }];
};
