import type { Id } from '@/core/basics/ids';
import { countOf } from '@/core/basics/text/countOf';
import { daysBetween } from '@/core/basics/time/day';
import { hasFoundPaycheck } from '@/core/features/bank/figures';
import { activeJobs } from '@/core/features/jobs/standings';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import type { Source } from '../todo';

interface Details {
  state: 'first' | 'today' | 'late';
  /** Set when there are several jobs. */
  job?: { id: Id; name: string };
}

/** Asks for a paycheck: the first one, today's, or one that is late. */
export const payday: Source<Details> = (ledger, today) => {
  // The deposit's own entry asks for the split. Logging it by hand as well would count it twice.
  if (hasFoundPaycheck(ledger)) return [];
  const jobs = activeJobs(ledger);
  const due = jobs.flatMap(({ job: { id }, name, nextPayday }) => {
    if (!nextPayday || nextPayday > today) return [];
    const daysLate = daysBetween(nextPayday, today);
    const job = jobs.length > 1 ? { id, name } : undefined;
    return {
      urgency: 'today' as const,
      route: job ? `/log-income?job=${id}` : '/log-income',
      id: job?.id,
      job,
      dueOn: nextPayday,
      state: daysLate === 0 ? ('today' as const) : ('late' as const),
      title: daysLate === 0 ? 'It’s payday' : `Payday is ${countOf(daysLate, 'day')} late`,
    };
  });
  const { period, nextPayday } = safeToSpend(ledger, today);
  if (due.length > 0 || period.start !== null) return due;
  // Someone who said when they are next paid has nothing to log yet.
  const urgency = nextPayday ? 'whenever' : 'today';
  return [{ urgency, route: '/log-income', state: 'first', title: 'Log your first paycheck' }];
};
