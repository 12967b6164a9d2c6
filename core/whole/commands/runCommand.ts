import type { Id } from '@/core/basics/ids';
import type { Change, RowSource, TableName } from '@/core/basics/ledger/tables';
import type { Command } from '@/core/basics/sync/protocol';
import { isInRange } from '@/core/basics/time/day';
import {
  type CommandContext,
  type Occasion,
  type Refusal,
  refuse,
  Refused,
} from '@/core/basics/commands/command';
import { createDraft, type Draft } from '@/core/basics/commands/draft';
import { definitionOf } from './registry';

export type CommandResult = { ok: true; changes: Change[] } | { ok: false; refusal: Refusal };

/** The one path for every change a user makes. The phone and the server both call it. */
export function runCommand(command: Command, userId: Id, rows: RowSource): CommandResult {
  const draft = createDraft(rows);
  try {
    if (![command.day, command.at.slice(0, 10)].every(isInRange)) {
      refuse(null, "This device's date looks wrong. Fix it in your device's settings and try again.");
    }
    const definition = definitionOf(command.name) ?? refuse(null, 'Update the app to make this change.');
    const parsed = definition.schema.safeParse(command.args);
    const issue = parsed.error?.issues[0];
    if (issue) refuse(issue.path[0]?.toString() ?? null, issue.message);
    definition.run(parsed.data, commandContext(draft, { userId, at: command.at, today: command.day }));
    return { ok: true, changes: [...draft.changes.values()] };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: error.refusal };
    throw error;
  }
}

export const FAULT: Refusal = {
  field: null,
  message: 'Something went wrong with this change, so it wasn’t saved. Check it and try again.',
};

/** Makes a bug in one command that command's refusal, so that it holds up no other. */
export function tryCommand(
  command: Command,
  userId: Id,
  rows: RowSource,
  onFault?: (error: unknown) => void,
): CommandResult {
  try {
    return runCommand(command, userId, rows);
  } catch (error) {
    onFault?.(error);
    return { ok: false, refusal: FAULT };
  }
}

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
