import { paymentId } from '@/core/features/bills/payments';
import type { Bill } from '@/core/features/bills/records';
import type { RowSource } from '@/core/basics/ledger/tables';
import { remembered } from '@/core/basics/remembered';
import type { Day } from '@/core/basics/time/day';
import { billClaimOf } from './billMatch';
import { readMerchant } from './merchant';
import { live, nearEachDay } from './nearby';
import { type BankRow, type Direction, payeeId } from './records';
import {
  compareMoney,
  JOIN_DAYS,
  type Likeness,
  mayBeSame,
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

export interface Candidates {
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

/** What `pick` makes of the items that it takes. It takes few, and `flatMap` would make a list for each. */
function picked<Item>(
  items: readonly Item[],
  pick: (item: Item) => Candidate | false | undefined,
): Candidate[] {
  const found: Candidate[] = [];
  for (const item of items) {
    const candidate = pick(item);
    if (candidate) found.push(candidate);
  }
  return found;
}

/** Finds what could be paired, among stored rows and `unsaved` lines. Make a new one after writing. */
export function candidatesIn(
  rows: RowSource,
  unsaved: readonly BankRow[],
  bills: readonly Bill[],
): Candidates {
  const unsavedOn = new Map<Day, BankRow[]>();
  for (const row of unsaved) unsavedOn.get(row.date)?.push(row) ?? unsavedOn.set(row.date, [row]);
  const rowsNear = nearEachDay(NEAR_DUE_DAYS, (day) => [
    ...rows.where('bankRows', 'date', day),
    ...(unsavedOn.get(day) ?? []),
  ]);
  const joinedRow = remembered((entry: Entry) => {
    const row = rowBehind(rows, entry);
    return row?.outcome === 'joined' ? row : undefined;
  });
  const isUsers = (entry: Entry): boolean =>
    (entry.bankTxnId === null || !!joinedRow(entry)) && !isGap(rows, entry);
  // A joined expense can sit on its line's day, which is up to three before its own.
  const spentNear = nearEachDay<Entry>(2 * JOIN_DAYS, (day) => rows.where('transactions', 'date', day));
  const incomesNear = nearEachDay<Entry>(2 * JOIN_DAYS, (day) => rows.where('incomes', 'date', day));
  const paymentsNear = nearEachDay<Entry>(NEAR_DUE_DAYS, (day) =>
    rows
      .where('billPayments', 'dueOn', day)
      .flatMap((payment) => live(rows, 'transactions', payment.transactionId) ?? []),
  );
  const expensesNear = remembered((day: Day) => [...new Set(spentNear(day).concat(paymentsNear(day)))]);
  /** Null for an entry that is not the user's own. */
  const typedMoney = remembered((entry: Entry) =>
    isUsers(entry) ? entryMoney(rows, entry, joinedRow(entry)) : null,
  );
  const separatedNear = remembered((day: Day) =>
    rowsNear(day).filter(({ apartFrom }) => apartFrom.length > 0),
  );
  const realMoney = remembered((row: BankRow) => rowMoney(rows, row));
  const claimOf = remembered((row: BankRow) => billClaimOf(rows, row, bills));

  /** Each is the payment of a bill, but not of the same one. */
  function payDifferentBills(entry: Entry, row: BankRow): boolean {
    const payment = paymentBy(rows, entry);
    if (!payment || row.entryId === entry.id) return false;
    const own = entryOf(rows, row);
    const claim = claimOf(row);
    return !!(own && paymentBy(rows, own)) || (!!claim && paymentId(claim.bill, claim.dueOn) !== payment.id);
  }

  /** The user has told it from a charge like this one, such as yesterday's fare, or it names another shop. */
  function isInDoubt(entry: Entry, row: BankRow, rank: number): boolean {
    const isLike = (other: BankRow): boolean => other.merchantKey === row.merchantKey;
    if (separatedNear(entry.date).some((other) => other.apartFrom.includes(entry.id) && isLike(other)))
      return true;
    if (rank !== RANKS.unusual || !isExpense(entry) || !entry.merchant) return false;
    const { key } = readMerchant(entry.merchant);
    return key !== row.merchantKey && !!live(rows, 'bankPayees', payeeId('debit', key))?.sightings.length;
  }

  function compare(entry: Entry, typed: Money | null, row: BankRow, real: Money): Candidate | undefined {
    const likeness = typed && compareMoney(typed, real);
    if (!likeness || row.apartFrom.includes(entry.id)) return undefined;
    if (!isOpen(rows, row) || payDifferentBills(entry, row)) return undefined;
    const { verdict, rank, daysApart } = likeness;
    const isDoubtful = verdict === 'same' && row.entryId !== entry.id && isInDoubt(entry, row, rank);
    return {
      verdict: isDoubtful ? 'ask' : verdict,
      rank,
      daysApart,
      entry,
      row,
      isTypedLater: typed.date > row.date,
    };
  }

  const areClose = (entry: Entry, row: BankRow): boolean =>
    mayBeSame(entry.amountCents, row.amountCents) && directionOf(entry) === row.direction;

  return {
    joinedRow,
    ofEntry(entry) {
      const typed = typedMoney(entry);
      if (!typed) return [];
      const near = rowsNear(entry.date);
      const all = typed.dueOn ? [...new Set([...near, ...rowsNear(typed.dueOn)])] : near;
      return picked(all, (row) => areClose(entry, row) && compare(entry, typed, row, realMoney(row)));
    },
    ofRow(row) {
      const markedPaid = claimOf(row)?.markedPaid;
      const near = row.direction === 'debit' ? expensesNear(row.date) : incomesNear(row.date);
      const all = markedPaid && !near.includes(markedPaid) ? [...near, markedPaid] : near;
      const real = realMoney(row);
      return picked(all, (entry) => areClose(entry, row) && compare(entry, typedMoney(entry), row, real));
    },
  };
}
