import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { sumCents } from '@/core/basics/money/sum';
import { safeToSpend } from '@/core/features/period/safeToSpend';
import { compareText } from '@/core/basics/text/compareText';
import { addMonths, type Day, monthOf } from '@/core/basics/time/day';
import { paymentId, settledPayments } from './payments';
import type { Bill, BillPayment } from './records';
import { nextUnpaidOn } from './unpaid';

export interface BillStanding {
  bill: Bill;
  /** The earliest unpaid due date. A settled one-off has none. */
  nextDueOn: Day | undefined;
  /** The payment or skip that leaves nothing to do for now. */
  settledBy: BillPayment | undefined;
  /** How many of its due dates Safe to Spend sets aside. */
  setAsideCount: number;
}

/** A monthly bill reads as settled until its next due date is in this month, or is being set aside. */
export function billStandingOf(ledger: Ledger, bill: Bill, today: Day): BillStanding {
  const nextDueOn = nextUnpaidOn(ledger, bill);
  const setAsideCount = safeToSpend(ledger, today).bills.filter((due) => due.bill.id === bill.id).length;
  const isWaiting = nextDueOn !== undefined && (monthOf(nextDueOn) <= monthOf(today) || setAsideCount > 0);
  const lastDueOn = nextDueOn ? addMonths(nextDueOn, -1) : bill.firstDueOn;
  const payment = isWaiting ? undefined : ledger.get('billPayments', paymentId(bill.id, lastDueOn));
  return { bill, nextDueOn, setAsideCount, settledBy: payment?.status === 'undone' ? undefined : payment };
}

export interface BillLists {
  /** Soonest first. */
  toPay: BillStanding[];
  /** Latest first. */
  settled: BillStanding[];
  monthlyCents: Cents;
}

export const billLists = derive((ledger, today: Day): BillLists => {
  const dayOf = ({ settledBy, nextDueOn }: BillStanding): Day => settledBy?.dueOn ?? nextDueOn ?? '';
  const standings = ledger
    .all('bills')
    .map((bill) => billStandingOf(ledger, bill, today))
    .sort((a, b) => compareText(dayOf(a), dayOf(b)) || compareText(a.bill.id, b.bill.id));
  return {
    toPay: standings.filter(({ settledBy }) => !settledBy),
    settled: standings.filter(({ settledBy }) => settledBy).reverse(),
    monthlyCents: sumCents(ledger.all('bills').filter(({ recurring }) => recurring)),
  };
});

/** Latest first. */
export function paymentHistory(ledger: Ledger, bill: Bill): BillPayment[] {
  return settledPayments(ledger, bill.id).sort((a, b) => compareText(b.dueOn, a.dueOn));
}
