import type { Refusal } from '@/core/basics/commands/command';
import type { Id } from '@/core/basics/ids';
import type { Change } from '@/core/basics/ledger/tables';
import { ROWS_READ_PER_COMMAND, stated } from '@/core/basics/sync/limits';
import type { Command, Outcome } from '@/core/basics/sync/protocol';
import { FAULT } from '@/core/whole/commands/runCommand';
import type { Database, DatabaseTransaction } from '../db/database';
import { shareTransaction } from '../db/shareTransaction';
import { lockUser } from './lockUser';
import { TooManyRows, withLookUps } from './lookUps';
import { type Pace, UNPACED } from './pace';
import { runInMemory } from './runInMemory';
import { writeChanges } from './writeChanges';

export interface Batch {
  userId: Id;
  commands: Command[];
  now: Date;
  /** Hears of each bug that became a command's refusal. */
  onFault(error: unknown): void;
  pace?: Pace;
}

/** What one transaction did for one user. */
export interface Round {
  /** One for each of the batch's first commands. */
  outcomes: Outcome[];
  changes: Change[];
  versionBefore: number;
  version: number;
  faults: unknown[];
}

const READS_TOO_MUCH: Refusal = {
  field: null,
  message: `That involves too many records at once. The limit is ${stated(ROWS_READ_PER_COMMAND)}.`,
};

/** PostgreSQL's classes for a bad value, a broken constraint and a row too large: sending it again cannot help. */
const isBadRow = (error: unknown): boolean =>
  /^(22|23|54)/.test(String((error as { cause?: { code?: unknown } }).cause?.code));

/** Locks the user, runs the new commands and saves their rows. With `refusal`, it refuses them unrun. */
async function runRound(
  tx: DatabaseTransaction,
  batch: Batch,
  sharers: number,
  refusal?: Refusal,
): Promise<Round> {
  const { userId, commands, now, pace = UNPACED } = batch;
  const user = await lockUser(tx, userId, { waits: sharers === 1 });
  const ran = await withLookUps(
    tx,
    userId,
    (stored) => {
      const pass = runInMemory({ user, commands, now, sharers, refusal }, stored);
      pace.charge(pass.rowsHandled);
      return pass;
    },
    Math.floor(ROWS_READ_PER_COMMAND / sharers),
  );
  const { answers, changes, outcomes, accepted, faults } = ran;
  const version = await writeChanges(tx, user, { changes, outcomes, accepted, now: now.toISOString() });
  return { outcomes: answers, changes, versionBefore: user.version, version, faults };
}

/** When the database cannot take a round, it is halved until one command is to blame. */
async function tryRound(db: Database, batch: Batch): Promise<Round> {
  const { userId, commands, onFault, pace = UNPACED } = batch;
  await pace.rest();
  try {
    return await shareTransaction(db, userId, (tx, sharers) => runRound(tx, batch, sharers));
  } catch (error) {
    const readsTooMuch = error instanceof TooManyRows;
    if (readsTooMuch) pace.charge(ROWS_READ_PER_COMMAND);
    else if (!isBadRow(error)) throw error;
    if (commands.length > 1)
      return tryRound(db, { ...batch, commands: commands.slice(0, commands.length >> 1) });
    if (!readsTooMuch) onFault(error);
    return db.transaction((tx) => runRound(tx, batch, 1, readsTooMuch ? READS_TOO_MUCH : FAULT));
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
    round.faults.forEach((fault) => batch.onFault(fault));
    if (round.outcomes.length === batch.commands.length) return { outcomes: round.outcomes, only: round };
    outcomes.push(...round.outcomes);
  }
  return { outcomes };
}
