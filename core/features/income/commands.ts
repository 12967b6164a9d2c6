import { z } from 'zod';
import { splitColumns } from '@/core/features/buckets/split';
import { splitSchema } from '@/core/features/buckets/splitSchema';
import { command } from '@/core/basics/commands/command';
import { bucketField } from '@/core/features/buckets/bucketField';
import {
  amountField,
  dayField,
  idField,
  optionalTextField,
  refuseFuture,
} from '@/core/basics/commands/fields';
import { MAX_CENTS } from '@/core/basics/money/parseAmount';
import { followIncome } from '@/core/features/tabs/repayments';
import { checkHolding } from '@/core/features/balanceCheck/checks';
import { undoDrift } from '@/core/features/balanceCheck/gap';
import { answerCarry } from '@/core/features/period/commands';
import { matchEntry } from '@/core/features/bank/settle';
import { paydayRows, termsFor } from '@/core/features/period/paydayTerms';
import { addIncome, allocate, setIncomeDeleted } from './allocate';
import { checksOf } from './moved';
import { addNewJob, paycheckColumns, paycheckTerms, rememberTerms } from './paycheckTerms';
import { INCOME_KINDS } from './records';
import { tradeTermsWithTwin } from './twin';

const details = z.object({
  amountCents: amountField,
  date: dayField,
  kind: z.enum(INCOME_KINDS),
  source: optionalTextField(),
  returnedTo: bucketField.nullable().optional(),
  isRepeat: z.boolean().optional(),
  ...paycheckTerms.omit({ newJob: true }).shape,
});

/** `driftCents` is filled in by the device, for income from before a balance check. */
const byId = z.object({ id: idField, driftCents: z.int().min(-MAX_CENTS).max(MAX_CENTS).optional() });

export const incomeCommands = {
  'income.log': command(
    'Income',
    details.extend({
      ...byId.shape,
      split: splitSchema,
      newJob: paycheckTerms.shape.newJob,
      isInBalance: z.boolean().optional(),
      /** For income that a stated balance already holds: whether its shares are still to be moved out of that. */
      stillToMove: z.boolean().optional(),
    }),
    (args, context) => {
      const { id, amountCents, date, kind, source, isRepeat = false, isInBalance = false } = args;
      refuseFuture(date, context);
      const check = checkHolding(context, { date, createdAt: context.at, isInBalance });
      // A starting balance is what there is to spend. A bank's balance may still hold the other shares.
      const isHistory = check && !(args.stillToMove ?? check.standing !== 'start');
      const rows = kind === 'paycheck' && args.held === undefined ? paydayRows(context) : undefined;
      const terms = rows ? { ...args, ...termsFor(rows, args) } : args;
      const added = addIncome(context, {
        ...{ id, amountCents, date, kind, source, isRepeat, isInBalance },
        ...splitColumns(args.split),
        ...paycheckColumns(kind, terms),
        returnedTo: (kind === 'refund' && args.returnedTo) || (isHistory ? 'spend' : null),
      });
      if (!added) return;
      undoDrift(context, args.driftCents);
      addNewJob(context, kind, args);
      rememberTerms(context, kind, terms);
      matchEntry(context, id);
    },
  ),

  'income.edit': command(
    'Edit income',
    details.partial().extend(byId.shape),
    ({ id, driftCents, leftoverChoice, overspendChoice, justThisOnce, ...fields }, context) => {
      const income = context.need('incomes', id, 'income');
      refuseFuture(fields.date, context);
      undoDrift(context, driftCents);
      const { kind = income.kind, date = income.date } = fields;
      // Only a refund picks its bucket. Other income went whole to Spend if a stated balance held it.
      const returnedTo = kind === 'refund' ? fields.returnedTo : income.kind === 'refund' ? null : undefined;
      context.update('incomes', id, { ...fields, returnedTo });
      const edited = context.need('incomes', id, 'income');
      if (kind !== 'refund' && !checkHolding(context, edited))
        context.update('incomes', id, { returnedTo: null });
      allocate(context, id);
      followIncome(context, id);
      matchEntry(context, id);
      if (kind !== 'paycheck' || !(leftoverChoice ?? overspendChoice)) return;
      answerCarry(context, date, { leftoverChoice, overspendChoice });
      rememberTerms(context, kind, { leftoverChoice, overspendChoice, justThisOnce });
    },
  ),

  'income.delete': command(
    'Delete income',
    byId.extend({
      /** The same income, logged twice. That one takes over the checked moves. */ doubleOf:
        idField.optional(),
    }),
    ({ id, doubleOf, driftCents }, context) => {
      // Two devices that each answer must not delete one each.
      if (doubleOf && !context.get('incomes', doubleOf)) return;
      const giveChecks = doubleOf && checksOf(context, id);
      const income = context.get('incomes', id);
      if (income) {
        tradeTermsWithTwin(context, income);
        undoDrift(context, driftCents);
      }
      setIncomeDeleted(context, id, true);
      followIncome(context, id);
      if (giveChecks) giveChecks(doubleOf);
    },
  ),

  'income.restore': command('Bring back income', byId, ({ id, driftCents }, context) => {
    const wasDeleted = context.peek('incomes', id)?.deleted;
    setIncomeDeleted(context, id, false);
    if (wasDeleted) {
      tradeTermsWithTwin(context, context.need('incomes', id, 'income'));
      undoDrift(context, driftCents);
    }
    followIncome(context, id);
  }),
};
