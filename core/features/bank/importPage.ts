import type { CommandContext } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import { feedOf } from './accounts';
import { dropSighting } from './payees';
import { unplaceRows } from './place';
import { bankRowId, stands } from './records';
import type { Statement } from './statement';
import { takeInLines } from './takeIn';

export interface StatementPage extends Pick<Statement, 'lines' | 'billIds'> {
  accountId: Id;
  removedTxnIds: readonly string[];
}

/** Brings one page from the linked bank into the budget, and answers how many paychecks it found. Safe to repeat. */
export function importPage(
  context: CommandContext,
  { accountId, lines, removedTxnIds, billIds }: StatementPage,
): number {
  const account = context.get('bankAccounts', accountId);
  if (!account) return 0;
  const statement = { account, feed: feedOf(account), countsFrom: account.linkedOn, lines, billIds };
  const paychecks = takeInLines(context, statement);

  // Last, since a bank lists a pending charge as removed in the page that posts it.
  const removed = [...new Set(removedTxnIds)]
    .flatMap((bankTxnId) => context.get('bankRows', bankRowId(bankTxnId)) ?? [])
    .filter(stands);
  for (const row of removed) dropSighting(context, row);
  unplaceRows(context, removed, () => 'withdrawn');
  return paychecks;
}
