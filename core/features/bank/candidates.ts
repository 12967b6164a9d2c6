import { paymentId } from '@/core/features/bills/payments';
import type { Bill } from '@/core/features/bills/records';
import type { RowSource } from '@/core/basics/ledger/tables';
import { remembered } from '@/core/basics/remembered';
import type { Day } from '@/core/basics/time/day';
import { billClaimOf } from './billMatch';
import { readMerchant } from './merchant';
import { live, nearEachDay } from './nearby';
import { type BankRow, type Direction, payeeId } from './records';
import { compareMoney, JOIN_DAYS, type Likeness, mayBeSame, NEAR_DUE_DAYS, RANKS } from './sameMoney';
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
  const entriesNear = {
    debit: nearEachDay<Entry>(2 * JOIN_DAYS, (day) => rows.where('transactions', 'date', day)),
    credit: nearEachDay<Entry>(2 * JOIN_DAYS, (day) => rows.where('incomes', 'date', day)),
  };
  const paymentsNear = nearEachDay<Entry>(NEAR_DUE_DAYS, (day) =>
    rows
      .where('billPayments', 'dueOn', day)
      .flatMap((payment) => live(rows, 'transactions', payment.transactionId) ?? []),
  );
  const typedMoney = remembered((entry: Entry) => entryMoney(rows, entry, joinedRow(entry)));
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
    if (rowsNear(entry.date).some((other) => other.apartFrom.includes(entry.id) && isLike(other)))
      return true;
    if (rank !== RANKS.unusual || !isExpense(entry) || !entry.merchant) return false;
    const { key } = readMerchant(entry.merchant);
    return key !== row.merchantKey && !!live(rows, 'bankPayees', payeeId('debit', key))?.sightings.length;
  }

  function compare(entry: Entry, row: BankRow): Candidate | [] {
    if (!isUsers(entry) || row.apartFrom.includes(entry.id) || !isOpen(rows, row)) return [];
    const typed = typedMoney(entry);
    const likeness = compareMoney(typed, realMoney(row));
    if (!likeness || payDifferentBills(entry, row)) return [];
    const isDoubtful =
      likeness.verdict === 'same' && row.entryId !== entry.id && isInDoubt(entry, row, likeness.rank);
    return {
      ...likeness,
      ...(isDoubtful && { verdict: 'ask' }),
      entry,
      row,
      isTypedLater: typed.date > row.date,
    };
  }

  const areClose = (entry: Entry, row: BankRow): boolean =>
    directionOf(entry) === row.direction && mayBeSame(entry.amountCents, row.amountCents);

  return {
    joinedRow,
    ofEntry(entry) {
      const near = rowsNear(entry.date);
      const { dueOn } = typedMoney(entry);
      const all = dueOn ? [...new Set([...near, ...rowsNear(dueOn)])] : near;
      return all.filter((row) => areClose(entry, row)).flatMap((row) => compare(entry, row));
    },
    ofRow(row) {
      const near = entriesNear[row.direction](row.date);
      const paid =
        row.direction === 'debit' ? paymentsNear(row.date).concat(claimOf(row)?.markedPaid ?? []) : [];
      const close = near.concat(paid).filter((entry) => areClose(entry, row));
      return [...new Set(close)].flatMap((entry) => compare(entry, row));
    },
  };
}
