import { countOf } from '@/core/basics/text/countOf';
import { hasFoundPaycheck } from '@/core/features/bank/figures';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Source } from '../todo';

/** Asks for a paycheck: the first one, today's, or one that is late. */
export const payday: Source<{ state: 'first' | 'today' | 'late' }> = (ledger, today) => {
  // The deposit's own entry asks for the split. Logging it by hand as well would count it twice.
  if (hasFoundPaycheck(ledger)) return [];
  const { period, nextPayday, daysToPayday } = safeToSpend(ledger, today);
  const entry = { urgency: 'today', route: '/log-income' } as const;
  if (nextPayday && daysToPayday === 0)
    return [{ ...entry, state: 'today', title: 'It’s payday', dueOn: nextPayday }];
  if (period.start === null) return [{ ...entry, state: 'first', title: 'Log your first paycheck' }];
  if (!nextPayday || daysToPayday === null || daysToPayday > 0) return [];
  const title = `Payday is ${countOf(-daysToPayday, 'day')} late`;
  return [{ ...entry, state: 'late', title, dueOn: nextPayday }];
};
