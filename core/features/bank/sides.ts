import type { Bill, BillPayment } from '@/core/features/bills/records';
import type { Income } from '@/core/features/income/records';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Cents } from '@/core/basics/money/formatMoney';
import type { Transaction } from '@/core/features/spending/records';
import type { Day } from '@/core/basics/time/day';
import { readMerchant } from './merchant';
import { live } from './nearby';
import { payeeOf } from './payees';
import { isPaycheck } from './patterns';
import { type BankRow, bankRowId } from './records';
import type { Money } from './sameMoney';

// How each kind of record looks to `compareMoney`.

export type Entry = Transaction | Income;

export const isExpense = (entry: Entry): entry is Transaction => 'merchant' in entry;

/** "Unlogged spending" stands for many purchases, and shrinks by itself as they come in. */
export const isGap = (rows: RowSource, { id }: Pick<Entry, 'id'>): boolean =>
  !!rows.peek('balanceChecks', id);

export const rowBehind = (rows: RowSource, { bankTxnId }: Entry): BankRow | undefined =>
  bankTxnId === null ? undefined : live(rows, 'bankRows', bankRowId(bankTxnId));

export const entryOf = (rows: RowSource, { direction, entryId }: BankRow): Entry | undefined =>
  direction === 'debit' ? live(rows, 'transactions', entryId) : live(rows, 'incomes', entryId);

/** What a joined entry said before it took the bank's amount, unless the user has changed it since. */
export const ownAmount = (entry: Entry, { amountCents, typedCents }: BankRow): Cents =>
  (entry.amountCents === amountCents && typedCents) || entry.amountCents;

export const ownDate = (entry: Entry, { date, typedOn }: BankRow): Day =>
  (entry.date === date && typedOn) || entry.date;

export const paymentBy = (rows: RowSource, entry: Entry): BillPayment | undefined =>
  isExpense(entry) ? rows.where('billPayments', 'transactionId', entry.id)[0] : undefined;

/** Its statement name may have been pasted whole. */
export const billNames = ({ name, matchMerchant }: Bill): string[] =>
  matchMerchant ? [matchMerchant, readMerchant(matchMerchant).name] : [name];

export function billMoney(bill: Bill, dueOn: Day): Money {
  return { kind: 'bill', amountCents: bill.amountCents, date: dueOn, names: billNames(bill) };
}

function payerNames(rows: RowSource, { id, kind, source }: Income): string[] {
  const repayment = kind === 'refund' ? live(rows, 'repayments', id) : undefined;
  const person = repayment && live(rows, 'people', repayment.personId);
  return [person?.name ?? source];
}

/** An entry as the user made it, before it joined `row`. */
export function entryMoney(rows: RowSource, entry: Entry, row?: BankRow): Money {
  const amountCents = row ? ownAmount(entry, row) : entry.amountCents;
  const date = row ? ownDate(entry, row) : entry.date;
  if (!isExpense(entry)) {
    const kind = entry.kind === 'paycheck' ? 'paycheck' : 'income';
    return { kind, amountCents, date, names: payerNames(rows, entry) };
  }
  const payment = paymentBy(rows, entry);
  const bill = payment && live(rows, 'bills', payment.billId);
  if (!bill) return { kind: 'expense', amountCents, date, names: [entry.merchant] };
  return {
    kind: 'bill',
    amountCents,
    date,
    dueOn: payment.dueOn,
    names: [entry.merchant, ...billNames(bill)],
  };
}

export function isPay(rows: RowSource, row: BankRow): boolean {
  const payer = payeeOf(rows, row);
  return !payer.notPaycheck && isPaycheck(row, payer.sightings);
}

export function rowMoney(rows: RowSource, row: BankRow): Money {
  const { direction, amountCents, date, merchant, pending } = row;
  const kind = direction === 'debit' ? 'expense' : isPay(rows, row) ? 'paycheck' : 'income';
  return { kind, amountCents, date, names: [merchant], pending };
}
