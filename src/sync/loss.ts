import type { Ledger } from '@/core/basics/ledger/ledger';
import { rowKey } from '@/core/basics/ledger/tables';
import type { Loss, LostEntry } from './schemas';

export type { Loss, LostEntry };

export const NO_LOSS: Loss = { entries: [], isBeyondLog: false };

export function withLoss(known: Loss, found: Loss): Loss {
  const byKey = new Map(
    [...known.entries, ...found.entries].map((entry) => [rowKey(entry.table, entry.id), entry]),
  );
  return { entries: [...byKey.values()], isBeyondLog: known.isBeyondLog || found.isBeyondLog };
}

/** Another device, or the bank, may bring an entry back. Null when nothing is left to say. */
export function stillLost({ entries, isBeyondLog }: Loss, ledger: Ledger): Loss | null {
  const left = entries.filter(({ table, id }) => !ledger.peek(table, id));
  return left.length > 0 || isBeyondLog ? { entries: left, isBeyondLog } : null;
}
