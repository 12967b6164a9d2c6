import type { Bucket } from '@/core/features/buckets/buckets';
import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';

/** Where repaid money goes: `nowhere` only records it, and a bucket gets all of it. */
export type Destination = 'nowhere' | 'split' | Bucket;

export function destinationOf(rows: RowSource, repaymentId: Id): Destination {
  const income = rows.peek('incomes', repaymentId);
  return income?.deleted === false ? (income.row.returnedTo ?? 'split') : 'nowhere';
}

/** Keeps a repayment in step when its income is edited, deleted or brought back as income. */
export function followIncome(context: CommandContext, incomeId: Id): void {
  const income = context.get('incomes', incomeId);
  context.update('repayments', incomeId, {
    routedToBuckets: income !== undefined,
    amountCents: income?.amountCents,
    date: income?.date,
  });
}
