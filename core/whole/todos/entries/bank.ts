import { isStale } from '@/core/features/bank/age';
import { type Double, recentDouble } from '@/core/features/bank/doubles';
import { isFoundPaycheck, linkedAccounts, waitingDeposits } from '@/core/features/bank/figures';
import type { BankRow } from '@/core/features/bank/records';
import type { Source } from '../todo';
import { standingAt } from './plan';

/** One at a time, paychecks first. */
export const deposit: Source<{ deposit: BankRow; isPaycheck: boolean; othersWaiting: number }> = (ledger) => {
  const [first, ...others] = waitingDeposits(ledger);
  if (!first) return [];
  const isPaycheck = isFoundPaycheck(first);
  return [
    {
      id: first.id,
      urgency: isPaycheck ? 'urgent' : 'today',
      title: isPaycheck ? 'Paycheck to split' : 'Money came in',
      route: '/',
      deposit: first,
      isPaycheck,
      othersWaiting: others.length,
    },
  ];
};

export const double: Source<{ double: Double }> = (ledger, today) => {
  const found = recentDouble(ledger, today);
  return found ? [{ urgency: 'urgent', title: 'Is this counted twice?', route: '/', double: found }] : [];
};

/** Whatever keeps a linked bank's purchases out of the figure. */
export const bankSync: Source = (ledger, _today, { now }) => {
  const accounts = linkedAccounts(ledger);
  if (accounts.length === 0) return [];
  if (!standingAt(ledger, now).active)
    return [{ urgency: 'soon', title: 'Bank sync is paused', route: '/bank' }];
  if (accounts.some(({ status }) => status === 'needs_reauth'))
    return [{ urgency: 'urgent', title: 'Reconnect your bank', route: '/bank' }];
  return accounts.some((account) => isStale(account, Date.parse(now)))
    ? [{ urgency: 'soon', title: 'Your bank hasn’t synced lately', route: '/bank' }]
    : [];
};
