import { and, eq, inArray } from 'drizzle-orm';
import { createDraft } from '@/core/commands/draft';
import { runCommand } from '@/core/commands/runCommand';
import type { Id } from '@/core/ids';
import type { Change, RowSource } from '@/core/ledger/tables';
import {
  type Command,
  type Outcome,
  ROWS_PER_PULL,
  type SyncRequest,
  type SyncResponse,
} from '@/core/sync/protocol';
import type { Transaction } from '../db/database';
import { commandOutcomes } from '../db/schema/outcomes';
import { withLookUps } from './lookUps';
import { changesBetween } from './readChanges';
import { lockUser, writeChanges } from './writeChanges';

/** Runs the commands not seen before, then answers with what the device lacks. */
export async function sync(tx: Transaction, userId: Id, request: SyncRequest): Promise<SyncResponse> {
  const versionBefore = await lockUser(tx, userId);
  const stored = await storedOutcomes(tx, userId, request.commands);

  const unseen = new Map(request.commands.map((command) => [command.id, command]));
  for (const { id } of stored) unseen.delete(id);
  const ran = await withLookUps(tx, userId, (rows) => runAll([...unseen.values()], userId, rows));
  const version = await writeChanges(tx, userId, versionBefore, ran.changes, ran.outcomes);
  const outcomes = [...stored, ...ran.outcomes];

  if (request.cursor === versionBefore) {
    return { outcomes, since: request.cursor, changes: ran.changes, cursor: version, more: false };
  }
  // A cursor from the future means that the database was restored from a backup.
  const since = request.cursor > versionBefore ? 0 : request.cursor;
  const cursor = Math.min(version, since + ROWS_PER_PULL);
  return {
    outcomes,
    since,
    changes: await changesBetween(tx, userId, since, cursor),
    cursor,
    more: cursor < version,
  };
}

async function storedOutcomes(tx: Transaction, userId: Id, commands: Command[]): Promise<Outcome[]> {
  if (commands.length === 0) return [];
  const ids = commands.map(({ id }) => id);
  return tx
    .select({ id: commandOutcomes.id, refusal: commandOutcomes.refusal })
    .from(commandOutcomes)
    .where(and(eq(commandOutcomes.userId, userId), inArray(commandOutcomes.id, ids)));
}

function runAll(
  commands: Command[],
  userId: Id,
  rows: RowSource,
): { outcomes: Outcome[]; changes: Change[] } {
  const draft = createDraft(rows);
  const outcomes = commands.map((command): Outcome => {
    const result = runCommand(command, userId, draft);
    if (result.ok) result.changes.forEach(draft.write);
    return { id: command.id, refusal: result.ok ? null : result.refusal };
  });
  return { outcomes, changes: [...draft.changes.values()] };
}
