import type { Command, SyncRequest, SyncResponse } from '@/core/basics/sync/protocol';
import { ROW_FORMAT } from '@/core/basics/sync/rowFormat';
import { Offline } from '@/src/api/offline';
import { responseSchema } from './schemas';

export type Send = (request: SyncRequest) => Promise<unknown>;

/** One request and its answer. */
export type Ask = (cursor: number, commands: Command[], ranAfter?: number) => Promise<SyncResponse>;

/** Anything but an answer to this very request came from something in between, such as a Wi-Fi sign-in page. */
export async function askServer(
  send: Send,
  ...[cursor, commands, ranAfter]: Parameters<Ask>
): Promise<SyncResponse> {
  const answer = await send({ format: ROW_FORMAT, cursor, ranAfter, commands });
  const page = responseSchema.safeParse(answer).data;
  const answered = new Set(page?.outcomes.map(({ id }) => id));
  const fits =
    page &&
    (page.since === cursor ? commands.every(({ id }) => answered.has(id)) : page.since === 0) &&
    (page.more ? page.cursor > page.since : page.cursor >= page.since);
  if (!fits) throw new Offline();
  return page;
}

/** One answer that says what two said, one after the other. */
export function joined(first: SyncResponse, next: SyncResponse): SyncResponse {
  // The database was restored between the two. The next sync starts over.
  if (next.since !== first.cursor) throw new Offline();
  return {
    ...next,
    since: first.since,
    outcomes: first.outcomes.concat(next.outcomes),
    changes: first.changes.concat(next.changes),
    ran: (first.ran ?? []).concat(next.ran ?? []),
  };
}

/**
 * Sends one batch and gathers every page of the answer, as half a history would give a wrong figure.
 * When the server does not know the cursor, it has run nothing, and the answer's `since` is 0.
 */
export async function exchange(ask: Ask, cursor: number, commands: Command[]): Promise<SyncResponse> {
  let whole = await ask(cursor, commands, cursor);
  while (whole.more && whole.since === cursor) whole = joined(whole, await ask(whole.cursor, [], cursor));
  return whole;
}
