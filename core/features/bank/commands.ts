import { z } from 'zod';
import { paymentId, paysABill } from '@/core/features/bills/payments';
import { command, refuse } from '@/core/basics/commands/command';
import { amountField, dayField, idField } from '@/core/basics/commands/fields';
import { billsOf } from './billMatch';
import { learnStatementName, payBillWith } from './debits';
import { depositCommands } from './depositCommands';
import { doubleOf } from './doubles';
import { answerSubscription } from './keep';
import { carryLeftover, makeMove, moveMadeBy } from './madeMoves';
import { live } from './nearby';
import { updatePayee } from './payees';
import { MOST_IDS, SUBSCRIPTION_STATES, TREATMENTS } from './records';
import { join, keepApart, matchEntry, matchRows, release, separate } from './settle';
import { paymentBy } from './sides';
import { asTransfer, setAside, undoTransfer } from './transfers';

const byId = z.object({ id: idField });
const ids = z.array(idField).max(MOST_IDS);

export const bankCommands = {
  ...depositCommands,

  /** `sameAs` is the bank row that the entry repeats, or null to keep it apart from all that look like it. */
  'bank.answerDouble': command(
    'Counted twice?',
    byId.extend({ sameAs: idField.nullable() }),
    ({ id, sameAs }, context) => {
      const double = doubleOf(context, id);
      if (!double) return;
      const same = double.rows.find((row) => row.id === sameAs);
      if (same) {
        const payment = paymentBy(context, double.typed);
        learnStatementName(context, payment && live(context, 'bills', payment.billId), same);
        if (same.outcome === 'joined') release(context, same);
        join(context, same.id, id);
        if (same.outcome === 'joined') matchEntry(context, same.entryId!);
      } else if (sameAs === null) for (const row of double.rows) keepApart(context, row.id, id);
      for (const row of double.rows.filter(({ question }) => question === 'double')) {
        context.update('bankRows', row.id, { question: null });
        // It is flagged again if another entry looks like it.
        if (row !== same) matchRows(context, [row.id]);
      }
    },
  ),

  /** `billIds` are the bills that the charge might pay instead. */
  'bank.separate': command(
    'Separate a bank entry',
    byId.extend({ billIds: ids.optional() }),
    ({ id, billIds = [] }, context) => {
      const row = context.need('bankRows', id, 'bank entry');
      if (row.outcome === 'replaced')
        refuse(null, 'Your bank just updated that charge. Open it and try again.');
      if (row.outcome !== 'joined') return;
      separate(context, row, billsOf(context, billIds));
      matchEntry(context, row.entryId!);
    },
  ),

  /** Whether a charge paid a bill: at its price from now on, at this price once, or not at all. */
  'bank.answerBill': command(
    'Was this a bill?',
    byId.extend({ billId: idField, dueOn: dayField, answer: z.enum(['new_price', 'paid', 'no']) }),
    ({ id, billId, dueOn, answer }, context) => {
      const row = context.need('bankRows', id, 'charge');
      const bill = context.need('bills', billId, 'bill');
      if (answer === 'no') return keepApart(context, id, paymentId(bill, dueOn));
      const isPaid = context.get('billPayments', paymentId(bill, dueOn))?.status === 'paid';
      if (isPaid || !live(context, 'transactions', row.entryId) || paysABill(context, row.entryId!)) return;
      if (answer === 'new_price') context.update('bills', billId, { amountCents: row.amountCents });
      learnStatementName(context, bill, row);
      payBillWith(context, row, bill, dueOn);
      context.update('bankRows', id, { question: null });
    },
  ),

  /** The answer holds for the payee's later transfers too, unless this one carried a payday's leftover. */
  'bank.answerTransfer': command(
    'What was this transfer?',
    z.object({ rowIds: ids, treatAs: z.enum(TREATMENTS), leftoverCents: amountField.optional() }),
    ({ rowIds, treatAs, leftoverCents = 0 }, context) => {
      for (const id of rowIds) {
        const row = context.get('bankRows', id);
        if (row?.direction !== 'debit' || !['transfer', 'imported'].includes(row.outcome)) continue;
        if (leftoverCents === 0) updatePayee(context, row, { treatAs });
        if (row.outcome === 'transfer') undoTransfer(context, { ...row, partnerId: null });
        context.update('bankRows', id, { question: null, partnerId: row.partnerId });
        const amountCents = row.amountCents - leftoverCents;
        const move =
          treatAs !== 'spending' && moveMadeBy(context, { ...asTransfer(context, row), amountCents });
        if (leftoverCents > 0) carryLeftover(context, row, leftoverCents, move || undefined);
        if (move) makeMove(context, row, move);
        else if (treatAs !== 'spending') setAside(context, row, treatAs);
        else if (row.outcome === 'transfer') {
          release(context, row);
          matchRows(context, [id]);
        }
      }
    },
  ),

  'bank.answerSubscription': command(
    'Found subscription',
    // `billId` is a bill that the user typed for it, or null when they say that they have none.
    byId.extend({ state: z.enum(SUBSCRIPTION_STATES), billId: idField.nullable().optional() }),
    ({ id, state, billId }, context) =>
      answerSubscription(context, context.need('detectedSubscriptions', id, 'subscription'), state, billId),
  ),
};
