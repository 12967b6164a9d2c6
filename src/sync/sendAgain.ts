import type { Id } from '@/core/basics/ids';
import type { Command, SyncResponse } from '@/core/basics/sync/protocol';
import { awaitingRows } from './awaiting';
import { type Ask, exchange, joined } from './exchange';
import { firstBatch, type OutboxEntry } from './outbox';
import type { Sent } from './sentLog';

export interface SentAgain {
  /** Every row, after the commands were run, and the server's recent commands. */
  answer: SyncResponse;
  isBeyondLog: boolean;
  /** Accepted once, but now refused or waiting for a row. They go back to the outbox. */
  returned: OutboxEntry[];
}

async function sendAll(ask: Ask, start: SyncResponse, commands: Command[]): Promise<SyncResponse> {
  let whole = start;
  for (let left = commands; left.length > 0;) {
    const batch = firstBatch(left);
    whole = joined(whole, await exchange(ask, whole.cursor, batch));
    left = left.slice(batch.length);
  }
  return whole;
}

/** Follows a pull of everything with the sent log. The server runs only the commands that a restore lost. */
export async function sendAgain(
  ask: Ask,
  everything: SyncResponse,
  { older, recent }: Sent,
  userId: Id,
): Promise<SentAgain> {
  const afterOlder = await sendAll(ask, everything, older);
  // They come before all that is in the outbox.
  const entries = recent.map((command, index) => ({
    order: index - recent.length,
    command,
    isDateSettled: true,
  }));
  const awaiting = awaitingRows(entries, afterOlder, userId);
  const isHeld = new Set(awaiting.map(({ command }) => command.id));
  const answer = await sendAll(
    ask,
    afterOlder,
    recent.filter(({ id }) => !isHeld.has(id)),
  );
  const refusals = new Map(answer.outcomes.map(({ id, refusal }) => [id, refusal]));
  const refused = entries.flatMap((entry) => {
    const refusal = refusals.get(entry.command.id);
    return refusal ? { ...entry, refusal } : [];
  });
  return {
    answer,
    isBeyondLog: afterOlder.cursor !== everything.cursor,
    returned: [...awaiting, ...refused],
  };
}
