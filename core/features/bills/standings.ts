import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day, monthOf } from '@/core/basics/time/day';
import { nextPaydayOf } from '@/core/features/jobs/comingPaydays';
import { billMoney } from '@/core/features/period/billMoney';
import { settledPayments } from './payments';
import type { Bill, BillPayment } from './records';
import { monthlyBillCents } from './spreading';
import { openDues, settlementOf } from './unpaid';

/** A bill due this soon after payday is coming up, however recently it was paid. */
const DAYS_PAST_PAYDAY = 7;

export interface BillStanding {
  bill: Bill;
  /** The earliest unpaid due date. A settled one-off has none. */
  nextDueOn: Day | undefined;
  /** The payment or skip that leaves nothing to do for now, or that was made today. */
  settledBy: BillPayment | undefined;
  /** `due` is subtracted whole from Safe to Spend. `done` leaves nothing to do for now. */
  stage: 'due' | 'coming' | 'done';
  /** How many of its due dates are subtracted whole. */
  dueCount: number;
  /** The part of its next due date that is set aside so far. */
  setAsideCents: Cents;
}

export function billStandingOf(ledger: Ledger, bill: Bill, today: Day): BillStanding {
  const next = openDues(ledger, bill).next().value;
  const lastSettled = settlementOf(ledger, bill, next?.previousOn ?? bill.firstDueOn);
  const { bills, setAside } = billMoney(ledger, today);
  const dueCount = bills.filter((due) => due.bill.id === bill.id).length;
  const setAsideCents = setAside.find((due) => due.bill.id === bill.id)?.amountCents ?? 0;

  const payday = nextPaydayOf(ledger, today) ?? today;
  const isNear =
    next &&
    (monthOf(next.dueOn) <= monthOf(today) ||
      next.dueOn <= addDays(payday > today ? payday : today, DAYS_PAST_PAYDAY));
  const stage = dueCount > 0 ? 'due' : !lastSettled || isNear || setAsideCents > 0 ? 'coming' : 'done';
  const isResting = stage === 'done' || (stage === 'coming' && lastSettled?.paidOn === today);
  const settledBy = isResting ? lastSettled : undefined;
  return { bill, nextDueOn: next?.dueOn, settledBy, stage, dueCount, setAsideCents };
}

/** Soonest first, but `done` has the latest first. */
export type BillLists = Record<BillStanding['stage'], BillStanding[]> & { monthlyCents: Cents };

export const billLists = derive((ledger, today: Day): BillLists => {
  const dayOf = ({ stage, settledBy, nextDueOn }: BillStanding): Day =>
    (stage === 'done' ? settledBy?.dueOn : nextDueOn) ?? '';
  const standings = ledger
    .all('bills')
    .map((bill) => billStandingOf(ledger, bill, today))
    .sort((a, b) => compareText(dayOf(a), dayOf(b)) || compareText(a.bill.id, b.bill.id));
  const at = (wanted: BillStanding['stage']): BillStanding[] =>
    standings.filter(({ stage }) => stage === wanted);
  return {
    due: at('due'),
    coming: at('coming'),
    done: at('done').reverse(),
    monthlyCents: monthlyBillCents(ledger),
  };
});

/** Latest first. */
export function paymentHistory(ledger: Ledger, bill: Bill): BillPayment[] {
  return settledPayments(ledger, bill.id).sort((a, b) => compareText(b.dueOn, a.dueOn));
}
