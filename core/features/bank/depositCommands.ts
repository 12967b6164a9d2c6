import { z } from 'zod';
import { splitColumns } from '@/core/features/buckets/split';
import { splitSchema } from '@/core/features/buckets/splitSchema';
import { type CommandContext, command, refuse } from '@/core/basics/commands/command';
import { bucketField } from '@/core/features/buckets/bucketField';
import { idField } from '@/core/basics/commands/fields';
import { type Id, nameId } from '@/core/basics/ids';
import { INCOME_KINDS } from '@/core/features/income/records';
import { addNewJob, paycheckColumns, paycheckTerms } from '@/core/features/income/paycheckTerms';
import { logRepayment, routeRepayment } from '@/core/features/tabs/repaymentCommands';
import { putIncome } from './deposits';
import { loggedFor } from './doubles';
import { updatePayee } from './payees';
import type { BankRow } from './records';
import { repaymentLoggedFor } from './repaid';
import { join, keepApart, matchEntry, release } from './settle';

const byId = z.object({ id: idField });

/** Undefined once it has been answered, perhaps on another device. The first answer stands. */
function waitingDeposit(context: CommandContext, id: Id): BankRow | undefined {
  const row = context.need('bankRows', id, 'deposit');
  return row.outcome === 'waiting' ? row : undefined;
}

/** The user has just been asked whether it is an income that they logged. */
function standAlone(context: CommandContext, row: BankRow, place: () => Id): Id {
  for (const income of loggedFor(context, row)) keepApart(context, row.id, income.id);
  const entryId = place();
  context.update('bankRows', row.id, { outcome: 'imported', entryId, question: null });
  return entryId;
}

export const depositCommands = {
  /** A refund goes back to Spend whole. Anything else is split. */
  'bank.placeDeposit': command(
    'Split a deposit',
    byId.extend({ kind: z.enum(INCOME_KINDS), split: splitSchema, ...paycheckTerms.shape }),
    ({ id, kind, split, ...terms }, context) => {
      const row = waitingDeposit(context, id);
      if (!row) return;
      const isPay = kind === 'paycheck';
      const entryId = standAlone(context, row, () =>
        putIncome(context, row, {
          kind,
          status: 'split',
          ...splitColumns(split),
          returnedTo: kind === 'refund' ? 'spend' : null,
          ...paycheckColumns(kind, terms),
        }),
      );
      addNewJob(context, kind, terms);
      if (isPay) updatePayee(context, row, { notPaycheck: false });
      matchEntry(context, entryId);
    },
  ),

  'bank.notPaycheck': command('Not a paycheck', byId, ({ id }, context) => {
    const row = waitingDeposit(context, id);
    if (!row) return;
    release(context, row);
    updatePayee(context, row, { notPaycheck: true });
  }),

  'bank.joinDeposit': command(
    'Join a deposit',
    byId.extend({ incomeId: idField.optional() }),
    ({ id, incomeId }, context) => {
      const row = waitingDeposit(context, id);
      if (!row) return;
      const typed = loggedFor(context, row).find((income) => income.id === (incomeId ?? income.id));
      join(context, id, typed?.id ?? refuse(null, 'That income was changed or deleted.'));
    },
  ),

  'bank.placeRepayment': command(
    'Repayment',
    byId.extend({ personId: idField, bucket: bucketField, split: splitSchema }),
    ({ id, personId, bucket, split }, context) => {
      const row = waitingDeposit(context, id);
      if (!row) return;
      updatePayee(context, row, { notPaycheck: true });
      const logged = repaymentLoggedFor(context, row, personId);
      if (logged) {
        if (!logged.routedToBuckets) routeRepayment(context, logged.id, bucket, split);
        return join(context, id, logged.id);
      }
      standAlone(context, row, () => {
        release(context, row);
        // Named by the moment too, since a deposit that was separated can be placed again.
        const repaymentId = nameId('bank repayment', id, context.at);
        const { amountCents, date, bankTxnId } = row;
        logRepayment(context, { id: repaymentId, personId, amountCents, date }, bucket, split);
        context.update('incomes', repaymentId, { bankTxnId });
        return repaymentId;
      });
    },
  ),

  'bank.leaveOut': command('Leave out a deposit', byId.extend({ leftOut: z.boolean() }), (args, context) => {
    const row = context.need('bankRows', args.id, 'deposit');
    if (row.outcome !== (args.leftOut ? 'waiting' : 'left_out')) return;
    release(context, row);
    if (args.leftOut) context.update('bankRows', row.id, { outcome: 'left_out', question: null });
  }),
};
