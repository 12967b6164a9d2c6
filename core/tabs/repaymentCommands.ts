import { z } from 'zod';
import { BUCKETS } from '@/core/buckets/buckets';
import { type Split, splitColumns } from '@/core/buckets/split';
import { splitSchema } from '@/core/buckets/splitSchema';
import { type Budget, command } from '@/core/commands/command';
import { amountField, dayField, idField, refuseFuture } from '@/core/commands/fields';
import type { Id } from '@/core/ids';
import { addIncome, allocate, setIncomeDeleted } from '@/core/income/allocate';
import type { Repayment } from './records';
import { type Destination, destinationOf } from './repayments';

const details = z.object({
  id: idField,
  amountCents: amountField,
  date: dayField,
  destination: z.enum(['nowhere', 'split', ...BUCKETS]),
  /** The percentages that were previewed. An income that exists already keeps its own. */
  split: splitSchema,
});

/** Makes the repayment's income match it. It is a refund, so it never counts as earned. */
function route(budget: Budget, id: Id, destination: Destination, split: Split): void {
  const routedToBuckets = destination !== 'nowhere';
  budget.update('repayments', id, { routedToBuckets });
  setIncomeDeleted(budget, id, !routedToBuckets);
  if (!routedToBuckets) return;

  const { amountCents, date, personId } = budget.need('repayments', id, 'repayment');
  const source = `${budget.need('people', personId, 'person').name} paid you back`;
  const money = {
    amountCents,
    date,
    kind: 'refund',
    returnedTo: destination === 'split' ? null : destination,
  } as const;
  if (addIncome(budget, { id, source, ...money, ...splitColumns(split) })) return;
  budget.update('incomes', id, money);
  allocate(budget, id);
}

export function logRepayment(
  budget: Budget,
  repayment: Omit<Repayment, 'routedToBuckets' | 'createdAt'>,
  destination: Destination,
  split: Split,
): void {
  budget.need('people', repayment.personId, 'person');
  const added = budget.insert('repayments', { ...repayment, routedToBuckets: false, createdAt: budget.at });
  if (added) route(budget, repayment.id, destination, split);
}

export const repaymentCommands = {
  'repayment.log': command(
    'Repayment',
    details.extend({ personId: idField }),
    ({ destination, split, ...repayment }, budget) => {
      refuseFuture(repayment.date, budget);
      logRepayment(budget, repayment, destination, split);
    },
  ),

  'repayment.edit': command(
    'Edit repayment',
    details.partial({ amountCents: true, date: true, destination: true }),
    ({ id, destination, split, ...fields }, budget) => {
      budget.need('repayments', id, 'repayment');
      refuseFuture(fields.date, budget);
      budget.update('repayments', id, fields);
      route(budget, id, destination ?? destinationOf(budget, id), split);
    },
  ),

  'repayment.delete': command('Delete repayment', z.object({ id: idField }), ({ id }, budget) => {
    if (!budget.get('repayments', id)) return;
    budget.update('repayments', id, { routedToBuckets: destinationOf(budget, id) !== 'nowhere' });
    budget.remove('repayments', id);
    setIncomeDeleted(budget, id, true);
  }),

  'repayment.restore': command('Bring back repayment', z.object({ id: idField }), ({ id }, budget) => {
    if (!budget.peek('repayments', id)?.deleted) return;
    budget.restore('repayments', id);
    if (budget.get('repayments', id)?.routedToBuckets) setIncomeDeleted(budget, id, false);
  }),
};
