import { derive, type Ledger } from '@/core/basics/ledger/ledger';
import type { Cents } from '@/core/basics/money/formatMoney';
import { covers, checksInOrder } from '@/core/features/balanceCheck/checks';
import { settlementOf } from '@/core/features/bills/unpaid';
import { periodIndex } from '@/core/features/buckets/dailyTotals';
import { sharesOf } from '@/core/features/income/allocate';
import { incomesInOrder } from '@/core/features/income/incomes';
import type { Day } from '@/core/basics/time/day';
import type { Transfer } from '@/core/features/buckets/records';
import type { HeldForBill } from '@/core/features/income/records';
import { paydays } from './paydays';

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

/** What was held for bills as each payday came. Each is kept by itself, so a new payday adds up only its own. */
export const heldForBills = derive((ledger): Cents[] =>
  paydays(ledger).records.map(({ start, held }) =>
    held?.length ? ledger.cached(held, [start], () => stillNeeded(ledger, held, start)) : 0,
  ),
);

/** Spend's share of income that is dated before a payday but was logged after that payday had its answer. */
export const loggedLate = derive((ledger): Cents[] => {
  const { starts, records } = paydays(ledger);
  const checks = checksInOrder(ledger);
  const cents = records.map(() => 0);
  for (const income of incomesInOrder(ledger)) {
    const { splitAt } = income;
    if (!splitAt) continue;
    for (let index = periodIndex(starts, income.date); index < records.length; index += 1) {
      if ((records[index]!.answeredAt ?? records[index]!.splitAt) >= splitAt) break;
      // A balance that already held it accounts for it.
      if (
        checks.some((check) => check.bucket === 'spend' && check.createdAt < splitAt && covers(check, income))
      )
        break;
      cents[index]! += sharesOf(income).spend;
    }
  }
  return cents;
});

/** Entries added behind a stated balance change nothing on the paydays between their date and that balance. */
export const behindStatedBalances = derive((ledger): Cents[] => {
  const { starts } = paydays(ledger);
  const cents = starts.map(() => 0);
  for (const { date, explained } of checksInOrder(ledger)) {
    for (const [day, spendCents] of Object.entries(explained)) {
      for (let index = periodIndex(starts, day); index < periodIndex(starts, date); index += 1) {
        cents[index]! += spendCents;
      }
    }
  }
  return cents;
});

export interface MovedByHand {
  outCents: Cents;
  inCents: Cents;
}

const noneMoved = (): MovedByHand => ({ outCents: 0, inCents: 0 });

function count(moved: MovedByHand, { fromBucket, toBucket, amountCents }: Transfer): MovedByHand {
  if (fromBucket === 'spend') moved.outCents += amountCents;
  else if (fromBucket && toBucket === 'spend') moved.inCents += amountCents;
  return moved;
}

export const movedSince = (ledger: Ledger, day: Day): MovedByHand =>
  ledger
    .all('transfers')
    .filter(({ date }) => date >= day)
    .reduce(count, noneMoved());

export type MovedInPeriod = Record<'ever' | 'beforeAnswer', MovedByHand>;

/** Money moved out of and into Spend after each payday that has any: in all, and before the payday had an answer. */
export const movedByHand = derive((ledger): Map<number, MovedInPeriod> => {
  const { starts, records } = paydays(ledger);
  const moved = new Map<number, MovedInPeriod>();
  for (const transfer of ledger.all('transfers')) {
    const index = periodIndex(starts, transfer.date) - 1;
    if (index < 0) continue;
    const totals = moved.get(index) ?? { ever: noneMoved(), beforeAnswer: noneMoved() };
    moved.set(index, totals);
    count(totals.ever, transfer);
    if (transfer.createdAt < (records[index]!.answeredAt ?? '')) count(totals.beforeAnswer, transfer);
  }
  return moved;
});
