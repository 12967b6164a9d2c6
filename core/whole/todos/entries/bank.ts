import { isStale } from '@/core/features/bank/age';
import { linkedAccounts, waitingDeposits } from '@/core/features/bank/figures';
import { otherQuestions, type Question } from '@/core/features/bank/questions';
import { type BankRow, isFoundPaycheck } from '@/core/features/bank/records';
import { countOf } from '@/core/basics/text/countOf';
import type { Source } from '../todo';
import { standingAt } from './plan';

/** The oldest paycheck that waits to be split. */
export const deposit: Source<{ deposit: BankRow }> = (ledger) => {
  const [first] = waitingDeposits(ledger);
  if (!first || !isFoundPaycheck(first)) return [];
  return [{ id: first.id, urgency: 'urgent', title: 'Paycheck to split', route: '/', deposit: first }];
};

/** Every other question about a statement, as one entry. */
export const questions: Source<{ questions: Question[] }> = (ledger, today) => {
  const open = otherQuestions(ledger, today);
  if (open.length === 0) return [];
  const has = (...kinds: Question['kind'][]): boolean => open.some(({ kind }) => kinds.includes(kind));
  const urgency = has('double', 'bill') ? 'urgent' : has('deposit') ? 'today' : 'soon';
  return [
    { urgency, title: `${countOf(open.length, 'thing')} to check`, route: '/questions', questions: open },
  ];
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
