import { hasDatedRows } from '@/core/basics/ledger/hasDatedRows';
import { derive } from '@/core/basics/ledger/ledger';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { linkedAccounts } from '@/core/features/bank/figures';
import { lastCheckInOn } from '@/core/features/game/checkIns';

const STALE_AFTER_DAYS = 3;
/** Further back than this, Home just says that it has been a long time. */
export const OLDEST_COUNTED_DAYS = 60;

const DATED_TABLES = ['transactions', 'incomes', 'transfers', 'balanceChecks'] as const;

/** How many days old the figure is, once that is old enough to doubt. A linked bank keeps it fresh. */
export const staleDays = derive((ledger, today: Day): number | null => {
  if (linkedAccounts(ledger).length > 0) return null;
  if (!hasDatedRows(ledger, DATED_TABLES)) return null;
  const checkedInOn = lastCheckInOn(ledger);
  const limit = Math.min(OLDEST_COUNTED_DAYS, checkedInOn ? daysBetween(checkedInOn, today) : Infinity);
  const hasEntry = (day: Day): boolean =>
    DATED_TABLES.some((table) => ledger.where(table, 'date', day).length > 0);
  let days = 0;
  while (days < limit && !hasEntry(addDays(today, -days))) days += 1;
  return days >= STALE_AFTER_DAYS ? days : null;
});
