// A restored backup would bring back every account, family link, session and address that was ended after it. So each ending is
// also noted outside the database, and made again at the next start.
import { appendFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { subMonths } from 'date-fns/subMonths';
import { type Column, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Id } from '@/core/basics/ids';
import type { Instant } from '@/core/basics/time/day';
import { revokeSessions } from '../auth/sessions';
import { sessions, users } from '../db/schema/accounts';
import { familyLinks } from '../db/schema/family';
import { revokeLink } from '../family/unlink';
import type { Services } from '../services';
import { repeatAddressChange } from './address';
import { deleteAccount } from './deleteAccount';

const MONTHS_KEPT = 13;

/** None names anyone. */
export type Ending =
  | ['account', Id]
  | ['link', Id, endedBy: Id]
  | ['token', hash: string]
  | ['address', Id, at: Instant, sealed: string];

const WHOLE_LINE = /^((account|link [\w-]{36}) [\w-]{36}|token \S+|address [\w-]{36} \S+ \S+)$/gm;

export interface Endings {
  /** Call it once the database has it. It never fails: the ending itself has happened. */
  note(ending: Ending): Promise<void>;
  open(log: FastifyBaseLogger): Promise<Ending[]>;
}

/** A file for each month, and a line for each ending. */
export function endingsIn(dataDir: string, now: () => Date): Endings {
  const folder = join(dataDir, 'endings');
  const monthOf = (moment: Date): string => moment.toISOString().slice(0, 7);
  let errorLog: FastifyBaseLogger | undefined;
  return {
    async note(ending) {
      // Each line starts with its break, so that one cut short by a crash spoils no other.
      const line = `\n${ending.join(' ')}`;
      await mkdir(folder, { recursive: true })
        .then(() => appendFile(join(folder, monthOf(now())), line, { mode: 0o600, flush: true }))
        .catch((err: unknown) => errorLog?.error({ err }, 'ending not noted'));
    },
    async open(log) {
      errorLog = log;
      const texts: string[] = [];
      for (const month of (await readdir(folder).catch(() => [])).sort()) {
        if (month < monthOf(subMonths(now(), MONTHS_KEPT))) await rm(join(folder, month), { force: true });
        else texts.push(await readFile(join(folder, month), 'utf8'));
      }
      return (texts.join('').match(WHOLE_LINE) ?? []).map((line) => line.split(' ') as Ending);
    },
  };
}

/** Before the server listens. It finds nothing to do unless the database has gone back. */
export async function repeatEndings(services: Services, log: FastifyBaseLogger): Promise<void> {
  const { db, now } = services;
  const endings = await services.endings.open(log);
  const ofKind = (kind: Ending[0]) => endings.flatMap(([each, ...ids]) => (each === kind ? [ids] : []));
  const isEnded = (column: Column, kind: Ending[0]) =>
    sql`${column} = any (${sql.param(ofKind(kind).map(([id]) => id))})`;

  await revokeSessions(db, isEnded(sessions.tokenHash, 'token'), now());
  const endedBy = new Map(ofKind('link') as [Id, Id][]);
  const isLive = sql`${isEnded(familyLinks.id, 'link')} and ${familyLinks.status} <> 'revoked'`;
  for (const { id, teenId, parentId } of await db.select().from(familyLinks).where(isLive)) {
    // The backup may have only the invite.
    const by = endedBy.get(id) === parentId ? parentId! : teenId;
    await db.transaction((tx) => revokeLink(tx, by, id, now()));
  }
  for (const { id } of await db.select({ id: users.id }).from(users).where(isEnded(users.id, 'account')))
    await deleteAccount(services, id);

  const movers = await db.select().from(users).where(isEnded(users.id, 'address'));
  const changedAt = new Map(
    movers.map(({ id, emailChangedAt }) => [id, emailChangedAt?.toISOString() ?? '']),
  );
  for (const [id, at, sealed] of ofKind('address') as [Id, Instant, string][])
    if (at > (changedAt.get(id) ?? at)) await repeatAddressChange(db, id, new Date(at), sealed);
}
