import { z } from 'zod';
import { BUCKETS } from '@/core/features/buckets/buckets';
import { type Split, splitColumns } from '@/core/features/buckets/split';
import { splitSchema } from '@/core/features/buckets/splitSchema';
import { type CommandContext, command } from '@/core/basics/commands/command';
import { amountField, dayField, idField, refuseFuture } from '@/core/basics/commands/fields';
import type { Id } from '@/core/basics/ids';
import { addIncome, allocate, setIncomeDeleted } from '@/core/features/income/allocate';
import { repaymentPlacedFor } from '@/core/features/bank/repaid';
import { matchEntry } from '@/core/features/bank/settle';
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
export function routeRepayment(
  context: CommandContext,
  id: Id,
  destination: Destination,
  split: Split,
): void {
  const routedToBuckets = destination !== 'nowhere';
  context.update('repayments', id, { routedToBuckets });
  setIncomeDeleted(context, id, !routedToBuckets);
  if (!routedToBuckets) return;

  const { amountCents, date, personId } = context.need('repayments', id, 'repayment');
  const source = `${context.need('people', personId, 'person').name} paid you back`;
  const money = {
    amountCents,
    date,
    kind: 'refund',
    returnedTo: destination === 'split' ? null : destination,
  } as const;
  if (addIncome(context, { id, source, ...money, ...splitColumns(split) })) return;
  context.update('incomes', id, money);
  allocate(context, id);
}

export function logRepayment(
  context: CommandContext,
  repayment: Omit<Repayment, 'routedToBuckets' | 'createdAt'>,
  destination: Destination,
  split: Split,
): void {
  context.need('people', repayment.personId, 'person');
  const added = context.insert('repayments', { ...repayment, routedToBuckets: false, createdAt: context.at });
  if (added) routeRepayment(context, repayment.id, destination, split);
}

export const repaymentCommands = {
  'repayment.log': command(
    'Repayment',
    details.extend({ personId: idField }),
    ({ destination, split, ...repayment }, context) => {
      refuseFuture(repayment.date, context);
      // Money that the bank has brought in is in the buckets, so "nowhere" must not stand beside it.
      const placed = destination === 'nowhere' && repaymentPlacedFor(context, repayment);
      logRepayment(context, repayment, placed ? destinationOf(context, placed.id) : destination, split);
      matchEntry(context, repayment.id);
    },
  ),

  'repayment.edit': command(
    'Edit repayment',
    details.partial({ amountCents: true, date: true, destination: true }),
    ({ id, destination, split, ...fields }, context) => {
      context.need('repayments', id, 'repayment');
      refuseFuture(fields.date, context);
      context.update('repayments', id, fields);
      routeRepayment(context, id, destination ?? destinationOf(context, id), split);
      matchEntry(context, id);
    },
  ),

  'repayment.delete': command('Delete repayment', z.object({ id: idField }), ({ id }, context) => {
    if (!context.get('repayments', id)) return;
    context.update('repayments', id, { routedToBuckets: destinationOf(context, id) !== 'nowhere' });
    context.remove('repayments', id);
    setIncomeDeleted(context, id, true);
  }),

  'repayment.restore': command('Bring back repayment', z.object({ id: idField }), ({ id }, context) => {
    if (!context.peek('repayments', id)?.deleted) return;
    context.restore('repayments', id);
    if (context.get('repayments', id)?.routedToBuckets) setIncomeDeleted(context, id, false);
  }),
};
