import type { Change, RowSource } from '@/core/basics/ledger/tables';
import { sumCents } from '@/core/basics/money/sum';
import { addDays, type Day, daysBetween, LAST_DAY } from '@/core/basics/time/day';
import { oldestFirst } from '@/core/basics/ledger/order';
import { datedNear, live } from '@/core/features/bank/nearby';
import { groupBy } from '@/core/basics/groupBy';
import { paymentId } from '@/core/features/bills/payments';
import { type Effect, on } from './effects';

const MOST_DAYS_HELD = 62;

/**
 * A bill that turns out to have been paid before a payday frees what that payday held for it. Behind a check, that
 * is no new leftover: the check has said what is there.
 */
export function freedBy(
  before: RowSource,
  after: RowSource,
  { row }: Change<'billPayments'>,
  checkedOn: Day,
): Effect[] {
  const [was, is] = [before, after].map((rows) => live(rows, 'billPayments', row.id)?.paidOn ?? LAST_DAY) as [
    Day,
    Day,
  ];
  const paidOn = was < is ? was : is;
  const bill = was !== is && paidOn < checkedOn && after.peek('bills', row.billId)?.row;
  if (!bill) return [];
  const days = Math.min(MOST_DAYS_HELD, daysBetween(paidOn, checkedOn));
  const paychecks = datedNear(after, 'incomes', paidOn, -1, days).filter(({ held }) => held);
  let freedCents = 0;
  return [...groupBy(paychecks.sort(oldestFirst), ({ date }) => date)].map(([payday, [first]]) => {
    const held = first!.held!.filter(
      ({ billId, dueOn }) => billId === bill.id && paymentId(bill, dueOn) === row.id,
    );
    const moreCents = sumCents(held) * (Number(is < payday) - Number(was < payday)) - freedCents;
    freedCents += moreCents;
    return { ...on('spend', moreCents, { date: addDays(payday, -1), createdAt: LAST_DAY }), cents: 0 };
  });
}
