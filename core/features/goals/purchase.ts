import { type Id, nameId } from '@/core/basics/ids';
import type { RowSource } from '@/core/basics/ledger/tables';
import type { Transaction } from '@/core/features/spending/records';

export const purchaseId = (goalId: Id): Id => nameId('goal purchase', goalId);

/** A goal is bought for as long as its transaction is live, wherever that is deleted or brought back. */
export function purchaseOf(rows: RowSource, goalId: Id): Transaction | undefined {
  const stored = rows.peek('transactions', purchaseId(goalId));
  return stored?.deleted ? undefined : stored?.row;
}
