import { type CommandContext, type Refusal, refuse, Refused } from '@/core/basics/commands/command';
import { refuseOversized } from '@/core/basics/commands/refuseOversized';
import type { Id } from '@/core/basics/ids';
import type { Change, RowSource } from '@/core/basics/ledger/tables';
import { WRONG_DATE } from '@/core/basics/sync/believableDate';
import { ROWS_WRITTEN_PER_COMMAND } from '@/core/basics/sync/limits';
import type { Command } from '@/core/basics/sync/protocol';
import { isInRange } from '@/core/basics/time/day';
import { applyRules } from './applyRules';
import { definitionOf } from './registry';

export type CommandResult = { ok: true; changes: Change[] } | { ok: false; refusal: Refusal };

/** The one path for every change a user makes. The phone and the server both call it. */
export function runCommand(command: Command, userId: Id, rows: RowSource): CommandResult {
  try {
    if (![command.day, command.at.slice(0, 10)].every(isInRange)) {
      throw new Refused(WRONG_DATE);
    }
    const definition = definitionOf(command.name) ?? refuse(null, 'Update the app to make this change.');
    refuseOversized(command.args);
    const parsed = definition.schema.safeParse(command.args);
    const issue = parsed.error?.issues[0];
    if (issue) refuse(issue.path[0]?.toString() ?? null, issue.message);
    const rules = (context: CommandContext): void => definition.run(parsed.data, context);
    const occasion = { userId, at: command.at, today: command.day };
    return { ok: true, changes: applyRules(rows, occasion, rules, ROWS_WRITTEN_PER_COMMAND).changes };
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
