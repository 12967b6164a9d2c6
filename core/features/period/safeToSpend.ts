import { type BillDue, unpaidBillsThrough } from '@/core/features/bills/unpaid';
import { incomesInOrder } from '@/core/features/income/incomes';
import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { shareOf, sumCents } from '@/core/basics/money/sum';
import { settingOf } from '@/core/features/profile/profile';
import { addDays, type Day, daysBetween } from '@/core/basics/time/day';
import { paydayAfter, type PaySchedule, USUAL_SCHEDULE } from './nextPayday';
import { availableIn, type Period, periods } from './periods';

export interface SafeToSpend {
  /** Negative when over. */
  cents: Cents;
  period: Period;
  /** False until there is any income, expense or starting balance. */
  hasEntries: boolean;
  /** Unpaid bills that are subtracted. */
  bills: BillDue[];
  billsCents: Cents;
  /** Due on payday itself: named beside the figure, not subtracted. */
  paydayBills: BillDue[];
  /** Null before the first paycheck, unless the user has set it. */
  nextPayday: Day | null;
  /** 0 on payday, negative when it is late. */
  daysToPayday: number | null;
  /** Null when there is no day left to spread it over, or nothing to spread. */
  perDayCents: Cents | null;
  /** How much of this period's Spend money is still safe, from 0 to 1. */
  shareLeft: number;
}

export const scheduleOf = (ledger: Ledger): PaySchedule => settingOf(ledger) ?? USUAL_SCHEDULE;

export function nextPaydayOf(ledger: Ledger, lastPaidOn: Day | null): Day | null {
  const setting = settingOf(ledger);
  if (setting?.correctedPayday && setting.correctedAfter === lastPaidOn) return setting.correctedPayday;
  return lastPaidOn && paydayAfter(lastPaidOn, scheduleOf(ledger));
}

export function billsAround(
  ledger: Ledger,
  today: Day,
  payday: Day,
): Pick<SafeToSpend, 'bills' | 'paydayBills'> {
  const isLate = today > payday;
  const lastBillDay = isLate ? today : addDays(payday, -1);
  const unpaid = unpaidBillsThrough(ledger, isLate ? today : payday);
  return {
    bills: unpaid.filter(({ dueOn }) => dueOn <= lastBillDay),
    paydayBills: unpaid.filter(({ dueOn }) => dueOn > lastBillDay),
  };
}

/** The one figure. Home, its arithmetic and the widgets all read it from here. */
export const safeToSpend = derive((ledger, today: Day): SafeToSpend => {
  const period = periods(ledger).at(-1)!;
  const nextPayday = nextPaydayOf(ledger, period.start);
  const daysToPayday = nextPayday === null ? null : daysBetween(today, nextPayday);

  // With no payday known, bills are set aside for one pay cycle ahead.
  const periodEnd = nextPayday ?? paydayAfter(today, scheduleOf(ledger));
  const { bills, paydayBills } = billsAround(ledger, today, periodEnd);
  const billsCents = sumCents(bills);

  const availableCents = availableIn(period);
  const cents = availableCents - period.spentCents - billsCents;
  return {
    cents,
    period,
    hasEntries: hasEntries(ledger),
    bills,
    billsCents,
    paydayBills: nextPayday ? paydayBills : [],
    nextPayday,
    daysToPayday,
    perDayCents: daysToPayday && daysToPayday > 0 && cents > 0 ? Math.floor(cents / daysToPayday) : null,
    shareLeft: shareOf(cents, availableCents),
  };
});

function hasEntries(ledger: Ledger): boolean {
  const hasRows = (table: 'transactions' | 'transfers'): boolean =>
    !ledger.valuesOf(table, 'date')[Symbol.iterator]().next().done;
  return incomesInOrder(ledger).length > 0 || hasRows('transactions') || hasRows('transfers');
}
