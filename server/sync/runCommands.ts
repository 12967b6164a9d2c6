import type { Refusal } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Change } from '@/core/basics/ledger/tables';
import { ROWS_READ_PER_COMMAND, stated } from '@/core/basics/sync/limits';
import type { Command, Outcome } from '@/core/basics/sync/protocol';
import { FAULT } from '@/core/whole/commands/runCommand';
import type { Database, DatabaseTransaction } from '../db/database';
import { TooManyRows, withLookUps } from './lookUps';
import { type Pace, UNPACED } from './pace';
import { runInMemory } from './runInMemory';
import { lockUser, writeChanges } from './writeChanges';

export interface Batch {
  userId: Id;
  commands: Command[];
  now: Date;
  /** Hears of each bug that became a command's refusal. */
  onFault(error: unknown): void;
  pace?: Pace;
}

/** What one transaction did. */
export interface Round {
  /** One for each of the batch's first commands. */
  outcomes: Outcome[];
  changes: Change[];
  versionBefore: number;
  version: number;
}

const READS_TOO_MUCH: Refusal = {
  field: null,
  message: `That involves too many records at once. The limit is ${stated(ROWS_READ_PER_COMMAND)}.`,
};

/** PostgreSQL's classes for a bad value, a broken constraint and a row too large: sending it again cannot help. */
const isBadRow = (error: unknown): boolean =>
  /^(22|23|54)/.test(String((error as { cause?: { code?: unknown } }).cause?.code));

/** Locks the user, runs the new commands and saves their rows. With `refusal`, it refuses them unrun. */
async function runRound(tx: DatabaseTransaction, batch: Batch, refusal?: Refusal): Promise<Round> {
  const { userId, commands, now, onFault, pace = UNPACED } = batch;
  const user = await lockUser(tx, userId);
  const ran = await withLookUps(
    tx,
    userId,
    (stored) => {
      const pass = runInMemory({ user, commands, now, refusal }, stored);
      pace.charge(pass.rowsHandled);
      return pass;
    },
    ROWS_READ_PER_COMMAND,
  );
  const version = await writeChanges(tx, user, { ...ran, now: now.toISOString() });
  ran.faults.forEach((fault) => onFault(fault));
  return { outcomes: ran.answers, changes: ran.changes, versionBefore: user.version, version };
}

/** When the database cannot take a round, it is halved until one command is to blame. */
async function tryRound(db: Database, batch: Batch): Promise<Round> {
  const { commands, onFault, pace = UNPACED } = batch;
  await pace.rest();
  try {
    return await db.transaction((tx) => runRound(tx, batch));
  } catch (error) {
    const readsTooMuch = error instanceof TooManyRows;
    if (readsTooMuch) pace.charge(ROWS_READ_PER_COMMAND);
    else if (!isBadRow(error)) throw error;
    if (commands.length > 1)
      return tryRound(db, { ...batch, commands: commands.slice(0, commands.length >> 1) });
    if (!readsTooMuch) onFault(error);
    return db.transaction((tx) => runRound(tx, batch, readsTooMuch ? READS_TOO_MUCH : FAULT));
  }
}

/** Gives every command an outcome. Most batches take one round, and `only` is then that round. */
export async function runCommands(
  db: Database,
  batch: Batch,
): Promise<{ outcomes: Outcome[]; only?: Round }> {
  const outcomes: Outcome[] = [];
  while (outcomes.length < batch.commands.length) {
    const round = await tryRound(db, { ...batch, commands: batch.commands.slice(outcomes.length) });
    if (round.outcomes.length === batch.commands.length) return { outcomes: round.outcomes, only: round };
    outcomes.push(...round.outcomes);
  }
  return { outcomes };
}
