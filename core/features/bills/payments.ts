import type { CommandContext } from '@/core/basics/commands/command';
import { type Id, nameId } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import { type Day, monthOf } from '@/core/basics/time/day';
import { isDueByWeek } from './dueDates';
import type { Bill, BillPayment } from './records';

export const paymentId = (bill: Bill, dueOn: Day): Id =>
  nameId('bill payment', bill.id, isDueByWeek(bill) ? dueOn : monthOf(dueOn));

/** The due dates of a bill that were paid or skipped. */
export function settledPayments(rows: RowSource, billId: Id): BillPayment[] {
  return rows.where('billPayments', 'billId', billId).filter(({ status }) => status !== 'undone');
}

export const paysABill = (rows: RowSource, transactionId: Id): boolean =>
  rows.where('billPayments', 'transactionId', transactionId).length > 0;

/** Writes a payment and keeps its bill's `lastPaidOn` true. */
export function putPayment(context: CommandContext, payment: BillPayment): void {
  const { billId, paidOn } = payment;
  const paidBefore = context.get('billPayments', payment.id)?.paidOn;
  context.put('billPayments', payment);

  // A deleted bill is kept true as well, in case it is brought back.
  const stored = context.peek('bills', billId);
  if (!stored) return;
  let { lastPaidOn } = stored.row;
  if (paidOn && paidOn >= (lastPaidOn ?? '')) lastPaidOn = paidOn;
  else if (paidBefore && paidBefore === lastPaidOn) {
    const paidDays = settledPayments(context, billId).flatMap((other) => other.paidOn ?? []);
    lastPaidOn = paidDays.sort().at(-1) ?? null;
  }
  if (lastPaidOn === stored.row.lastPaidOn) return;
  context.put('bills', { ...stored.row, lastPaidOn });
  if (stored.deleted) context.remove('bills', billId);
}

function payWith(
  context: CommandContext,
  due: Pick<BillPayment, 'id' | 'billId' | 'dueOn'>,
  transactionId: Id,
): void {
  const paidOn = context.get('transactions', transactionId)?.date ?? null;
  const { id, billId, dueOn } = due;
  putPayment(context, { id, billId, dueOn, status: paidOn ? 'paid' : 'undone', paidOn, transactionId });
}

/** Records that a transaction paid one due date. */
export function recordPayment(context: CommandContext, billId: Id, dueOn: Day, transactionId: Id): void {
  const bill = context.peek('bills', billId)?.row;
  if (bill) payWith(context, { id: paymentId(bill, dueOn), billId, dueOn }, transactionId);
}

/** Keeps a bill's paid state in step with the transaction that paid it. */
export function followTransaction(context: CommandContext, transactionId: Id): void {
  for (const payment of context.where('billPayments', 'transactionId', transactionId)) {
    payWith(context, payment, transactionId);
  }
}

/** The expense that "Mark paid" wrote, as long as no bank charge has joined it. */
export function ownsTransaction(rows: RowSource, { id, transactionId }: BillPayment): boolean {
  const transaction = transactionId === id && rows.peek('transactions', id)?.row;
  return !!transaction && transaction.origin === 'manual' && transaction.bankTxnId === null;
}
