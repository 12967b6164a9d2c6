import { paymentId } from '@/core/features/bills/payments';
import type { Bill } from '@/core/features/bills/records';
import type { RowSource } from '@/core/basics/ledger/tables';
import { dayNumber } from '@/core/basics/time/day';
import { billClaimOf } from './billMatch';
import { readMerchant } from './merchant';
import { live, nearEachDay } from './nearby';
import { type BankRow, type Direction, payeeId } from './records';
import {
  compareMoney,
  type Likeness,
  mostCentsOf,
  type Reach,
  reachOf,
  type Money,
  NEAR_DUE_DAYS,
  RANKS,
} from './sameMoney';
import { type Entry, entryMoney, entryOf, isExpense, isGap, paymentBy, rowBehind, rowMoney } from './sides';

/** An entry that the user made, and a line that could be the same money. */
export interface Candidate extends Likeness {
  entry: Entry;
  row: BankRow;
  /** The entry's own date is after the line's. */
  isTypedLater: boolean;
}

/** One of the user's own entries, as they made it. Its days are numbers. */
interface Typed extends Reach {
  entry: Entry;
  money: Money;
  day: number;
  dueDay: number;
}

export interface Candidates {
  /** Among stored lines. */
  ofEntry(entry: Entry): Candidate[];
  ofRow(row: BankRow): Candidate[];
  /** The line that an entry has joined. */
  joinedRow(entry: Entry): BankRow | undefined;
}

const directionOf = (entry: Entry): Direction => (isExpense(entry) ? 'debit' : 'credit');

/** A line whose own entry was deleted stays out of the budget. */
const isOpen = (rows: RowSource, row: BankRow): boolean =>
  ['imported', 'waiting', 'joined', 'history'].includes(row.outcome) &&
  (!row.entryId || !!entryOf(rows, row));

const reachesDay = ({ day, dueDay, days }: Typed, to: number): boolean =>
  Math.abs(day - to) <= days || Math.abs(dueDay - to) <= days;

/** Finds what could be paired, a bill's payment perhaps twice. Make a new one after writing. */
export function candidatesIn(rows: RowSource, bills: readonly Bill[]): Candidates {
  function joinedRow(entry: Entry): BankRow | undefined {
    const row = rowBehind(rows, entry);
    return row?.outcome === 'joined' ? row : undefined;
  }

  function typedOf(entries: readonly (Entry | undefined)[]): Typed[] {
    const typed: Typed[] = [];
    for (const entry of entries) {
      const row = entry?.bankTxnId ? joinedRow(entry) : undefined;
      if (!entry || (entry.bankTxnId && !row) || isGap(rows, entry)) continue;
      const money = entryMoney(rows, entry, row);
      const { leastCents, mostCents, days } = reachOf(money);
      const day = dayNumber(money.date);
      const dueDay = money.dueOn ? dayNumber(money.dueOn) : day;
      typed.push({ leastCents, mostCents, days, entry, money, day, dueDay });
    }
    return typed;
  }

  // A bill's payment is found by its due date too, and a joined expense can sit three days before its own.
  const expensesNear = nearEachDay(
    NEAR_DUE_DAYS,
    (day) => {
      const payments = rows.where('billPayments', 'dueOn', day);
      const dated = typedOf(rows.where('transactions', 'date', day));
      if (payments.length === 0) return dated;
      return dated.concat(
        typedOf(payments.map(({ transactionId }) => live(rows, 'transactions', transactionId))),
      );
    },
    reachesDay,
  );
  const incomesNear = nearEachDay(NEAR_DUE_DAYS, (day) => typedOf(rows.where('incomes', 'date', day)));
  const rowsNear = nearEachDay(NEAR_DUE_DAYS, (day) => rows.where('bankRows', 'date', day));

  /** Each is the payment of a bill, but not of the same one. */
  function payDifferentBills(entry: Entry, row: BankRow): boolean {
    const payment = paymentBy(rows, entry);
    if (!payment || row.entryId === entry.id) return false;
    const own = entryOf(rows, row);
    const claim = billClaimOf(rows, row, bills);
    return !!(own && paymentBy(rows, own)) || (!!claim && paymentId(claim.bill, claim.dueOn) !== payment.id);
  }

  /** The user has told it from a charge like this one, such as yesterday's fare, or it names another shop. */
  function isInDoubt(entry: Entry, row: BankRow, rank: number): boolean {
    const isLike = (other: BankRow): boolean => other.merchantKey === row.merchantKey;
    if (rowsNear(entry.date).some((other) => other.apartFrom.includes(entry.id) && isLike(other)))
      return true;
    if (rank !== RANKS.unusual || !isExpense(entry) || !entry.merchant) return false;
    const { key } = readMerchant(entry.merchant);
    return key !== row.merchantKey && !!live(rows, 'bankPayees', payeeId('debit', key))?.sightings.length;
  }

  function candidateOf({ entry, money }: Typed, row: BankRow, likeness: Likeness): Candidate | undefined {
    if (row.apartFrom.includes(entry.id) || !isOpen(rows, row) || payDifferentBills(entry, row))
      return undefined;
    const { verdict, rank, daysApart } = likeness;
    const isDoubtful = verdict === 'same' && row.entryId !== entry.id && isInDoubt(entry, row, rank);
    return {
      verdict: isDoubtful ? 'ask' : verdict,
      rank,
      daysApart,
      entry,
      row,
      isTypedLater: money.date > row.date,
    };
  }

  function among(entries: readonly Typed[], row: BankRow): Candidate[] {
    const found: Candidate[] = [];
    const mostCents = mostCentsOf(row);
    let real: Money | undefined;
    for (const typed of entries) {
      if (row.amountCents > typed.mostCents || mostCents < typed.leastCents) continue;
      const likeness = compareMoney(typed.money, (real ??= rowMoney(rows, row)));
      const candidate = likeness && candidateOf(typed, row, likeness);
      if (candidate) found.push(candidate);
    }
    return found;
  }

  return {
    joinedRow,
    ofEntry(entry) {
      const typed = typedOf([entry]);
      const found: Candidate[] = [];
      if (!typed[0]) return found;
      for (const day of new Set([entry.date, typed[0].money.dueOn ?? entry.date]))
        for (const row of rowsNear(day))
          if (row.direction === directionOf(entry)) found.push(...among(typed, row));
      return found;
    },
    ofRow(row) {
      if (row.direction === 'credit') return among(incomesNear(row.date), row);
      const markedPaid = billClaimOf(rows, row, bills)?.markedPaid;
      const near = expensesNear(row.date);
      return among(markedPaid ? near.concat(typedOf([markedPaid])) : near, row);
    },
  };
}
