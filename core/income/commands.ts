import { z } from 'zod';
import { splitColumns } from '@/core/buckets/split';
import { splitSchema } from '@/core/buckets/splitSchema';
import { command } from '@/core/commands/command';
import {
  amountField,
  bucketField,
  dayField,
  idField,
  optionalTextField,
  refuseFuture,
} from '@/core/commands/fields';
import { carryAnswerFields, rememberCarryAnswer } from '@/core/period/commands';
import { followIncome } from '@/core/tabs/repayments';
import { addIncome, allocate, allocationId, setIncomeDeleted } from './allocate';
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
    ({ split, returnedTo, leftoverChoice, overspendChoice, ...income }, budget) => {
      refuseFuture(income.date, budget);
      const answer = income.kind === 'paycheck' ? { leftoverChoice, overspendChoice } : {};
      const added = addIncome(budget, {
        ...income,
        ...splitColumns(split),
        returnedTo: (income.kind === 'refund' && returnedTo) || null,
        leftoverChoice: answer.leftoverChoice ?? null,
        overspendChoice: answer.overspendChoice ?? null,
      });
      if (added) rememberCarryAnswer(budget, answer);
    },
  ),

  'income.edit': command(
    'Edit income',
    details.partial().extend({ id: idField }),
    ({ id, ...fields }, budget) => {
      const income = budget.need('incomes', id, 'income');
      refuseFuture(fields.date, budget);
      const isRefund = (fields.kind ?? income.kind) === 'refund';
      budget.update('incomes', id, isRefund ? fields : { ...fields, returnedTo: null });
      allocate(budget, id);
      followIncome(budget, id);
    },
  ),

  'income.delete': command('Delete income', z.object({ id: idField }), ({ id }, budget) => {
    setIncomeDeleted(budget, id, true);
    followIncome(budget, id);
  }),

  'income.restore': command('Bring back income', z.object({ id: idField }), ({ id }, budget) => {
    setIncomeDeleted(budget, id, false);
    followIncome(budget, id);
  }),

  'move.check': command(
    'Check off a move',
    z.object({ incomeId: idField, bucket: bucketField, moved: z.boolean() }),
    ({ incomeId, bucket, moved }, budget) => {
      const allocation = budget.need('allocations', allocationId(incomeId, bucket), 'income');
      // When two devices check the same box, the earlier check counts, whichever synced first.
      if (moved && allocation.movedOn && allocation.movedOn <= budget.today) return;
      budget.update('allocations', allocation.id, {
        moved,
        movedAt: moved ? budget.at : null,
        movedOn: moved ? budget.today : null,
      });
    },
  ),
};
