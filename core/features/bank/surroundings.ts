import type { BillPayment } from '@/core/features/bills/records';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import { remembered } from '@/core/basics/remembered';
import { type Day, dayNumber } from '@/core/basics/time/day';
import { type Spelling, spellingOf } from './names';
import { live, nearEachDay } from './nearby';
import type { BankRow } from './records';
import { type Money, NEAR_DUE_DAYS, type Reach, reachOf } from './sameMoney';
import { type Entry, entryMoney, isGap, paymentBy, rowBehind } from './sides';

/** One of the user's own entries, as they made it. Its days are numbers. */
export interface Typed extends Reach {
  entry: Entry;
  /** The line that it has joined. */
  joined: BankRow | undefined;
  payment: BillPayment | undefined;
  money: Money;
  spellings: Spelling[];
  amountCents: Cents;
  day: number;
  dueDay: number;
}

/** What a line or an entry is compared with. Each answer is worked out once, so make a new one after writing. */
export interface Surroundings {
  /** Undefined for an entry that the user did not make. */
  typedOf(entry: Entry): Typed | undefined;
  expensesNear(day: Day): readonly Typed[];
  incomesNear(day: Day): readonly Typed[];
  rowsNear(day: Day): readonly BankRow[];
}

const reachesDay = ({ day, dueDay, days }: Typed, to: number): boolean =>
  Math.abs(day - to) <= days || Math.abs(dueDay - to) <= days;

export function surroundingsIn(rows: RowSource): Surroundings {
  const typedOf = remembered((entry: Entry): Typed | undefined => {
    const joined = rowBehind(rows, entry);
    if ((entry.bankTxnId && joined?.outcome !== 'joined') || isGap(rows, entry)) return undefined;
    const money = entryMoney(rows, entry, joined);
    const payment = paymentBy(rows, entry);
    const { leastCents, mostCents, unnamedCents, days } = reachOf(money);
    const day = dayNumber(money.date);
    const dueDay = money.dueOn ? dayNumber(money.dueOn) : day;
    const spellings = money.names.map(spellingOf);
    return {
      leastCents,
      mostCents,
      unnamedCents,
      days,
      entry,
      joined,
      payment,
      money,
      spellings,
      amountCents: money.amountCents,
      day,
      dueDay,
    };
  });
  const typedAmong = (entries: readonly (Entry | undefined)[]): Typed[] =>
    entries.map((entry) => entry && typedOf(entry)).filter((typed) => typed !== undefined);

  /** A bill's payment is found by its due date too. */
  function expensesOn(day: Day): Typed[] {
    const payments = rows.where('billPayments', 'dueOn', day);
    const paid = payments.map(({ transactionId }) => live(rows, 'transactions', transactionId));
    return typedAmong([...rows.where('transactions', 'date', day), ...paid]);
  }

  return {
    typedOf,
    // A joined expense can sit three days before its own.
    expensesNear: nearEachDay(NEAR_DUE_DAYS, expensesOn, reachesDay),
    incomesNear: nearEachDay(NEAR_DUE_DAYS, (day) => typedAmong(rows.where('incomes', 'date', day))),
    rowsNear: nearEachDay(NEAR_DUE_DAYS, (day) => rows.where('bankRows', 'date', day)),
  };
}
