import { hasDatedRows } from '@/core/basics/ledger/hasDatedRows';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { shareOf, sumCents } from '@/core/basics/money/sum';
import { type Day, daysBetween } from '@/core/basics/time/day';
import { allHeld, type BillMoney } from '@/core/features/bills/instalments';
import { type BillDue, unpaidBillsThrough } from '@/core/features/bills/unpaid';
import { incomesInOrder } from '@/core/features/income/incomes';
import { nextPaydayOf } from '@/core/features/jobs/comingPaydays';
import { billMoney } from './billMoney';
import { perDayOf } from './outlook';
import { availableIn, type Period, periods } from './periods';
import { spentFreelyOn } from './spentFreely';

export interface SafeToSpend extends BillMoney {
  /** Negative when over. */
  cents: Cents;
  period: Period;
  /** False until there is any income, expense or starting balance. */
  hasEntries: boolean;
  /** All that is subtracted for bills: `bills` and `setAside`. */
  billsCents: Cents;
  /** Due on payday itself: named beside the figure, and subtracted only as far as it is set aside. */
  paydayBills: BillDue[];
  /** Null when pay varies, and before the first paycheck unless the user has set it. */
  nextPayday: Day | null;
  /** 0 on payday, negative when it is late. */
  daysToPayday: number | null;
  /** Null when there is no day left to spread it over, or nothing to spread. */
  perDayCents: Cents | null;
  /** How many days the per-day amount has to last. */
  perDayDays: number | null;
  /** The per-day amount as the day began, less what was spent today. Negative when today has had more. */
  leftTodayCents: Cents | null;
  /** How much of this period's Spend money is still safe, from 0 to 1. */
  shareLeft: number;
}

/** The one figure. Home, its arithmetic and the widgets all read it from here. */
export const safeToSpend = derive((ledger, today: Day): SafeToSpend => {
  const period = periods(ledger).at(-1)!;
  const nextPayday = nextPaydayOf(ledger, today);
  const forBills = billMoney(ledger, today);
  const billsCents = sumCents(allHeld(forBills));
  const availableCents = availableIn(period);
  const cents = availableCents - period.spentCents - billsCents;

  const perDay = perDayOf(ledger, today, cents);
  const todayCents = spentFreelyOn(ledger, today);
  const asDayBegan = perDayOf(ledger, today, cents + todayCents);
  return {
    cents,
    period,
    hasEntries: hasEntries(ledger),
    ...forBills,
    billsCents,
    paydayBills:
      nextPayday && nextPayday >= today
        ? unpaidBillsThrough(ledger, nextPayday).filter(({ dueOn }) => dueOn === nextPayday)
        : [],
    nextPayday,
    daysToPayday: nextPayday === null ? null : daysBetween(today, nextPayday),
    perDayCents: perDay && perDay.cents,
    perDayDays: perDay && perDay.days,
    leftTodayCents: asDayBegan && asDayBegan.cents - todayCents,
    shareLeft: shareOf(cents, availableCents),
  };
});

function hasEntries(ledger: Ledger): boolean {
  return incomesInOrder(ledger).length > 0 || hasDatedRows(ledger, ['transactions', 'transfers']);
}
