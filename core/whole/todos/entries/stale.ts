import { OLDEST_COUNTED_DAYS, staleDays } from '@/core/features/balanceCheck/freshness';
import type { Source } from '../todo';

/** After a few days with no entry the figure is likely too high, and one number puts it right. */
export const stale: Source = (ledger, today) => {
  const days = staleDays(ledger, today);
  if (days === null) return [];
  const age = days < OLDEST_COUNTED_DAYS ? `${days} days` : 'months';
  return [{ urgency: 'today', title: `Your figure is ${age} old`, route: '/balance-check' }];
};
