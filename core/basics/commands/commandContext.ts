import type { Id } from '@/core/basics/ids';
import type { TableName } from '@/core/basics/ledger/tables';
import { type CommandContext, type Occasion, refuse } from './command';
import type { Draft } from './draft';

/** Reads through a draft, and writes to it. */
export function commandContext(draft: Draft, occasion: Occasion): CommandContext {
  function setDeleted(table: TableName, id: Id, deleted: boolean): void {
    const stored = draft.peek(table, id);
    if (stored && stored.deleted !== deleted) draft.write({ ...stored, deleted });
  }

  const context: CommandContext = {
    // Not spread, which makes an object with this many methods slow to build.
    userId: occasion.userId,
    at: occasion.at,
    today: occasion.today,
    peek: draft.peek,
    where: draft.where,
    get(table, id) {
      const stored = draft.peek(table, id);
      return stored?.deleted ? undefined : stored?.row;
    },
    need: (table, id, noun) => context.get(table, id) ?? refuse(null, `That ${noun} was deleted.`),
    insert(table, row) {
      if (draft.peek(table, row.id)) return false;
      context.put(table, row);
      return true;
    },
    put: (table, row) => draft.write({ table, row, deleted: false }),
    update(table, id, fields) {
      const row = context.get(table, id);
      if (!row) return;
      const changed = Object.entries(fields).filter(
        ([field, value]) => value !== undefined && value !== row[field as keyof typeof row],
      );
      if (changed.length > 0) context.put(table, { ...row, ...Object.fromEntries(changed) });
    },
    remove: (table, id) => setDeleted(table, id, true),
    restore: (table, id) => setDeleted(table, id, false),
  };
  return context;
}
