import { z } from 'zod';
import type { Change } from '@/core/basics/ledger/tables';
import type { SyncRequest, SyncResponse } from '@/core/basics/sync/protocol';
import { Offline } from '@/src/api/client';
import { refusalSchema } from './outbox';

export type Send = (request: SyncRequest) => Promise<unknown>;

const isChange = (change?: Partial<Change>): boolean =>
  typeof change?.table === 'string' && typeof change.row?.id === 'string';

const responseSchema = z.object({
  outcomes: z.array(z.object({ id: z.string(), refusal: refusalSchema.nullable() })),
  since: z.int(),
  changes: z.custom<Change[]>((changes) => Array.isArray(changes) && changes.every(isChange)),
  cursor: z.int(),
  more: z.boolean(),
});

/** Anything but an answer to this very request came from something in between, such as a Wi-Fi sign-in page. */
async function ask(send: Send, request: SyncRequest): Promise<SyncResponse> {
  const page = responseSchema.safeParse(await send(request)).data;
  const answered = new Set(page?.outcomes.map(({ id }) => id));
  const fits =
    page &&
    (page.since === request.cursor || page.since === 0) &&
    (page.more ? page.cursor > page.since : page.cursor >= page.since) &&
    request.commands.every(({ id }) => answered.has(id));
  if (!fits) throw new Offline();
  return page;
}

/** Sends one batch and gathers every page of the answer, as half a history would give a wrong figure. */
export async function exchange(send: Send, request: SyncRequest): Promise<SyncResponse> {
  let whole = await ask(send, request);
  while (whole.more) {
    const { since, changes, cursor, more } = await ask(send, { cursor: whole.cursor, commands: [] });
    // The database was restored between two pages. The next sync starts over.
    if (since !== whole.cursor) throw new Offline();
    whole = { ...whole, changes: whole.changes.concat(changes), cursor, more };
  }
  return whole;
}
