import type { CommandContext } from '@/core/basics/commands/command';
import { sight, dropSighting } from './payees';
import type { BankRow } from './records';

/** Hands what a line became on to its newer version. The user's edits, or their delete, stay. */
export function handOver(context: CommandContext, earlier: BankRow, facts: Partial<BankRow>): BankRow {
  const row = { ...earlier, ...facts };
  context.update('bankRows', earlier.id, { outcome: 'replaced', entryId: null, move: null, question: null });
  context.put('bankRows', row);
  dropSighting(context, earlier);
  sight(context, row);
  if (row.partnerId) context.update('bankRows', row.partnerId, { partnerId: row.id });

  const moved = row.outcome === 'transfer' && context.get('transfers', earlier.id);
  if (moved) {
    context.remove('transfers', earlier.id);
    context.put('transfers', { ...moved, id: row.id, amountCents: row.amountCents });
  }
  if (!row.entryId) return row;
  const { bankTxnId, accountId } = row;
  if (row.direction === 'credit') context.update('incomes', row.entryId, { bankTxnId });
  const stored = row.direction === 'debit' && context.peek('transactions', row.entryId);
  if (!stored) return row;
  const isEdited = stored.row.amountCents !== earlier.amountCents;
  const amountCents = isEdited ? stored.row.amountCents : row.amountCents;
  context.put('transactions', { ...stored.row, bankTxnId, bankAccountId: accountId, amountCents });
  if (stored.deleted) context.remove('transactions', row.entryId);
  return row;
}
