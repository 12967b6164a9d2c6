import { paymentId } from '@/core/features/bills/payments';
import type { Bill } from '@/core/features/bills/records';
import { dueDatesBetween } from '@/core/features/bills/dueDates';
import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Transaction } from '@/core/features/spending/records';
import { compareText } from '@/core/basics/text/compareText';
import { addMonths, type Day, daysBetween } from '@/core/basics/time/day';
import { namesMerchant } from './merchant';
import { isWithinPercent } from './patterns';
import type { BankRow } from './records';
import { isTyped, JOIN_DAYS } from './twins';

export const BILL_PERCENT = 5;

/** A charge any further ahead is more likely the month before's. */
export const MOST_DAYS_EARLY = 16;
const MOST_DAYS_FROM_MARKING = 20;

type Charge = Pick<BankRow, 'merchantKey' | 'amountCents'>;

export const namesBill = (bill: Bill, { merchantKey }: Charge): boolean =>
  namesMerchant(bill.matchMerchant ?? bill.name, merchantKey);

export const isChargeFor = (bill: Bill, charge: Charge): boolean =>
  isWithinPercent(charge.amountCents, bill.amountCents, BILL_PERCENT) && namesBill(bill, charge);

export interface BillMatch {
  billId: Id;
  dueOn: Day;
  /** The expense with which the user has already marked it paid. */
  markedPaid?: Transaction;
}

function matchesOf(context: CommandContext, bill: Bill, row: BankRow): BillMatch[] {
  const isNamed = isChargeFor(bill, row);
  if (!isNamed && bill.amountCents !== row.amountCents) return [];
  const dueDates = dueDatesBetween(
    bill,
    addMonths(row.date, bill.recurring ? -2 : -12),
    addMonths(row.date, 1),
  );
  return dueDates.flatMap((dueOn): BillMatch[] => {
    const daysEarly = daysBetween(row.date, dueOn);
    if (isNamed ? daysEarly > MOST_DAYS_EARLY : Math.abs(daysEarly) > JOIN_DAYS) return [];
    const payment = context.get('billPayments', paymentId(bill, dueOn));
    if (payment?.status !== 'paid') return isNamed ? [{ billId: bill.id, dueOn }] : [];
    const markedPaid = payment.transactionId ? context.get('transactions', payment.transactionId) : undefined;
    const isSamePayment =
      markedPaid &&
      isTyped(markedPaid) &&
      Math.abs(daysBetween(markedPaid.date, row.date)) <= MOST_DAYS_FROM_MARKING;
    return isSamePayment ? [{ billId: bill.id, dueOn, markedPaid }] : [];
  });
}

/** The due date that a debit pays: of the bill closest in amount, the one closest in time. */
export function matchBill(
  context: CommandContext,
  row: BankRow,
  billIds: readonly Id[],
): BillMatch | undefined {
  const centsOff = ({ billId }: BillMatch): number =>
    Math.abs(context.get('bills', billId)!.amountCents - row.amountCents);
  const daysOff = ({ dueOn }: BillMatch): number => Math.abs(daysBetween(dueOn, row.date));
  return billIds
    .flatMap((id) => context.get('bills', id) ?? [])
    .flatMap((bill) => matchesOf(context, bill, row))
    .sort(
      (a, b) => centsOff(a) - centsOff(b) || daysOff(a) - daysOff(b) || compareText(a.billId, b.billId),
    )[0];
}
