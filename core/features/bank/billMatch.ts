import { paymentId } from '@/core/features/bills/payments';
import type { Bill } from '@/core/features/bills/records';
import { dueDatesBetween } from '@/core/features/bills/dueDates';
import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Transaction } from '@/core/features/spending/records';
import { compareText } from '@/core/basics/text/compareText';
import { addDays, type Day } from '@/core/basics/time/day';
import { namesAgree } from './names';
import { live } from './nearby';
import { isWithinPercent } from './patterns';
import type { BankRow } from './records';
import {
  bestFirst,
  BILL_PERCENT,
  compareMoney,
  type Likeness,
  MOST_DAYS_EARLY,
  MOST_DAYS_LATE,
  RANKS,
} from './sameMoney';
import { billMoney, billNames, rowMoney } from './sides';

export interface BillClaim extends Likeness {
  bill: Bill;
  dueOn: Day;
  /** The expense with which the user has already marked it paid. */
  markedPaid?: Transaction;
}

export const billsOf = (rows: RowSource, ids: readonly Id[]): Bill[] =>
  ids.flatMap((id) => live(rows, 'bills', id) ?? []);

function claimsOn(rows: RowSource, bill: Bill, row: BankRow): BillClaim[] {
  const dueDates = dueDatesBetween(
    bill,
    addDays(row.date, -MOST_DAYS_LATE),
    addDays(row.date, MOST_DAYS_EARLY),
  );
  return dueDates.flatMap((dueOn): BillClaim[] => {
    const likeness = compareMoney(billMoney(bill, dueOn), rowMoney(rows, row));
    if (likeness?.verdict !== 'same' || likeness.rank > RANKS.near) return [];
    const id = paymentId(bill, dueOn);
    const payment = live(rows, 'billPayments', id);
    if (row.apartFrom.includes(id)) return [];
    if (payment?.status !== 'paid') return [{ ...likeness, bill, dueOn }];
    const markedPaid = live(rows, 'transactions', payment.transactionId);
    const isFree = markedPaid?.bankTxnId === null && !row.apartFrom.includes(markedPaid.id);
    return isFree ? [{ ...likeness, bill, dueOn, markedPaid }] : [];
  });
}

/** The due date that a debit names and pays: of the bill closest in amount, the one closest in time. */
export function billClaimOf(rows: RowSource, row: BankRow, bills: readonly Bill[]): BillClaim | undefined {
  if (row.direction !== 'debit') return undefined;
  let claims: BillClaim[] | undefined;
  for (const bill of bills) {
    if (!isWithinPercent(row.amountCents, bill.amountCents, BILL_PERCENT)) continue;
    if (billNames(bill).some((name) => namesAgree(name, row.merchant)))
      claims = claimsOn(rows, bill, row).concat(claims ?? []);
  }
  const centsOff = ({ bill }: BillClaim): number => Math.abs(bill.amountCents - row.amountCents);
  return claims?.sort(
    (a, b) => centsOff(a) - centsOff(b) || bestFirst(a, b) || compareText(a.bill.id, b.bill.id),
  )[0];
}
