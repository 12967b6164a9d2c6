import type { Ledger } from '@/core/ledger/ledger';
import { type Day, isInRange } from '@/core/time/day';
import { paydayAfter } from './nextPayday';
import { safeToSpend, scheduleOf } from './safeToSpend';

export interface PaydayPreview {
  /** The payday that passed with no paycheck. One logged days after it came would shift every later payday. */
  missed: Day | null;
  /** The payday that follows, when this paycheck starts a new period. */
  next: Day | null;
}

export function paydayPreview(ledger: Ledger, today: Day, date: Day): PaydayPreview {
  const { nextPayday, period } = safeToSpend(ledger, today);
  return {
    missed: nextPayday && nextPayday < today ? nextPayday : null,
    next: isInRange(date) && date > (period.start ?? '') ? paydayAfter(date, scheduleOf(ledger)) : null,
  };
}
