import type { Block } from '@/core/basics/ledger/blocks';
import type { Ledger } from '@/core/basics/ledger/ledger';
import { createRowStore } from '@/core/basics/ledger/rowStore';
import { type Change, changeKey, rowKey, type TableName } from '@/core/basics/ledger/tables';
import type { Command } from '@/core/basics/sync/protocol';
import type { CommandResult } from '@/core/whole/commands/runCommand';

/** The server's rows with the unsent commands played on top. */
export interface Replica {
  ledger: Ledger;
  overlay(changes: Change[]): void;
  /** Adds an unsent command to the overlay. */
  play(command: Command): void;
  /** A table's live rows, but for those that only the overlay has. */
  confirmed(table: TableName): Change[];
  /** Takes the overlay off, applies the server's changes, and plays what is still unsent again. */
  rebase(pulled: Change[], unsent: Command[]): void;
}

export function createReplica(
  run: (command: Command, ledger: Ledger) => CommandResult,
  stored?: Block[],
): Replica {
  const { ledger, put, forget } = createRowStore(stored);
  /** For each row that the overlay changed, the server's, if it has one. */
  const beneath = new Map<string, { overlaid: Change; confirmed?: Change }>();

  function overlay(changes: Change[]): void {
    for (const change of changes) {
      const key = changeKey(change);
      if (!beneath.has(key))
        beneath.set(key, { overlaid: change, confirmed: ledger.peek(change.table, change.row.id) });
      put(change);
    }
  }

  function play(command: Command): void {
    // One that no longer applies stays in the outbox: refusing it is the server's decision.
    const result = run(command, ledger);
    if (result.ok) overlay(result.changes);
  }

  return {
    ledger,
    overlay,
    play,
    confirmed: (table) =>
      ledger.all(table).flatMap((row) => {
        const changed = beneath.get(rowKey(table, row.id));
        return changed ? (changed.confirmed ?? []) : { table, row, deleted: false };
      }),
    rebase(pulled, unsent) {
      beneath.forEach(({ overlaid, confirmed }) =>
        confirmed ? put(confirmed) : forget(overlaid.table, overlaid.row.id),
      );
      beneath.clear();
      pulled.forEach(put);
      unsent.forEach(play);
    },
  };
}
