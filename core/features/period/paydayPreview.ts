import type { Ledger } from '@/core/basics/ledger/ledger';
import { type Day, isInRange } from '@/core/basics/time/day';
import { nextPaydayOf, safeToSpend } from './safeToSpend';

export interface PaydayPreview {
  /** The payday that passed with no paycheck. One logged days after it came would shift every later payday. */
  missed: Day | null;
  /** The payday that follows, when this paycheck starts a new period. */
  next: Day | null;
  /** The payday that is still expected, which a second job's paycheck need not move. */
  keepable: Day | null;
}

export function paydayPreview(ledger: Ledger, today: Day, date: Day): PaydayPreview {
  const { nextPayday, period } = safeToSpend(ledger, today);
  const next = isInRange(date) && date > (period.start ?? '') ? nextPaydayOf(ledger, date) : null;
  return {
    missed: nextPayday && nextPayday < today ? nextPayday : null,
    next,
    keepable: next && nextPayday && nextPayday > today && nextPayday !== next ? nextPayday : null,
  };
}
