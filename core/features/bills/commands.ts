import { z } from 'zod';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import { amountField, dayField, idField, optionalTextField, textField } from '@/core/basics/commands/fields';
import { newTransaction } from '@/core/features/spending/newTransaction';
import { replaceExpense } from '@/core/features/spending/replaceExpense';
import { type Day, dayOfMonth, withDayOfMonth } from '@/core/basics/time/day';
import { addBill } from './addBill';
import {
  ownsTransaction,
  paymentId,
  paysABill,
  putPayment,
  recordPayment,
  settledPayments,
} from './payments';
import { type Bill, LAST_DUE_DAY } from './records';
import { dueDateIn, firstDueOn } from './unpaid';

const DUE_DAY = `Pick a day from 1 to ${LAST_DUE_DAY}. If it’s due later, use ${LAST_DUE_DAY}.`;

const details = z.object({
  name: textField('Give the bill a name.'),
  amountCents: amountField,
  recurring: z.boolean(),
  dueDay: z.int(DUE_DAY).min(1, DUE_DAY).max(LAST_DUE_DAY, DUE_DAY).optional(),
  /** A one-off bill's date, in place of `dueDay`. */
  dueOn: dayField.optional(),
  matchMerchant: optionalTextField().optional(),
});
const dueDate = z.object({ billId: idField, dueOn: dayField });

type Schedule = Pick<Bill, 'recurring' | 'dueDay' | 'firstDueOn'>;
type Timing = Pick<z.output<typeof details>, 'recurring' | 'dueDay' | 'dueOn'>;

function scheduleFrom({ recurring, dueDay, dueOn }: Timing, today: Day): Schedule {
  if (!recurring && dueOn) {
    return { recurring, dueDay: Math.min(dayOfMonth(dueOn), LAST_DUE_DAY), firstDueOn: dueOn };
  }
  if (!dueDay) refuse('dueDay', DUE_DAY);
  return { recurring, dueDay, firstDueOn: firstDueOn(dueDay, today) };
}

/** Months that have already come due, or been settled, stay as they were. */
function rescheduled(context: CommandContext, bill: Bill, timing: Partial<Timing>): Partial<Schedule> {
  const { recurring = bill.recurring, dueDay = bill.dueDay, dueOn = bill.firstDueOn } = timing;
  const sameDate = recurring ? dueDay === bill.dueDay : dueOn === bill.firstDueOn;
  if (recurring === bill.recurring && sameDate) return {};

  const hasPayments = settledPayments(context, bill.id).length > 0;
  if (recurring && bill.recurring && (hasPayments || bill.firstDueOn < context.today)) {
    return { dueDay, firstDueOn: withDayOfMonth(bill.firstDueOn, dueDay) };
  }
  if (hasPayments) {
    const field = recurring === bill.recurring ? 'dueOn' : 'recurring';
    refuse(field, 'This bill has been paid or skipped. Undo that first, or add a new bill.');
  }
  return scheduleFrom({ recurring, dueDay, dueOn }, context.today);
}

/** Another device may have moved the date since this one showed it. */
function dueNamedBy({ billId, dueOn }: z.output<typeof dueDate>, context: CommandContext) {
  const bill = context.need('bills', billId, 'bill');
  const due = dueDateIn(bill, dueOn);
  const id = paymentId(billId, due);
  return { bill, id, dueOn: due, payment: context.get('billPayments', id) };
}

export const billCommands = {
  'bill.add': command(
    'Bill',
    details.extend({ id: idField }),
    ({ id, name, amountCents, matchMerchant, ...timing }, context) => {
      addBill(context, { id, name, amountCents, matchMerchant, ...scheduleFrom(timing, context.today) });
    },
  ),

  'bill.edit': command(
    'Edit bill',
    details.partial().extend({ id: idField }),
    ({ id, name, amountCents, matchMerchant, ...timing }, context) => {
      const bill = context.need('bills', id, 'bill');
      context.update('bills', id, {
        name,
        amountCents,
        matchMerchant: matchMerchant === '' ? null : matchMerchant,
        ...rescheduled(context, bill, timing),
      });
    },
  ),

  'bill.delete': command('Delete bill', z.object({ id: idField }), ({ id }, context) =>
    context.remove('bills', id),
  ),

  'bill.restore': command('Bring back bill', z.object({ id: idField }), ({ id }, context) =>
    context.restore('bills', id),
  ),

  'bill.pay': command('Pay a bill', dueDate, (args, context) => {
    const { bill, id, dueOn, payment } = dueNamedBy(args, context);
    if (payment?.status === 'paid') return;
    // One that is still there was joined by a bank charge, and outlived an undo.
    if (!context.get('transactions', id)) {
      const expense = { id, amountCents: bill.amountCents, merchant: bill.name, category: 'bills' } as const;
      context.put('transactions', newTransaction(context, expense));
    }
    recordPayment(context, bill.id, dueOn, id);
  }),

  'bill.payWithExpense': command(
    'Pay a bill',
    dueDate.extend({ transactionId: idField }),
    (args, context) => {
      const { bill, id, dueOn, payment } = dueNamedBy(args, context);
      const expense = context.need('transactions', args.transactionId, 'expense');
      if (paysABill(context, expense.id)) return;
      if (payment?.status !== 'paid') recordPayment(context, bill.id, dueOn, expense.id);
      // Another device marked it paid meanwhile. The typed expense has the real amount.
      else if (ownsTransaction(context, payment)) replaceExpense(context, id, expense.id);
    },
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
    putPayment(context, { ...payment, status: 'undone', paidOn: null, transactionId: null });
  }),
};
