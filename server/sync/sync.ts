import type { SyncRequest, SyncResponse } from '@/core/basics/sync/protocol';
import type { Database } from '../db/database';
import { UNPACED } from './pace';
import { isKnownCursor, type Page, pull } from './pull';
import { commandsBetween } from './recentCommands';
import { type Batch, runCommands } from './runCommands';
import { withUpdateNote } from './updateNote';

export interface Asker extends Omit<Batch, 'commands'> {
  /** The user's version when the request arrived. */
  version: number;
}

/** Runs the commands not seen before, then answers with the rows that the device lacks. */
export async function answerSync(db: Database, asker: Asker, request: SyncRequest): Promise<SyncResponse> {
  const { userId, version, now, pace = UNPACED } = asker;
  const isKnown = [0, version].includes(request.cursor) || (await isKnownCursor(db, userId, request.cursor));
  const since = isKnown ? request.cursor : 0;
  // A device that starts over first sends what a restore may have lost, and nothing may overtake that.
  const commands = isKnown || request.format === 1 ? request.commands : [];
  const { outcomes, only } = await runCommands(db, { ...asker, commands });

  async function lacking(): Promise<Page & Pick<SyncResponse, 'ran'>> {
    if (only?.versionBefore === since)
      return { since, changes: only.changes, cursor: only.version, more: false };
    if (commands.length === 0 && since === version) return { since, changes: [], cursor: since, more: false };
    await pace.rest();
    const page = await pull(db, userId, since, now);
    pace.charge(page.changes.length);
    if (page.more || !isKnown || request.ranAfter === undefined) return page;
    const ran = await commandsBetween(db, userId, request.ranAfter, page.cursor);
    pace.charge(ran.length);
    return { ...page, ran };
  }

  const page = await lacking();
  const changes = withUpdateNote(request.format, page.changes);
  return { outcomes, ...page, changes, newest: Math.max(version, page.cursor), now: now.toISOString() };
}
