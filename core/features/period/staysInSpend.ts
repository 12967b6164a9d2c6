import { derive, type Ledger, tally } from '@/core/basics/ledger/ledger';
import { countBefore, keepInOrder } from '@/core/basics/ledger/order';
import { changesIn, deriveAlong, keeping, walkFor } from '@/core/basics/ledger/walk';
import type { Cents } from '@/core/basics/money/formatMoney';
import { covers, checksInOrder } from '@/core/features/balanceCheck/checks';
import { isDueByWeek } from '@/core/features/bills/dueDates';
import { settlementOf } from '@/core/features/bills/unpaid';
import { periodIndex } from '@/core/features/buckets/dailyTotals';
import { sharesOf } from '@/core/features/income/allocate';
import { addDays, type Day } from '@/core/basics/time/day';
import type { Transfer } from '@/core/features/buckets/records';
import type { HeldForBill } from '@/core/features/income/records';
import { type PaydayRecord, paydays } from './paydays';

// Money that a payday's answer must leave alone. Each figure has one amount for each payday, oldest first.

/** A bill that turns out to have been paid before payday needed nothing held. */
export function stillNeeded(ledger: Ledger, held: readonly HeldForBill[], start: Day): Cents {
  let cents = 0;
  for (const { billId, dueOn, amountCents } of held) {
    const bill = ledger.peek('bills', billId)?.row;
    const paidOn = bill && settlementOf(ledger, bill, dueOn)?.paidOn;
    if (!paidOn || paidOn >= start) cents += amountCents;
  }
  return cents;
}

const changedPayments = changesIn('billPayments');

/** What was held for bills as each payday came. */
export const heldForBills = derive((ledger): Cents[] => {
  const { starts, records } = paydays(ledger);
  // A payment matters only to the paydays after it.
  const firstTouched = changedPayments(ledger).reduce(
    (first, { paidOn }) => (paidOn ? Math.min(first, periodIndex(starts, paidOn)) : first),
    records.length,
  );
  // Of a bill itself, all that matters is which due date a payment settles.
  const weekly = ledger.all('bills').flatMap((bill) => (isDueByWeek(bill) ? bill.id : []));
  return walkFor<PaydayRecord, Cents>(ledger, changedPayments, weekly)(
    records,
    (cents, { start, held }) => cents.push(held ? stillNeeded(ledger, held, start) : 0),
    firstTouched,
  );
});

/** No payday after `lastDay` can have had its answer by `at`, in any time zone. */
const shiftsOfChecks = derive((ledger) =>
  checksInOrder(ledger).flatMap(({ date, shifts }) =>
    Object.entries(shifts).map(([at, shiftCents]) => ({
      date,
      at,
      shiftCents,
      lastDay: addDays(at.slice(0, 10), 1),
    })),
  ),
);

const withLateIncome = deriveAlong(
  (ledger) => paydays(ledger).records,
  keeping(({ loggedLate }: PaydayRecord) => loggedLate.length > 0),
);

/**
 * What reached Spend after a payday had its answer, though dated before it: the share of income that was logged late,
 * and whatever more or less an earlier balance check turned out to hold.
 */
export const loggedLate = derive((ledger): Cents[] => {
  const { starts, records } = paydays(ledger);
  const checks = checksInOrder(ledger).filter(({ bucket }) => bucket === 'spend');
  const cents = new Array<Cents>(starts.length).fill(0);
  for (const { start, loggedLate: incomes } of withLateIncome(ledger)) {
    for (const income of incomes) {
      // A balance that already held it accounts for it.
      if (checks.some((check) => check.createdAt < income.splitAt! && covers(check, income))) continue;
      cents[periodIndex(starts, start) - 1]! += sharesOf(income).spend;
    }
  }
  for (const { date, at, lastDay, shiftCents } of shiftsOfChecks(ledger)) {
    for (
      let index = periodIndex(starts, date);
      index < starts.length && starts[index]! <= lastDay;
      index += 1
    ) {
      const { answeredAt, splitAt } = records[index]!;
      if ((answeredAt ?? splitAt) < at) cents[index]! += shiftCents;
    }
  }
  return cents;
});

const explainedByDay = derive((ledger) =>
  checksInOrder(ledger).flatMap(({ date, explained }) =>
    Object.entries(explained).map(([day, spendCents]) => ({ day, spendCents, statedOn: date })),
  ),
);

/** Entries added behind a stated balance change nothing on the paydays between their date and that balance. */
export const behindStatedBalances = derive((ledger): Cents[] => {
  const { starts } = paydays(ledger);
  const cents = new Array<Cents>(starts.length).fill(0);
  for (const { day, spendCents, statedOn } of explainedByDay(ledger)) {
    const end = periodIndex(starts, statedOn);
    for (let index = periodIndex(starts, day); index < end; index += 1) cents[index]! += spendCents;
  }
  return cents;
});

export interface MovedByHand {
  outCents: Cents;
  inCents: Cents;
}

function totalMoved(transfers: readonly Transfer[]): MovedByHand {
  const moved = { outCents: 0, inCents: 0 };
  for (const { fromBucket, toBucket, amountCents } of transfers) {
    if (fromBucket === 'spend') moved.outCents += amountCents;
    else if (fromBucket && toBucket === 'spend') moved.inCents += amountCents;
  }
  return moved;
}

const transfersInOrder = tally('transfers', (): Transfer[] => [], keepInOrder);
const changedTransfers = changesIn('transfers');

export function movedSince(ledger: Ledger, day: Day): MovedByHand {
  const transfers = transfersInOrder(ledger);
  return totalMoved(transfers.slice(countBefore(transfers, ({ date }) => date < day)));
}

export type MovedInPeriod = Record<'ever' | 'beforeAnswer', MovedByHand>;

/** Money moved out of and into Spend after each payday that has any: in all, and before the payday had an answer. */
export const movedByHand = derive((ledger): (MovedInPeriod | undefined)[] => {
  const { starts, records } = paydays(ledger);
  const transfers = transfersInOrder(ledger);
  const countBy = (day: Day): number => countBefore(transfers, ({ date }) => date < day);
  const firstTouched = changedTransfers(ledger).reduce(
    (first, { date }) => Math.min(first, Math.max(0, periodIndex(starts, date) - 1)),
    records.length,
  );
  // Each period is added up at the payday that ends it.
  const ends = (records as (PaydayRecord | null)[]).concat(null).slice(1);
  return walkFor<PaydayRecord | null, MovedInPeriod | undefined>(ledger, changedTransfers, [records[0]])(
    ends,
    (moved, next, index) => {
      const { start, answeredAt } = records[index]!;
      const ever = transfers.slice(countBy(start), next ? countBy(next.start) : undefined);
      const beforeAnswer = ever.filter(({ createdAt }) => createdAt < (answeredAt ?? ''));
      moved.push(ever[0] && { ever: totalMoved(ever), beforeAnswer: totalMoved(beforeAnswer) });
    },
    firstTouched,
  );
});
