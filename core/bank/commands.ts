import { z } from 'zod';
import { followTransaction } from '@/core/bills/payments';
import { splitColumns } from '@/core/buckets/split';
import { splitSchema } from '@/core/buckets/splitSchema';
import { type Budget, command, refuse } from '@/core/commands/command';
import { bucketField, idField } from '@/core/commands/fields';
import { type Id, nameId } from '@/core/ids';
import { INCOME_KINDS } from '@/core/income/records';
import { carryAnswerFields } from '@/core/period/commands';
import { logRepayment } from '@/core/tabs/repaymentCommands';
import { addExpense, joinDebit, unjoinExpense } from './debits';
import { joinDeposit, putIncome, withdrawDeposit } from './deposits';
import { type Double, doublesOf, loggedFor } from './doubles';
import { type BankRow, payeeId, SUBSCRIPTION_STATES } from './records';
import { billNextCharge } from './subscriptions';

const byId = z.object({ id: idField });

/** Undefined once it has been answered, perhaps on another device. The first answer stands. */
function waitingDeposit(budget: Budget, id: Id): BankRow | undefined {
  const row = budget.need('bankRows', id, 'deposit');
  return row.outcome === 'waiting' ? row : undefined;
}

function markPayer(budget: Budget, row: BankRow, notPaycheck: boolean): void {
  budget.update('bankPayees', payeeId('credit', row.merchantKey), { notPaycheck });
}

function countOnce(budget: Budget, { typed, row }: Double): void {
  if (!('merchant' in typed)) return joinDeposit(budget, row, typed);
  // Typed late, it would otherwise move the charge into a later pay period.
  budget.update('transactions', typed.id, { date: row.date });
  followTransaction(budget, joinDebit(budget, row, typed));
}

export const bankCommands = {
  /** A refund goes back to Spend whole. Anything else is split. */
  'bank.placeDeposit': command(
    'Split a deposit',
    byId.extend({ kind: z.enum(INCOME_KINDS), split: splitSchema, ...carryAnswerFields }),
    ({ id, kind, split, leftoverChoice, overspendChoice }, budget) => {
      const row = waitingDeposit(budget, id);
      if (!row) return;
      const isPay = kind === 'paycheck';
      const entryId = putIncome(budget, row, {
        kind,
        status: 'split',
        ...splitColumns(split),
        returnedTo: kind === 'refund' ? 'spend' : null,
        leftoverChoice: (isPay && leftoverChoice) || null,
        overspendChoice: (isPay && overspendChoice) || null,
      });
      // Home has already asked whether it is the income that the user logged.
      budget.update('bankRows', id, { outcome: loggedFor(budget, row) ? 'separated' : 'imported', entryId });
      if (isPay) markPayer(budget, row, false);
    },
  ),

  'bank.notPaycheck': command('Not a paycheck', byId, ({ id }, budget) => {
    const row = waitingDeposit(budget, id);
    if (!row) return;
    withdrawDeposit(budget, row);
    budget.update('bankRows', id, { entryId: null });
    markPayer(budget, row, true);
  }),

  'bank.joinDeposit': command('Join a deposit', byId, ({ id }, budget) => {
    const row = waitingDeposit(budget, id);
    if (!row) return;
    const typed = loggedFor(budget, row) ?? refuse(null, 'That income was changed or deleted.');
    joinDeposit(budget, row, typed);
  }),

  'bank.placeRepayment': command(
    'Repayment',
    byId.extend({ personId: idField, bucket: bucketField, split: splitSchema }),
    ({ id, personId, bucket, split }, budget) => {
      const row = waitingDeposit(budget, id);
      if (!row) return;
      // Named by the moment too, since a deposit that was separated can be placed again.
      const repayment = {
        id: nameId('bank repayment', id, budget.at),
        personId,
        amountCents: row.amountCents,
        date: row.date,
      };
      logRepayment(budget, repayment, bucket, split);
      joinDeposit(budget, row, budget.need('incomes', repayment.id, 'repayment'));
    },
  ),

  /** `sameAs` is the bank row that the entry repeats, or null to keep it apart from all that look like it. */
  'bank.answerDouble': command(
    'Counted twice?',
    byId.extend({ sameAs: idField.nullable() }),
    ({ id, sameAs }, budget) => {
      for (const double of doublesOf(budget, id)) {
        if (sameAs === null) budget.update('bankRows', double.row.id, { outcome: 'separated' });
        else if (sameAs === double.row.id) countOnce(budget, double);
      }
    },
  ),

  'bank.leaveOut': command('Leave out a deposit', byId.extend({ leftOut: z.boolean() }), (args, budget) => {
    const row = budget.need('bankRows', args.id, 'deposit');
    if (row.outcome !== (args.leftOut ? 'waiting' : 'left_out')) return;
    withdrawDeposit(budget, row);
    budget.update('bankRows', row.id, { outcome: args.leftOut ? 'left_out' : 'waiting', entryId: null });
  }),

  'bank.separate': command('Separate a bank entry', byId, ({ id }, budget) => {
    const row = budget.need('bankRows', id, 'bank entry');
    if (row.outcome === 'replaced')
      refuse(null, 'Your bank just updated that charge. Open it and try again.');
    if (row.outcome !== 'joined') return;
    if (row.direction === 'debit') {
      unjoinExpense(budget, row);
      addExpense(budget, row, 'separated');
    } else {
      withdrawDeposit(budget, row);
      budget.update('bankRows', id, { outcome: 'waiting', entryId: null });
    }
  }),

  'bank.answerSubscription': command(
    'Found subscription',
    byId.extend({ state: z.enum(SUBSCRIPTION_STATES) }),
    ({ id, state }, budget) => {
      const subscription = budget.need('detectedSubscriptions', id, 'subscription');
      const { merchant, billId } = subscription;
      if (subscription.state === state) return;
      if (billId) budget.remove('bills', billId);
      budget.update('detectedSubscriptions', id, { state, billId: null });
      if (state === 'kept') billNextCharge(budget, subscription, { name: merchant, matchMerchant: merchant });
    },
  ),
};
