import type { Refusal } from '@/core/basics/commands/command';
import { createDraft } from '@/core/basics/commands/draft';
import type { Id } from '@/core/basics/ids';
import type { Change, RowSource } from '@/core/basics/ledger/tables';
import { hasBelievableDate, WRONG_DATE } from '@/core/basics/sync/believableDate';
import { ROWS_PER_USER, stated } from '@/core/basics/sync/limits';
import type { Command, Outcome } from '@/core/basics/sync/protocol';
import { type CommandResult, tryCommand } from '@/core/whole/commands/runCommand';
import type { LockedUser } from './lockUser';
import type { Stored } from './lookUps';
import { keptForm } from './recentCommands';
import type { Write } from './writeChanges';

/** A round ends with the command that passes this many rows looked at or written, so that none is long. */
const ROWS_PER_ROUND = 2_000;

const MAY_BE_SAVED: Refusal = {
  field: null,
  message: 'This waited over a year, and may have been saved already. If it’s not in your budget, try again.',
};

const ACCOUNT_FULL: Refusal = {
  field: null,
  message: `This account is full: it holds the limit of ${stated(ROWS_PER_USER)} records. You can still edit and export them.`,
};

export interface Pass {
  user: LockedUser;
  commands: Command[];
  now: Date;
  /** How many users divide the round's rows between them. */
  sharers: number;
  /** Given to the new ones, in place of running them. */
  refusal?: Refusal;
}

export interface Passed extends Omit<Write, 'now'> {
  /** An outcome, new or known, for each of the first commands. */
  answers: Outcome[];
  rowsHandled: number;
  faults: unknown[];
}

/** Runs, in memory and in order, the commands that were not run before, until they make a round. */
export function runInMemory({ user, commands, now, sharers, refusal }: Pass, stored: Stored): Passed {
  const draft = createDraft(stored);
  const outcomes = new Map<Id, Write['outcomes'][number]>();
  const faults: unknown[] = [];
  const answers: Outcome[] = [];
  const accepted: string[] = [];
  let rowsHandled = 0;

  const counted: RowSource = {
    peek: (table, id) => ((rowsHandled += 1), draft.peek(table, id)),
    where(table, field, value) {
      const found = draft.where(table, field, value);
      rowsHandled += 1 + found.length;
      return found;
    },
  };
  const addsRow = ({ table, row }: Change): boolean => !stored.peek(table, row.id);

  function resultOf(command: Command): CommandResult {
    if (refusal) return { ok: false, refusal };
    if (!hasBelievableDate(command, now.getTime())) return { ok: false, refusal: WRONG_DATE };
    if (user.forgottenUpTo && new Date(command.at) <= user.forgottenUpTo) {
      return { ok: false, refusal: MAY_BE_SAVED };
    }
    const result = tryCommand(command, user.userId, counted, (error) => faults.push(error));
    const overflows = result.ok && user.rowCount >= ROWS_PER_USER && result.changes.some(addsRow);
    return overflows ? { ok: false, refusal: ACCOUNT_FULL } : result;
  }

  function runNew(command: Command): Outcome {
    const result = resultOf(command);
    const outcome = { id: command.id, at: command.at, refusal: result.ok ? null : result.refusal };
    outcomes.set(command.id, outcome);
    if (result.ok) {
      result.changes.forEach(draft.write);
      rowsHandled += result.changes.length;
      accepted.push(...keptForm(command, result.changes.length));
    }
    return outcome;
  }

  for (const command of commands) {
    if (rowsHandled > ROWS_PER_ROUND / sharers) break;
    const { id, refusal } = stored.outcomeOf(command.id) ?? outcomes.get(command.id) ?? runNew(command);
    answers.push({ id, refusal });
  }
  return {
    answers,
    accepted,
    rowsHandled,
    faults,
    outcomes: [...outcomes.values()],
    changes: [...draft.changes.values()],
  };
}
