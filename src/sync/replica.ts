import { tryCommand } from '@/core/whole/commands/runCommand';
import type { Id } from '@/core/basics/ids';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { type Change, changeKey } from '@/core/basics/ledger/tables';
import type { Command } from '@/core/basics/sync/protocol';

/** The server's rows with the unsent commands played on top. */
export interface Replica {
  ledger: Ledger;
  overlay(changes: Change[]): void;
  /** Takes the overlay off, applies the server's changes, and plays what is still unsent again. */
  rebase(confirmed: Change[], unsent: Command[]): void;
}

export function createReplica(userId: Id, { ledger, put, forget } = createRowStore()): Replica {
  const undoSteps = new Map<string, () => void>();

  function overlay(changes: Change[]): void {
    for (const change of changes) {
      const { table, row } = change;
      if (!undoSteps.has(changeKey(change))) {
        const confirmed = ledger.peek(table, row.id);
        undoSteps.set(changeKey(change), () => (confirmed ? put(confirmed) : forget(table, row.id)));
      }
      put(change);
    }
  }

  return {
    ledger,
    overlay,
    rebase(confirmed, unsent) {
      undoSteps.forEach((undo) => undo());
      undoSteps.clear();
      confirmed.forEach(put);
      for (const command of unsent) {
        // One that no longer applies stays in the outbox: refusing it is the server's decision.
        const result = tryCommand(command, userId, ledger);
        if (result.ok) overlay(result.changes);
      }
    },
  };
}
