import { paymentId } from '@/core/features/bills/payments';
import type { Bill } from '@/core/features/bills/records';
import type { RowSource } from '@/core/basics/ledger/tables';
import { billClaimOf } from './billMatch';
import { readMerchant } from './merchant';
import { agreesWithAny, spellingOf } from './names';
import { live } from './nearby';
import { type BankRow, type Direction, payeeId } from './records';
import { compareNamed, type Likeness, mostCentsOf, type Money, RANKS } from './sameMoney';
import { type Entry, entryOf, isExpense, paymentBy, rowMoney } from './sides';
import type { Surroundings, Typed } from './surroundings';

/** An entry that the user made, and a line that could be the same money. */
export interface Candidate extends Likeness {
  entry: Entry;
  typed: Typed;
  row: BankRow;
  /** The entry's own date is after the line's. */
  isTypedLater: boolean;
}

export interface Candidates {
  /** Among stored lines, a bill's payment perhaps twice. */
  ofEntry(typed: Typed): Candidate[];
  ofRow(row: BankRow): readonly Candidate[];
}

const NONE: readonly Candidate[] = [];
const OPEN: BankRow['outcome'][] = ['imported', 'waiting', 'joined', 'history'];

const directionOf = (entry: Entry): Direction => (isExpense(entry) ? 'debit' : 'credit');

/** A line whose own entry was deleted stays out of the budget. */
const isOpen = (rows: RowSource, row: BankRow): boolean =>
  OPEN.includes(row.outcome) && (!row.entryId || !!entryOf(rows, row));

/** Finds what could be paired. */
export function candidatesIn(rows: RowSource, around: Surroundings, bills: readonly Bill[]): Candidates {
  /** Each is the payment of a bill, but not of the same one. */
  function payDifferentBills({ entry, payment }: Typed, row: BankRow): boolean {
    if (!payment || row.entryId === entry.id) return false;
    const own = entryOf(rows, row);
    const claim = billClaimOf(rows, row, bills);
    return !!(own && paymentBy(rows, own)) || (!!claim && paymentId(claim.bill, claim.dueOn) !== payment.id);
  }

  /** The user has told it from a charge like this one, such as yesterday's fare, or it names another shop. */
  function isInDoubt(entry: Entry, row: BankRow, rank: number): boolean {
    for (const other of around.rowsNear(entry.date))
      if (other.apartFrom.includes(entry.id) && other.merchantKey === row.merchantKey) return true;
    if (rank !== RANKS.unusual || !isExpense(entry) || !entry.merchant) return false;
    const { key } = readMerchant(entry.merchant);
    return key !== row.merchantKey && !!live(rows, 'bankPayees', payeeId('debit', key))?.sightings.length;
  }

  function candidateOf(typed: Typed, row: BankRow, likeness: Likeness): Candidate | undefined {
    const { entry, money } = typed;
    if (row.apartFrom.includes(entry.id) || !isOpen(rows, row) || payDifferentBills(typed, row))
      return undefined;
    const { verdict, rank, daysApart } = likeness;
    const isDoubtful = verdict === 'same' && row.entryId !== entry.id && isInDoubt(entry, row, rank);
    return {
      verdict: isDoubtful ? 'ask' : verdict,
      rank,
      daysApart,
      entry,
      typed,
      row,
      isTypedLater: money.date > row.date,
    };
  }

  function among(entries: readonly Typed[], row: BankRow): readonly Candidate[] {
    let found: Candidate[] | undefined;
    let real: Money | undefined;
    const { amountCents } = row;
    const mostCents = mostCentsOf(row);
    const spelling = spellingOf(row.merchant);
    for (const typed of entries) {
      if (amountCents > typed.mostCents || mostCents < typed.leastCents) continue;
      const isNamed = agreesWithAny(spelling, typed.spellings);
      if (!isNamed && Math.abs(amountCents - typed.amountCents) > typed.unnamedCents) continue;
      const likeness = compareNamed(typed.money, (real ??= rowMoney(rows, row)), isNamed);
      const candidate = likeness && candidateOf(typed, row, likeness);
      // A bill's payment is listed on its due date too.
      if (!candidate || (typed.payment && found?.some(({ entry }) => entry.id === typed.entry.id))) continue;
      (found ??= []).push(candidate);
    }
    return found ?? NONE;
  }

  return {
    ofEntry(typed) {
      const { entry } = typed;
      const found: Candidate[] = [];
      const { dueOn = entry.date } = typed.money;
      for (const day of dueOn === entry.date ? [dueOn] : [entry.date, dueOn])
        for (const row of around.rowsNear(day))
          if (row.direction === directionOf(entry)) found.push(...among([typed], row));
      return found;
    },
    ofRow(row) {
      if (row.direction === 'credit') return among(around.incomesNear(row.date), row);
      const markedPaid = billClaimOf(rows, row, bills)?.markedPaid;
      const near = around.expensesNear(row.date);
      return among(markedPaid ? near.concat(around.typedOf(markedPaid) ?? []) : near, row);
    },
  };
}
