import { z } from 'zod';
import { followTransaction } from '@/core/features/bills/payments';
import { splitColumns } from '@/core/features/buckets/split';
import { splitSchema } from '@/core/features/buckets/splitSchema';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import { bucketField } from '@/core/features/buckets/bucketField';
import { idField } from '@/core/basics/commands/fields';
import { type Id, nameId } from '@/core/basics/ids';
import { INCOME_KINDS } from '@/core/features/income/records';
import { logRepayment } from '@/core/features/tabs/repaymentCommands';
import { paycheckColumns, paycheckTerms } from '@/core/features/income/paycheckTerms';
import { addExpense, joinDebit, unjoinExpense } from './debits';
import { joinDeposit, putIncome, withdrawDeposit } from './deposits';
import { type Double, doublesOf, loggedFor } from './doubles';
import { type BankRow, payeeId, SUBSCRIPTION_STATES } from './records';
import { billNextCharge } from './subscriptions';

const byId = z.object({ id: idField });

/** Undefined once it has been answered, perhaps on another device. The first answer stands. */
function waitingDeposit(context: CommandContext, id: Id): BankRow | undefined {
  const row = context.need('bankRows', id, 'deposit');
  return row.outcome === 'waiting' ? row : undefined;
}

function markPayer(context: CommandContext, row: BankRow, notPaycheck: boolean): void {
  context.update('bankPayees', payeeId('credit', row.merchantKey), { notPaycheck });
}

function countOnce(context: CommandContext, { typed, row }: Double): void {
  if (!('merchant' in typed)) return joinDeposit(context, row, typed);
  // Typed late, it would otherwise move the charge into a later pay period.
  context.update('transactions', typed.id, { date: row.date });
  followTransaction(context, joinDebit(context, row, typed));
}

export const bankCommands = {
  /** A refund goes back to Spend whole. Anything else is split. */
  'bank.placeDeposit': command(
    'Split a deposit',
    byId.extend({ kind: z.enum(INCOME_KINDS), split: splitSchema, ...paycheckTerms.shape }),
    ({ id, kind, split, ...terms }, context) => {
      const row = waitingDeposit(context, id);
      if (!row) return;
      const isPay = kind === 'paycheck';
      const entryId = putIncome(context, row, {
        kind,
        status: 'split',
        ...splitColumns(split),
        returnedTo: kind === 'refund' ? 'spend' : null,
        ...paycheckColumns(kind, terms),
      });
      // Home has already asked whether it is the income that the user logged.
      context.update('bankRows', id, {
        outcome: loggedFor(context, row) ? 'separated' : 'imported',
        entryId,
      });
      if (isPay) markPayer(context, row, false);
    },
  ),

  'bank.notPaycheck': command('Not a paycheck', byId, ({ id }, context) => {
    const row = waitingDeposit(context, id);
    if (!row) return;
    withdrawDeposit(context, row);
    context.update('bankRows', id, { entryId: null });
    markPayer(context, row, true);
  }),

  'bank.joinDeposit': command('Join a deposit', byId, ({ id }, context) => {
    const row = waitingDeposit(context, id);
    if (!row) return;
    const typed = loggedFor(context, row) ?? refuse(null, 'That income was changed or deleted.');
    joinDeposit(context, row, typed);
  }),

  'bank.placeRepayment': command(
    'Repayment',
    byId.extend({ personId: idField, bucket: bucketField, split: splitSchema }),
    ({ id, personId, bucket, split }, context) => {
      const row = waitingDeposit(context, id);
      if (!row) return;
      // Named by the moment too, since a deposit that was separated can be placed again.
      const repayment = {
        id: nameId('bank repayment', id, context.at),
        personId,
        amountCents: row.amountCents,
        date: row.date,
      };
      logRepayment(context, repayment, bucket, split);
      joinDeposit(context, row, context.need('incomes', repayment.id, 'repayment'));
    },
  ),

  /** `sameAs` is the bank row that the entry repeats, or null to keep it apart from all that look like it. */
  'bank.answerDouble': command(
    'Counted twice?',
    byId.extend({ sameAs: idField.nullable() }),
    ({ id, sameAs }, context) => {
      for (const double of doublesOf(context, id)) {
        if (sameAs === null) context.update('bankRows', double.row.id, { outcome: 'separated' });
        else if (sameAs === double.row.id) countOnce(context, double);
      }
    },
  ),

  'bank.leaveOut': command('Leave out a deposit', byId.extend({ leftOut: z.boolean() }), (args, context) => {
    const row = context.need('bankRows', args.id, 'deposit');
    if (row.outcome !== (args.leftOut ? 'waiting' : 'left_out')) return;
    withdrawDeposit(context, row);
    context.update('bankRows', row.id, { outcome: args.leftOut ? 'left_out' : 'waiting', entryId: null });
  }),

  'bank.separate': command('Separate a bank entry', byId, ({ id }, context) => {
    const row = context.need('bankRows', id, 'bank entry');
    if (row.outcome === 'replaced')
      refuse(null, 'Your bank just updated that charge. Open it and try again.');
    if (row.outcome !== 'joined') return;
    if (row.direction === 'debit') {
      unjoinExpense(context, row);
      addExpense(context, row, 'separated');
    } else {
      withdrawDeposit(context, row);
      context.update('bankRows', id, { outcome: 'waiting', entryId: null });
    }
  }),

  'bank.answerSubscription': command(
    'Found subscription',
    byId.extend({ state: z.enum(SUBSCRIPTION_STATES) }),
    ({ id, state }, context) => {
      const subscription = context.need('detectedSubscriptions', id, 'subscription');
      const { merchant, billId } = subscription;
      if (subscription.state === state) return;
      if (billId) context.remove('bills', billId);
      context.update('detectedSubscriptions', id, { state, billId: null });
      if (state === 'kept')
        billNextCharge(context, subscription, { name: merchant, matchMerchant: merchant });
    },
  ),
};
