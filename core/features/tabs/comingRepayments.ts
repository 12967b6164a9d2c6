import { groupBy } from '@/core/basics/groupBy';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Day } from '@/core/basics/time/day';
import { indexFrom } from '@/core/basics/time/repeat';
import { billIdOf, monthDayOf, nextRunOn } from './roommateBills';
import { netOwedBy } from './tabs';

/**
 * What roommates have still to pay back for the bills that are due before a day: the months to come, and what their
 * tabs show of the latest one. Whatever they have paid ahead comes off.
 */
export function comingRepayments(ledger: Ledger): (day: Day) => Cents {
  const shares = ledger
    .all('recurringSplits')
    .filter((shared) => !shared.endedOn && ledger.get('bills', billIdOf(shared)))
    .flatMap((shared) => {
      const runs = {
        every: 'month',
        from: nextRunOn(shared),
        monthDay: monthDayOf(shared.dayOfMonth),
      } as const;
      return shared.shares.map((share) => ({ ...share, runs, hasRun: shared.lastRunOn !== null }));
    });
  const roommates = [...groupBy(shares, ({ personId }) => personId)]
    .filter(([personId]) => ledger.get('people', personId))
    .map(([personId, own]) => {
      const latestCents = own.reduce((sum, { cents, hasRun }) => sum + (hasRun ? cents : 0), 0);
      return { own, owedCents: Math.min(latestCents, netOwedBy(ledger, personId)) };
    });
  return (day) =>
    roommates.reduce((total, { own, owedCents }) => {
      const dueCents = own.reduce(
        (sum, { cents, runs }) => sum + cents * Math.max(0, indexFrom(runs, day)),
        0,
      );
      return total + Math.max(0, owedCents + dueCents);
    }, 0);
}
