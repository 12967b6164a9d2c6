import { createDraft } from '@/core/basics/commands/draft';
import { FAULT, tryCommand } from '@/core/whole/commands/runCommand';
import type { Id } from '@/core/basics/ids';
import type { Change, RowSource } from '@/core/basics/ledger/tables';
import type { Command, Outcome } from '@/core/basics/sync/protocol';
import type { Database, DatabaseTransaction } from '../db/database';
import { selectEach, type Sql } from '../db/query';
import { createLookUps } from './lookUps';
import { lockUser, writeChanges } from './writeChanges';

export interface Batch {
  userId: Id;
  commands: Command[];
  /** Hears of each bug that became a command's refusal. */
  onFault(error: unknown): void;
}

interface Ran {
  outcomes: Outcome[];
  changes: Change[];
  version: number;
}

type Found = Change | { outcome: Outcome };

/** PostgreSQL's classes for a bad value, a broken constraint and a row too large: sending it again cannot help. */
export const isBadRow = (error: unknown): boolean =>
  /^(22|23|54)/.test(String((error as { cause?: { code?: unknown } }).cause?.code));

function selectOutcomes({ userId, commands }: Batch): Sql {
  return selectEach(
    commands.map(({ id }) => id),
    (
      bind,
    ) => `select json_build_object('outcome', json_build_object('id', id, 'refusal', refusal))::text as json
      from command_outcomes where user_id = ${bind(userId)} and id = sought::uuid`,
  );
}

function runUnseen({ userId, commands }: Batch, seen: Map<Id, Outcome>, rows: RowSource) {
  const draft = createDraft(rows);
  const outcomes = new Map<Id, Outcome>();
  const faults: unknown[] = [];
  for (const command of commands) {
    const { id } = command;
    if (seen.has(id) || outcomes.has(id)) continue;
    const result = tryCommand(command, userId, draft, (error) => faults.push(error));
    if (result.ok) result.changes.forEach(draft.write);
    outcomes.set(id, { id, refusal: result.ok ? null : result.refusal });
  }
  return { outcomes: [...outcomes.values()], changes: [...draft.changes.values()], faults };
}

/**
 * Runs the commands as if the database held nothing that they have not been shown, and writes the result on that
 * condition. A new entry is so stored in one statement; otherwise the statement brings what was missing, and they
 * run again. Answers null, having written nothing, when the user is no longer at `version`.
 */
export async function runAtVersion(db: Database, batch: Batch, version: number): Promise<Ran | null> {
  const { userId, commands, onFault } = batch;
  const lookUps = createLookUps(userId);
  const seen = new Map<Id, Outcome>();
  for (let unasked = [selectOutcomes(batch)]; ; unasked = []) {
    const { outcomes, changes, faults } = runUnseen(batch, seen, lookUps.rows);
    const assumedEmpty = [...unasked, ...lookUps.takeUnasked()];
    const write = { userId, version, changes, outcomes, assumedEmpty, prepared: commands.length === 1 };
    const { newVersion, found } = await writeChanges<Found>(db, write);
    if (newVersion !== null) {
      faults.forEach((fault) => onFault(fault));
      return { outcomes: [...seen.values(), ...outcomes], changes, version: newVersion };
    }
    if (!found) return null;
    for (const each of found) {
      if ('outcome' in each) seen.set(each.outcome.id, each.outcome);
      else lookUps.add(each);
    }
  }
}

/** Waits its turn instead of giving up, and halves a batch that the database rejects until one command is to blame. */
export async function runUnderLock(tx: DatabaseTransaction, batch: Batch): Promise<Outcome[]> {
  const { userId, commands, onFault } = batch;
  const version = await lockUser(tx, userId);
  try {
    return (await tx.transaction((savepoint) => runAtVersion(savepoint, batch, version)))!.outcomes;
  } catch (error) {
    if (!isBadRow(error)) throw error;
    if (commands.length > 1) {
      const half = commands.length >> 1;
      const first = await runUnderLock(tx, { ...batch, commands: commands.slice(0, half) });
      return [...first, ...(await runUnderLock(tx, { ...batch, commands: commands.slice(half) }))];
    }
    onFault(error);
    const outcomes = [{ id: commands[0]!.id, refusal: FAULT }];
    await writeChanges(tx, { userId, version, changes: [], outcomes });
    return outcomes;
  }
}
