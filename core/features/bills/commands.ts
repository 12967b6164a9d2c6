import { z } from 'zod';
import { type CommandContext, command } from '@/core/basics/commands/command';
import { amountField, dayField, idField, optionalTextField, textField } from '@/core/basics/commands/fields';
import { newTransaction } from '@/core/features/spending/newTransaction';
import { replaceExpense } from '@/core/features/spending/replaceExpense';
import type { Id } from '@/core/basics/ids';
import { isMonthly } from '@/core/features/tabs/roommateBills';
import { followBill } from '@/core/features/tabs/sharedBill';
import { keepChargeApart, matchEntry } from '@/core/features/bank/settle';
import { learnStatementName } from '@/core/features/bank/debits';
import { rowBehind } from '@/core/features/bank/sides';
import { addBill } from './addBill';
import { dueDateIn } from './dueDates';
import { ownsTransaction, paymentId, paysABill, putPayment, recordPayment } from './payments';
import { SPREAD_CHOICES } from './records';
import { retimed, timingFields, timingOf } from './timing';

const details = timingFields.extend({
  name: textField('Give the bill a name.'),
  amountCents: amountField,
  spread: z.enum(SPREAD_CHOICES).optional(),
  matchMerchant: optionalTextField().optional(),
});
/** `withRoommates` carries the change to a roommate bill that shares this one. */
const byId = z.object({ id: idField, withRoommates: z.boolean().optional() });
export const dueDate = z.object({ billId: idField, dueOn: dayField });

/** Another device may have moved the date since this one showed it. */
function dueNamedBy({ billId, dueOn }: z.output<typeof dueDate>, context: CommandContext) {
  const bill = context.need('bills', billId, 'bill');
  const due = dueDateIn(bill, dueOn);
  const id = paymentId(bill, due);
  return { bill, id, dueOn: due, payment: context.get('billPayments', id) };
}

export function payWithExpense(context: CommandContext, due: z.output<typeof dueDate>, expenseId: Id): void {
  const { bill, id, dueOn, payment } = dueNamedBy(due, context);
  const expense = context.need('transactions', expenseId, 'expense');
  if (paysABill(context, expenseId)) return;
  learnStatementName(context, bill, rowBehind(context, expense));
  if (payment?.status !== 'paid') recordPayment(context, bill.id, dueOn, expenseId);
  // Another device marked it paid meanwhile. The typed expense has the real amount.
  else if (ownsTransaction(context, payment)) replaceExpense(context, id, expenseId);
  matchEntry(context, expenseId);
}

export const billCommands = {
  'bill.add': command(
    'Bill',
    details.extend({ id: idField }),
    ({ id, name, amountCents, matchMerchant, spread, ...timing }, context) => {
      addBill(context, { id, name, amountCents, matchMerchant, spread, ...timingOf(timing, context.today) });
    },
  ),

  'bill.edit': command(
    'Edit bill',
    details.partial().extend(byId.shape),
    ({ id, withRoommates, name, amountCents, matchMerchant, spread, ...timing }, context) => {
      const bill = context.need('bills', id, 'bill');
      context.update('bills', id, {
        name,
        amountCents,
        matchMerchant: matchMerchant === '' ? null : matchMerchant,
        spread,
        ...retimed(context, bill, timing),
      });
      if (withRoommates && isMonthly(bill)) followBill(context, id);
    },
  ),

  'bills.choose': command(
    'Bill settings',
    z.object({ spreadsBills: z.boolean(), hasNoBills: z.boolean() }).partial(),
    (choice, context) => context.update('splitSettings', context.userId, choice),
  ),

  'bill.delete': command('Delete bill', byId, ({ id, withRoommates }, context) => {
    if (!context.get('bills', id)) return;
    context.remove('bills', id);
    if (withRoommates) followBill(context, id);
  }),

  'bill.restore': command('Bring back bill', byId, ({ id, withRoommates }, context) => {
    if (!context.peek('bills', id)?.deleted) return;
    context.restore('bills', id);
    if (withRoommates) followBill(context, id, true);
  }),

  /** `notExpenseId` is an expense that the user has said did not pay it. */
  'bill.pay': command('Pay a bill', dueDate.extend({ notExpenseId: idField.optional() }), (args, context) => {
    const { bill, id, dueOn, payment } = dueNamedBy(args, context);
    if (payment?.status === 'paid') return;
    // One that is still there was joined by a bank charge, and outlived an undo.
    if (!context.get('transactions', id)) {
      const expense = { id, amountCents: bill.amountCents, merchant: bill.name, category: 'bills' } as const;
      context.put('transactions', newTransaction(context, expense));
    }
    recordPayment(context, bill.id, dueOn, id);
    keepChargeApart(context, args.notExpenseId, id);
    matchEntry(context, id);
  }),

  'bill.payWithExpense': command('Pay a bill', dueDate.extend({ transactionId: idField }), (args, context) =>
    payWithExpense(context, args, args.transactionId),
  ),

  'bill.skip': command('Skip a bill', dueDate, (args, context) => {
    const { bill, id, dueOn, payment } = dueNamedBy(args, context);
    if (payment?.status === 'paid') return;
    putPayment(context, { id, billId: bill.id, dueOn, status: 'skipped', paidOn: null, transactionId: null });
  }),

  'bill.reopen': command('Mark a bill unpaid', dueDate, (args, context) => {
    const { id, payment } = dueNamedBy(args, context);
    if (!payment) return;
    if (ownsTransaction(context, payment)) context.remove('transactions', id);
    else keepChargeApart(context, payment.transactionId, id);
    putPayment(context, { ...payment, status: 'undone', paidOn: null, transactionId: null });
  }),
};
