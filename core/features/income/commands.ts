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
import { carryAnswerFields, rememberCarryAnswer } from '@/core/features/period/commands';
import { followIncome } from '@/core/features/tabs/repayments';
import { addIncome, allocate, setIncomeDeleted } from './allocate';
import { INCOME_KINDS } from './records';

const details = z.object({
  amountCents: amountField,
  date: dayField,
  kind: z.enum(INCOME_KINDS),
  source: optionalTextField(),
  returnedTo: bucketField.nullable().optional(),
});

export const incomeCommands = {
  'income.log': command(
    'Income',
    details.extend({ id: idField, split: splitSchema, ...carryAnswerFields }),
    ({ split, returnedTo, leftoverChoice, overspendChoice, ...income }, context) => {
      refuseFuture(income.date, context);
      const answer = income.kind === 'paycheck' ? { leftoverChoice, overspendChoice } : {};
      const added = addIncome(context, {
        ...income,
        ...splitColumns(split),
        returnedTo: (income.kind === 'refund' && returnedTo) || null,
        leftoverChoice: answer.leftoverChoice ?? null,
        overspendChoice: answer.overspendChoice ?? null,
      });
      if (added) rememberCarryAnswer(context, answer);
    },
  ),

  'income.edit': command(
    'Edit income',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, context) => {
      const income = context.need('incomes', id, 'income');
      refuseFuture(fields.date, context);
      const isRefund = (fields.kind ?? income.kind) === 'refund';
      context.update('incomes', id, isRefund ? fields : { ...fields, returnedTo: null });
      allocate(context, id);
      followIncome(context, id);
    },
  ),

  'income.delete': command('Delete income', z.object({ id: idField }), ({ id }, context) => {
    setIncomeDeleted(context, id, true);
    followIncome(context, id);
  }),

  'income.restore': command('Bring back income', z.object({ id: idField }), ({ id }, context) => {
    setIncomeDeleted(context, id, false);
    followIncome(context, id);
  }),
};
