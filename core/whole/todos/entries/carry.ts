import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Source } from '../todo';

/** What was left or overspent at payday, until it is answered. */
export const carry: Source = (ledger, today) => {
  const { start, carriedCents, carriedTo } = safeToSpend(ledger, today).period;
  if (start === null || carriedCents === 0 || carriedTo) return [];
  return [{ urgency: 'today', title: 'Settle last payday’s Spend', route: '/' }];
};
