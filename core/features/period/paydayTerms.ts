import type { CommandContext } from '@/core/basics/commands/command';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { ledgerOf } from '@/core/basics/ledger/rowStore';
import type { Change, Field, TableName } from '@/core/basics/ledger/tables';
import { INTERVALS } from '@/core/basics/time/repeat';
import { startingBalanceId } from '@/core/features/buckets/startingBalance';
import type { PaycheckTerms } from '@/core/features/income/paycheckTerms';
import { JOB_STATUSES } from '@/core/features/jobs/records';
import { assumedAnswer, heldFor, type NewPaycheck } from './carryPreview';
import { MOST_HELD } from './commands';

/** What a paycheck keeps from the figure as it stood: the bill money, and the answer that needs no asking. */
export function termsFor(ledger: Ledger, paycheck: PaycheckTerms & NewPaycheck): PaycheckTerms {
  const isAnswered = paycheck.leftoverChoice ?? paycheck.overspendChoice;
  return {
    ...(!isAnswered && assumedAnswer(ledger, paycheck)),
    held: heldFor(ledger, paycheck)?.slice(0, MOST_HELD) ?? null,
  };
}

/**
 * The rows that `termsFor` reads, for a paycheck that comes with no terms, as sample data and API callers send it.
 * With no bills and one job there is nothing to work out, and no history is read.
 */
export function paydayRows(context: CommandContext): Ledger | undefined {
  const having = <Table extends TableName>(
    table: Table,
    field: Field<Table>,
    values: readonly string[],
  ): Change[] =>
    values.flatMap((value) =>
      context.where(table, field, value).map((row) => ({ table, row, deleted: false })),
    );
  const plan = [...having('bills', 'every', INTERVALS), ...having('jobs', 'status', JOB_STATUSES)];
  const setting = context.peek('splitSettings', context.userId);
  if (plan.length === 0 && setting?.row.payFrequency !== 'varies') return undefined;
  return ledgerOf([
    ...plan,
    ...[setting, context.peek('transfers', startingBalanceId('spend'))].flatMap((change) => change ?? []),
    ...having('billPayments', 'status', ['paid', 'skipped']),
    ...having('incomes', 'status', ['split']),
    ...having('balanceChecks', 'standing', ['start', 'recent']),
  ]);
}
