import type { Command, SyncResponse } from '@/core/basics/sync/protocol';
import { type Ask, exchange, joined } from './exchange';
import { firstBatch, type OutboxEntry } from './outbox';
import type { Sent } from './sentLog';

export interface SentAgain {
  /** Every row, after the commands were run. */
  answer: SyncResponse;
  isBeyondLog: boolean;
  /** Accepted once, but refused now. They are shown like any refused entry. */
  refused: OutboxEntry[];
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
): Promise<SentAgain> {
  const afterOlder = await sendAll(ask, everything, older);
  const answer = await sendAll(ask, afterOlder, recent);
  const refusals = new Map(answer.outcomes.map(({ id, refusal }) => [id, refusal]));
  const refused = recent.flatMap((command) => {
    const refusal = refusals.get(command.id);
    return refusal ? { order: 0, command, refusal } : [];
  });
  return { answer, isBeyondLog: afterOlder.cursor !== everything.cursor, refused };
}
