import type { Ledger } from '@/core/ledger/ledger';
import { type Day, daysBetween, isInRange } from '@/core/time/day';
import { DAYS_PAID_EARLY, paydayAfter } from './nextPayday';
import { safeToSpend, scheduleOf } from './safeToSpend';

export interface PaydayPreview {
  /** The payday that passed with no paycheck. One logged days after it came would shift every later payday. */
  missed: Day | null;
  /** The payday that follows, when this paycheck starts a new period. */
  next: Day | null;
  /** The payday that was expected, when this paycheck is too early to be it and may be a second job's. */
  keepable: Day | null;
}

export function paydayPreview(ledger: Ledger, today: Day, date: Day): PaydayPreview {
  const { nextPayday, period } = safeToSpend(ledger, today);
  const next = isInRange(date) && date > (period.start ?? '') ? paydayAfter(date, scheduleOf(ledger)) : null;
  const isStillAhead =
    next && nextPayday && nextPayday > today && daysBetween(date, nextPayday) > DAYS_PAID_EARLY;
  return {
    missed: nextPayday && nextPayday < today ? nextPayday : null,
    next,
    keepable: isStillAhead && nextPayday !== next ? nextPayday : null,
  };
}
