import { hasFoundPaycheck } from '@/core/features/bank/figures';
import { type BillDue, nextUnpaidOn } from '@/core/features/bills/unpaid';
import { balances } from '@/core/features/buckets/balances';
import type { PerBucket } from '@/core/features/buckets/buckets';
import { openChecklists, uncheckedCount } from '@/core/features/game/moves';
import { streakOf } from '@/core/features/game/streak';
import type { Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { type SafeToSpend, safeToSpend } from '@/core/features/period/safeToSpend';
import { compareText } from '@/core/basics/text/compareText';
import type { Day } from '@/core/basics/time/day';

/** What Home would show on every day of a stretch. Whatever changes along the way is null. */
export interface Facts {
  firstDay: Day;
  isOneDay: boolean;
  safe: SafeToSpend;
  /** The bank has brought a paycheck that is not split yet. */
  isPayWaiting: boolean;
  streak: number | null;
  moves: { count: number; deadline: Day } | null;
  nextBill: BillDue | undefined;
  balances: PerBucket<Cents>;
}

/** A figure remembers only its last day, so looking ahead must leave today's in the cache for Home. */
const lookingAhead = (ledger: Ledger): Ledger => ({
  ...ledger,
  cached: (key, args, compute) => (args.length > 0 ? compute() : ledger.cached(key, args, compute)),
});

/** Gives the facts from `firstDay` to `lastDay`, if nothing is logged after `today`. */
export function forecast(ledger: Ledger, today: Day): (firstDay: Day, lastDay: Day) => Facts {
  const ahead = lookingAhead(ledger);
  const openToday = openChecklists(ledger, today);
  const openOn = (day: Day) => openToday.filter(({ deadline }) => deadline >= day);

  // Only a missed checklist changes the streak, so the history is read once for each that runs out.
  const streaks = new Map([[openToday.length, streakOf(ledger, today).current]]);
  const streakOn = (day: Day): number => {
    const stillOpen = openOn(day).length;
    if (!streaks.has(stillOpen)) streaks.set(stillOpen, streakOf(ahead, day).current);
    return streaks.get(stillOpen)!;
  };

  const [nextBill] = ledger
    .all('bills')
    .flatMap((bill): BillDue[] => {
      const dueOn = nextUnpaidOn(ledger, bill);
      return dueOn ? [{ bill, dueOn, amountCents: bill.amountCents }] : [];
    })
    .sort((a, b) => compareText(a.dueOn, b.dueOn) || compareText(a.bill.name, b.bill.name));

  return (firstDay, lastDay) => {
    const open = openOn(firstDay);
    const count = uncheckedCount(open);
    const [deadline] = open.map((checklist) => checklist.deadline).sort();
    return {
      firstDay,
      isOneDay: firstDay === lastDay,
      safe: safeToSpend(firstDay === today ? ledger : ahead, firstDay),
      isPayWaiting: hasFoundPaycheck(ledger),
      streak: streakOn(firstDay) === streakOn(lastDay) ? streakOn(firstDay) : null,
      moves: deadline && deadline >= lastDay && count > 0 ? { count, deadline } : null,
      nextBill,
      balances: balances(ledger),
    };
  };
}
